import type { ReactNode } from 'react';
import type { Remote } from '@/platform/firebase/remote';
import { EmptyState } from './EmptyState';
import { RemoteView } from './RemoteView';
import { Screen } from './Screen';

interface Props<T> {
  remote: Remote<T | null>;
  /** The kind of document, capitalised. */
  title: string;
  children: (document: T) => ReactNode;
}

/** Renders `children` once the document is there, and until then a whole screen that says why it is not. */
export function DocumentScreen<T>({ remote, title, children }: Props<T>) {
  if (remote.data) return children(remote.data);
  return (
    <Screen title={title}>
      <RemoteView remote={remote} subject={`this ${title.toLowerCase()}`}>
        {() => (
          <EmptyState icon="help-circle" title={`${title} not found`} message="It may have been removed." />
        )}
      </RemoteView>
    </Screen>
  );
}
