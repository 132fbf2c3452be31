import type { NamedRosterEntry } from '@packhorn/domain/check-in/roster';
import type { Attendance } from '@packhorn/domain/runs/attendance';
import type { Run } from '@packhorn/domain/runs/run';
import { formatLocalDateTime } from '@packhorn/domain/time/format';
import { UNKNOWN_HASH_NAME } from '@packhorn/domain/users/user';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RemoteView } from '@/components/ui/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/platform/clock';
import { ChargeList } from '../payments/ChargeList';
import { useProfiles } from '../people/use-profiles';
import { useCheckInActions } from './check-in-actions';
import { useRoster } from './use-roster';

function AttendanceRow({ attendance, timeZone }: { attendance: Attendance; timeZone: string }) {
  const { checkedBy, source, syncState, at } = attendance;
  const now = useNow();
  const officer = useProfiles(checkedBy ? [checkedBy] : []).get(checkedBy ?? '');
  const isKept = syncState === 'synced';
  const origin = source === 'self' ? 'Marked "I was there"' : `By ${officer?.hashName ?? UNKNOWN_HASH_NAME}`;
  return (
    <ListRow
      leading={<Icon name={isKept ? 'checkmark-circle' : 'copy'} color={isKept ? 'good' : 'caution'} />}
      title={isKept ? 'Earliest, kept' : 'Duplicate'}
      subtitle={`${origin} · ${formatLocalDateTime(at, timeZone, now)}`}
    />
  );
}

function ConflictCard({ run, entry: { name, attendances, charges } }: { run: Run; entry: NamedRosterEntry }) {
  const actions = useCheckInActions(run);
  const duplicates = attendances.filter(({ syncState }) => syncState === 'conflict');
  return (
    <Card stripeColor="caution">
      <Text role="heading" variant="sheetTitle">
        {name}
      </Text>
      {attendances.map((attendance) => (
        <AttendanceRow key={attendance.id} attendance={attendance} timeZone={run.tz} />
      ))}
      <ChargeList run={run} name={name} charges={charges} />
      {charges.length > 0 && (
        <Text variant="caption">
          Every payment stays in the totals. If they paid twice, hand one back and undo it.
        </Text>
      )}
      <Button
        variant="secondary"
        label="Remove duplicate"
        onPress={() => duplicates.forEach(({ id }) => actions.undoCheckIn(name, id))}
      />
    </Card>
  );
}

export function ConflictsScreen({ run }: { run: Run }) {
  return (
    <Screen title="Conflicts">
      <RemoteView remote={useRoster(run)} subject="the conflicts">
        {({ entries }) => {
          const conflicts = entries.filter(({ attendances }) => attendances.length > 1);
          if (conflicts.length === 0) {
            return (
              <EmptyState
                icon="checkmark-circle"
                title="No conflicts"
                message="Nobody is checked in twice."
              />
            );
          }
          return conflicts.map((entry) => <ConflictCard key={entry.id} run={run} entry={entry} />);
        }}
      </RemoteView>
    </Screen>
  );
}
