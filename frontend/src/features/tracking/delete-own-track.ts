import { SECOND_MS } from '@packhorn/domain/constants';
import { deleteTrackEndpoint } from '@packhorn/domain/tracking/endpoints';
import { callApi } from '@/platform/firebase/call-api';
import { requireOnline } from '@/platform/network/connection';
import { flushOutboxWithin } from '@/platform/outbox/background-flush';
import { getLaneSender } from '@/platform/outbox/outbox';
import { clearOwnChunks } from './own-chunks';
import { trackPointLane } from './track-point-lane';
import { stopTracking } from './tracking-session';
import { saveStopRecord } from './tracking-store';
import { getTrackedRunId } from './use-tracked-run-id';

const IN_FLIGHT_WRITE_TIMEOUT_MS = 10 * SECOND_MS;

export async function deleteOwnTrack(runId: string, userId: string): Promise<void> {
  requireOnline();
  if (getTrackedRunId() === runId) await stopTracking();
  getLaneSender(trackPointLane, userId).discardWhere((payload) => payload.runId === runId);
  // A write that is still in flight would recreate its chunk after the deletion.
  await flushOutboxWithin(IN_FLIGHT_WRITE_TIMEOUT_MS);

  await callApi(deleteTrackEndpoint, { runId });
  clearOwnChunks(runId, userId);
  saveStopRecord(userId, { runId, reason: 'user', distanceM: 0, sentUntil: 0 });
}
