import { applyOperations, countAffectedAttendees, type Ledger } from '@packhorn/domain/check-in/ledger';
import type { CheckInOperation } from '@packhorn/domain/check-in/operations';
import { chargeSchema } from '@packhorn/domain/payments/charge';
import { attendanceSchema } from '@packhorn/domain/runs/attendance';
import type { Run } from '@packhorn/domain/runs/run';
import { chainRemote, mapRemote, type Remote } from '@/platform/firebase/remote';
import { useQuery } from '@/platform/firebase/use-live-data';
import { usePendingPayloads } from '@/platform/outbox/outbox';
import { useUserId } from '@/platform/session';
import { useAcknowledgedOperations } from './acknowledged-operations';
import { checkInLane } from './check-in-actions';
import type { QueuedOperation } from './check-in-lane';
import { treatOfflineAsEmpty } from './empty-when-offline';

export interface LocalLedger extends Ledger {
  /** The number of people with a change in the outbox. */
  pendingCount: number;
  /** False while offline, if this phone has never loaded the run's records. */
  hasStoredRecords: boolean;
}

function listOperations(records: QueuedOperation[], runId: string): CheckInOperation[] {
  return records.filter((record) => record.runId === runId).map(({ operation }) => operation);
}

/** The run's stored attendance and charges, with this phone's own operations applied. */
export function useLedger(run: Run): Remote<LocalLedger> {
  const officerId = useUserId();
  // The rules authorise by kennel, so each query must filter by `kennelId` too.
  const storedAttendances = useQuery(
    {
      collection: 'attendance',
      schema: attendanceSchema,
      where: [
        ['kennelId', '==', run.kennelId],
        ['runId', '==', run.id],
      ],
    },
    { cacheKey: `run-attendance-${run.id}` },
  );
  const storedCharges = useQuery(
    {
      collection: 'charges',
      schema: chargeSchema,
      where: [
        ['kennelId', '==', run.kennelId],
        ['runId', '==', run.id],
      ],
    },
    { cacheKey: `run-charges-${run.id}` },
  );
  const isLive = !storedAttendances.isStale && !storedCharges.isStale;
  const acknowledged = listOperations(useAcknowledgedOperations(run.id, isLive), run.id);
  const pending = listOperations(usePendingPayloads(checkInLane), run.id);

  const hasStoredRecords = Boolean(storedAttendances.data && storedCharges.data);
  const remote = chainRemote(treatOfflineAsEmpty(storedAttendances), treatOfflineAsEmpty(storedCharges));
  return mapRemote(remote, (charges) => {
    const stored = { attendances: storedAttendances.data ?? [], charges };
    const ledger = applyOperations(stored, [...acknowledged, ...pending], { run, officerId });
    return { ...ledger, pendingCount: countAffectedAttendees(pending, ledger), hasStoredRecords };
  });
}
