import { HOUR_MS, SECOND_MS } from '@packhorn/domain/constants';
import { getFinishTime } from '@packhorn/domain/runs/run-status';
import { findFixDefect } from '@packhorn/domain/tracking/fix-screening';
import { hasReachedOnInn, updateArrival } from '@packhorn/domain/tracking/on-inn';
import { recordFixes } from '@packhorn/domain/tracking/recorder';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { getBatteryLevelAsync } from 'expo-battery';
import { getNow } from '@/platform/clock';
import type { FixConsumer } from '@/platform/location/background-location';
import { getLaneSender } from '@/platform/outbox/outbox';
import { commitSession, endSession } from './commit-session';
import { pollRun } from './poll-run';
import { trackPointLane } from './track-point-lane';
import { updateTrackedRun } from './tracking-session';
import { type StopReason, type TrackingSession, trackingSession } from './tracking-store';

/** A provider's first fix can be a cached one from before the user pressed Start. */
const MAX_CACHED_FIX_AGE_MS = 2 * SECOND_MS;
/** An app that is reopened after this long without a fix may be at the user's home. */
const MAX_INTERRUPTION_MS = HOUR_MS;

let batteryPercent: number | null = null;

async function refreshBatteryPercent(): Promise<void> {
  const level = await getBatteryLevelAsync();
  batteryPercent = level < 0 ? null : Math.round(level * 100);
}

function getSentUntil({ recorder, sentUntil }: TrackingSession): number {
  const isOutboxEmpty = getLaneSender(trackPointLane, recorder.userId).getSnapshot().pending.length === 0;
  return isOutboxEmpty ? (recorder.lastChunk?.endAt ?? sentUntil) : sentUntil;
}

function applyFixes(session: TrackingSession, allFixes: Fix[], now: number): TrackingSession {
  const { run, onInn, startedAt } = session;
  const fixes = allFixes.filter(({ t }) => t >= startedAt - MAX_CACHED_FIX_AGE_MS && t <= getFinishTime(run));
  const { recorder, chunks } = recordFixes(
    { ...session.recorder, batteryPercent: batteryPercent ?? session.recorder.batteryPercent },
    fixes,
    now,
  );
  const { lastPoint } = recorder.odometer;
  return {
    ...session,
    recorder,
    arrival: lastPoint ? updateArrival(session.arrival, { ...run, onInn }, lastPoint) : session.arrival,
    lastFix: fixes.filter((fix) => !findFixDefect(fix, now)).at(-1) ?? session.lastFix,
    sentUntil: getSentUntil(session),
    unqueuedChunks: [...session.unqueuedChunks, ...chunks],
  };
}

function findStopReason({ run, recorder, arrival }: TrackingSession, now: number): StopReason | null {
  if (now >= getFinishTime(run)) return 'runEnded';
  if (recorder.driveDetector.isDriving) return 'driving';
  return recorder.lastChunk && hasReachedOnInn(arrival, recorder.lastChunk.endAt) ? 'onInn' : null;
}

export const trackingFixConsumer: FixConsumer = {
  isActive: () => trackingSession.get() !== null,

  handleFixes(fixes) {
    const previous = trackingSession.get();
    if (!previous) return;
    const now = getNow();
    const isInterrupted = now - (previous.lastFix?.t ?? previous.startedAt) > MAX_INTERRUPTION_MS;
    if (isInterrupted) return endSession(previous, findStopReason(previous, now) ?? 'interrupted');

    const session = applyFixes(previous, fixes, now);
    const stopReason = findStopReason(session, now);
    if (stopReason) endSession(session, stopReason);
    else commitSession(session);
  },

  async syncInBackground() {
    const session = trackingSession.get();
    if (session) await Promise.all([refreshBatteryPercent(), pollRun(session.run.id, updateTrackedRun)]);
  },
};
