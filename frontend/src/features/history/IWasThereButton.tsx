import {
  getSelfAttendanceRefusal,
  setSelfAttendanceEndpoint,
} from '@packhorn/domain/history/self-attendance';
import type { Run } from '@packhorn/domain/runs/run';
import { getRunStatus } from '@packhorn/domain/runs/run-status';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/platform/clock';
import { callApi } from '@/platform/firebase/call-api';
import { useUserId } from '@/platform/session';
import { useAction } from '@/platform/use-action';
import { refreshHistory } from './use-history';
import { useOwnAttendance } from './use-own-attendance';

function AttendedCard({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <Card stripeColor="good">
      <ListRow
        leading={<Icon name="checkmark-circle" color="good" />}
        title={title}
        subtitle="It counts in your history."
        trailing={action}
      />
    </Card>
  );
}

function AttendanceControl({ run, now }: { run: Run; now: number }) {
  const userId = useUserId();
  const attendance = useOwnAttendance(run.id);
  const setAttendance = useAction(async (hasAttended: boolean) => {
    await callApi(setSelfAttendanceEndpoint, { runId: run.id, hasAttended });
    refreshHistory(userId);
  });
  const { isPending, errorMessage } = setAttendance;
  const sources = attendance.data?.map(({ source }) => source) ?? [];
  const isSelfMarked = sources.includes('self');
  const refusal = getSelfAttendanceRefusal(run, now);

  if (run.hareIds.includes(userId)) return <AttendedCard title="You hared this run" />;
  if (sources.includes('checkin')) return <AttendedCard title="You were checked in" />;
  if (attendance.status === 'loading') return null;
  if (refusal && !isSelfMarked) return <Text variant="caption">{refusal}</Text>;
  return (
    <>
      {isSelfMarked ? (
        <AttendedCard
          title="You were there"
          action={
            <Button
              variant="link"
              label="Undo"
              isPending={isPending}
              onPress={() => setAttendance.run(false)}
            />
          }
        />
      ) : (
        <Button
          variant="secondary"
          icon="checkmark"
          label="I was there"
          isPending={isPending}
          onPress={() => setAttendance.run(true)}
        />
      )}
      <ErrorText message={errorMessage} />
    </>
  );
}

/** Renders nothing until the run has finished. */
export function IWasThereButton({ run }: { run: Run }) {
  const now = useNow();
  return getRunStatus(run, now) === 'finished' ? <AttendanceControl run={run} now={now} /> : null;
}
