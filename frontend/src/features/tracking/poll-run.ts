import { SECOND_MS } from '@packhorn/domain/constants';
import { type Run, runSchema } from '@packhorn/domain/runs/run';
import { doc, getDocFromServer } from 'firebase/firestore';
import { parseSnapshot } from '@/platform/firebase/query-spec';
import { isOnline } from '@/platform/network/connection';
import { getServices } from '@/platform/services';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

const pollTimesByRunId = new Map<string, number>();

/** Reads a run from a location task, where no listener is mounted. Skipped offline and within the poll interval. */
export async function pollRun(runId: string, onRun: (runId: string, run: Run | null) => void): Promise<void> {
  if (!isOnline() || Date.now() - (pollTimesByRunId.get(runId) ?? 0) < POLL_INTERVAL_MS) return;
  pollTimesByRunId.set(runId, Date.now());
  const snapshot = await getDocFromServer(doc(getServices().firebase.db, 'runs', runId));
  onRun(runId, snapshot.exists() ? parseSnapshot(snapshot, runSchema) : null);
}
