import { MINUTE_MS, SECOND_MS } from '@packhorn/domain/constants';
import { getTrailStatePath, trailStateSchema, uncoverTrailEndpoint } from '@packhorn/domain/trail/reveal';
import { doc, getDocFromServer } from 'firebase/firestore';
import { getNow } from '@/platform/clock';
import { reportError } from '@/platform/crash-reports';
import { callApi } from '@/platform/firebase/call-api';
import type { FixConsumer } from '@/platform/location/background-location';
import { isOnline } from '@/platform/network/connection';
import { getLaneSender } from '@/platform/outbox/outbox';
import { getServices } from '@/platform/services';
import { useSession } from '@/platform/session';
import { trackPointLane } from '../tracking/track-point-lane';
import { getTrackedRunId } from '../tracking/use-tracked-run-id';

const FRONT_INTERVAL_MS = 10 * SECOND_MS;
const DEFAULT_INTERVAL_MS = 45 * SECOND_MS;
/** Requests overlap, because the recorder can hold points back and a rejoin is judged over several of them. */
const OVERLAP_MS = 3 * MINUTE_MS;

interface Schedule {
  runId: string;
  nextRequestAt: number;
  /** The server has already processed the track before this time. */
  since: number;
}

let schedule: Schedule | null = null;

async function requestUncovering(userId: string, current: Schedule): Promise<void> {
  const { runId, since } = current;
  const state = await getDocFromServer(doc(getServices().firebase.db, getTrailStatePath(runId)));
  if (trailStateSchema.parse(state.data() ?? {}).revealMode !== 'progressive') return;

  const requestedAt = getNow();
  const pointSender = getLaneSender(trackPointLane, userId);
  await pointSender.flush();
  if (pointSender.getSnapshot().pending.length > 0) return;

  const { isNearFront } = await callApi(uncoverTrailEndpoint, { runId, since });
  current.since = requestedAt - OVERLAP_MS;
  if (isNearFront) current.nextRequestAt = requestedAt + FRONT_INTERVAL_MS;
}

/** Has the server match a tracking phone's points to a hidden trail; far cheaper than a trigger on every point. */
export const uncoverFixConsumer: FixConsumer = {
  isActive: () => getTrackedRunId() !== null,
  handleFixes() {},
  async syncInBackground() {
    const { userId } = useSession.getState();
    const runId = getTrackedRunId();
    if (!userId || !runId || !isOnline()) return;
    if (schedule?.runId !== runId) schedule = { runId, nextRequestAt: 0, since: 0 };
    if (getNow() < schedule.nextRequestAt) return;
    schedule.nextRequestAt = getNow() + DEFAULT_INTERVAL_MS;
    await requestUncovering(userId, schedule).catch(reportError);
  },
};
