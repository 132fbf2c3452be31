import { countCheckedIn } from '@packhorn/domain/check-in/ledger';
import type { Run } from '@packhorn/domain/runs/run';
import { router } from 'expo-router';
import { MenuRow } from '@/components/ui/MenuRow';
import { type Roster, useRoster } from './use-roster';

function describeRoster(roster: Roster): string {
  const checkedIn = `${countCheckedIn(roster)} in`;
  if (roster.pendingCount > 0) return `${checkedIn} · ${roster.pendingCount} to sync`;
  return roster.isComplete ? `${checkedIn} · ready without signal` : checkedIn;
}

/** Links to check-in from the run, and saves the roster for a start without signal. */
export function CheckInRow({ run }: { run: Run }) {
  const roster = useRoster(run).data;
  return (
    <MenuRow
      icon="checkbox"
      title="Check-in"
      subtitle={roster && describeRoster(roster)}
      onPress={() => router.push(`/run/${run.id}/check-in`)}
    />
  );
}
