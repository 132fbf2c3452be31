import type { ReactNode } from 'react';
import { describeError } from '@/platform/errors';
import type { Remote } from '@/platform/firebase/remote';
import { EmptyState, LoadingState } from './EmptyState';

interface Props<T> {
  remote: Remote<T>;
  /** Completes "Loading …" and "Couldn't load …". */
  subject: string;
  children: (data: T) => ReactNode;
}

/** Renders the loading, offline and error states of `remote`, and `children` once it has data. */
export function RemoteView<T>({ remote, subject, children }: Props<T>) {
  if (remote.data !== undefined) return children(remote.data);
  if (remote.status === 'loading') return <LoadingState message={`Loading ${subject}…`} />;
  if (remote.status === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline"
        title="No signal"
        message={`Packhorn will load ${subject} as soon as you're back online.`}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle"
      title={`Couldn't load ${subject}`}
      message={describeError(remote.error)}
      action={{ label: 'Retry', onPress: remote.retry }}
    />
  );
}
