import type { Role } from '@packhorn/domain/kennels/membership';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { RemoteView } from '@/components/ui/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { useHasRole, useOwnMemberships } from './use-memberships';

/** Explains an officer's screen to someone who reached it without the role. The server does the enforcing. */
export function RoleGate({
  kennelId,
  requiredRole,
  children,
}: {
  kennelId: string;
  requiredRole: Role;
  children: ReactNode;
}) {
  const memberships = useOwnMemberships();
  const isAllowed = useHasRole(kennelId, requiredRole);
  if (isAllowed) return children;
  return (
    <Screen title="Mismanagement">
      <RemoteView remote={memberships} subject="your roles">
        {() => (
          <EmptyState
            icon="lock-closed"
            title={`For this kennel's ${requiredRole}s`}
            message="Ask one of its admins if you should have that role."
          />
        )}
      </RemoteView>
    </Screen>
  );
}
