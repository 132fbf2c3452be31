import type { Run } from '@packhorn/domain/runs/run';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { RemoteView } from '@/components/ui/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { useOwnMemberships } from '../memberships/use-memberships';
import { useIsInPack } from '../tracking/use-pack';

/** Explains a screen to someone outside the run's pack. The server does the enforcing. */
export function PackGate({ run, title, children }: { run: Run; title: string; children: ReactNode }) {
  const memberships = useOwnMemberships();
  if (useIsInPack(run)) return children;
  return (
    <Screen title={title}>
      <RemoteView remote={memberships} subject="your kennels">
        {() => (
          <EmptyState
            icon="lock-closed"
            title="For this run's pack"
            message="That's the kennel's members, and anyone who was checked in or tracked on the day."
          />
        )}
      </RemoteView>
    </Screen>
  );
}
