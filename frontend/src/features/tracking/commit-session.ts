import { isAtFinish } from '@packhorn/domain/tracking/on-inn';
import { finishRecording } from '@packhorn/domain/tracking/recorder';
import { showToast } from '@/components/ui/toast';
import { reportError } from '@/platform/crash-reports';
import { showLocalNotification } from '@/platform/notifications/local-notifications';
import { getLaneSender } from '@/platform/outbox/outbox';
import { saveOwnChunks } from './own-chunks';
import { trackPointLane } from './track-point-lane';
import { saveStopRecord, type StopReason, type TrackingSession, trackingSession } from './tracking-store';
import { STOP_MESSAGES } from './tracking-texts';

/** Completes a stored commit. Idempotent, so a launch repeats it in case a kill interrupted it. */
export function completeCommit(session: TrackingSession): void {
  const { run, recorder, unqueuedChunks, stopReason, sentUntil } = session;
  const { userId, odometer } = recorder;
  for (const chunk of unqueuedChunks)
    getLaneSender(trackPointLane, userId).enqueue(chunk.id, { runId: run.id, chunk });
  saveOwnChunks(run.id, userId, unqueuedChunks);

  if (stopReason) {
    saveStopRecord(userId, { runId: run.id, reason: stopReason, distanceM: odometer.distanceM, sentUntil });
    trackingSession.set(null);
  } else if (unqueuedChunks.length > 0) {
    trackingSession.set({ ...session, unqueuedChunks: [] });
  }
}

/** Stores the recorder and its new chunks in one write, so that a kill cannot separate them. */
export function commitSession(session: TrackingSession): void {
  trackingSession.set(session);
  completeCommit(session);
}

/** Shows a toast in the foreground and a notification in the background. */
export function announceTrackingChange(runId: string, title: string, body: string): void {
  showToast(`${title}. ${body}`);
  showLocalNotification('tracking', { title, body, path: `/run/${runId}/pack` }).catch(reportError);
}

/** A runner whose tracking is cut off away from the finish must still count as out. */
function isRunnerIn({ run, onInn, recorder }: TrackingSession, stopReason: StopReason): boolean {
  if (stopReason !== 'runEnded' && stopReason !== 'interrupted') return true;
  const { lastPoint } = recorder.odometer;
  return lastPoint !== null && isAtFinish({ start: run.start, onInn }, lastPoint);
}

export function endSession(session: TrackingSession, stopReason: StopReason): void {
  const { recorder, chunks } = finishRecording(session.recorder, { isIn: isRunnerIn(session, stopReason) });
  commitSession({ ...session, recorder, unqueuedChunks: [...session.unqueuedChunks, ...chunks], stopReason });
  if (stopReason !== 'user')
    announceTrackingChange(session.run.id, 'Tracking stopped', STOP_MESSAGES[stopReason]);
}
