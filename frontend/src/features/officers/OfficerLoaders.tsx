import type { Kennel } from '@packhorn/domain/kennels/kennel';
import type { Role } from '@packhorn/domain/kennels/membership';
import type { Run } from '@packhorn/domain/runs/run';
import type { ReactNode } from 'react';
import { KennelLoader } from '../kennels/KennelLoader';
import { RoleGate } from '../memberships/RoleGate';
import { RunLoader } from '../runs/RunLoader';

interface Props<T> {
  id: string;
  requiredRole: Role;
  children: (document: T) => ReactNode;
}

export function OfficerRunLoader({ id, requiredRole, children }: Props<Run>) {
  return (
    <RunLoader runId={id}>
      {(run) => (
        <RoleGate kennelId={run.kennelId} requiredRole={requiredRole}>
          {children(run)}
        </RoleGate>
      )}
    </RunLoader>
  );
}

export function OfficerKennelLoader({ id, requiredRole, children }: Props<Kennel>) {
  return (
    <RoleGate kennelId={id} requiredRole={requiredRole}>
      <KennelLoader kennelId={id}>{children}</KennelLoader>
    </RoleGate>
  );
}
