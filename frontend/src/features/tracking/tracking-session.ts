import type { Position } from '@packhorn/domain/geo/position';
import type { Run } from '@packhorn/domain/runs/run';
import { isTrackingOpen } from '@packhorn/domain/runs/run-status';
import { INITIAL_ARRIVAL } from '@packhorn/domain/tracking/on-inn';
import { createRecorder } from '@packhorn/domain/tracking/recorder';
import { UserError } from '@packhorn/domain/user-error';
import { randomUUID } from 'expo-crypto';
import { getNow } from '@/platform/clock';
import { syncBackgroundLocation } from '@/platform/location/background-location';
import { requestLocationPermission } from '@/platform/location/permission';
import { endSession } from './commit-session';
import { listOwnChunks } from './own-chunks';
import { findStopRecord, trackingSession } from './tracking-store';
import { describeClosedTracking } from './tracking-texts';

/** Ends any other session, and continues from the distance that the user has already covered in `run`. */
export function beginSession(run: Run, userId: string): void {
  const previousSession = trackingSession.get();
  if (previousSession) endSession(previousSession, 'user');

  const distanceM = Math.max(
    findStopRecord(run.id, userId)?.distanceM ?? 0,
    listOwnChunks(run.id, userId).at(-1)?.distanceM ?? 0,
  );
  trackingSession.set({
    run,
    onInn: null,
    startedAt: getNow(),
    recorder: createRecorder(userId, randomUUID(), distanceM),
    arrival: INITIAL_ARRIVAL,
    lastFix: null,
    sentUntil: findStopRecord(run.id, userId)?.sentUntil ?? 0,
    unqueuedChunks: [],
    stopReason: null,
  });
}

/** Resolves to false when the user withholds the location permission. */
export async function startTracking(run: Run, userId: string): Promise<boolean> {
  if (!isTrackingOpen(run, getNow())) throw new UserError(describeClosedTracking(run, getNow()));
  if (!(await requestLocationPermission())) return false;
  beginSession(run, userId);
  try {
    await syncBackgroundLocation();
  } catch (cause) {
    trackingSession.set(null);
    throw new UserError("Tracking couldn't start. Check that location is on in your phone's settings.", {
      cause,
    });
  }
  return true;
}

export async function stopTracking(): Promise<void> {
  const session = trackingSession.get();
  if (session) endSession(session, 'user');
  await syncBackgroundLocation();
}

/** Applies a change to the tracked run; `run` is null when it was deleted. */
export function updateTrackedRun(runId: string, run: Run | null): void {
  const session = trackingSession.get();
  if (session?.run.id !== runId) return;
  if (run && isTrackingOpen(run, getNow())) trackingSession.set({ ...session, run });
  else endSession(session, 'runEnded');
}

export function setOnInn(runId: string, onInn: Position | null): void {
  const session = trackingSession.get();
  if (session?.run.id === runId) trackingSession.set({ ...session, onInn });
}
