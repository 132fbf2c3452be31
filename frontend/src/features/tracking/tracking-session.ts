import type { Run } from '@packhorn/domain/runs/run';
import { getFinishTime } from '@packhorn/domain/runs/run-status';
import { createRecorder, recorderSchema, recordFix } from '@packhorn/domain/tracking/recorder';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { getNow } from '@/platform/clock';
import { type FixConsumer, syncBackgroundLocation } from '@/platform/location/background-location';
import { requestLocationPermission } from '@/platform/location/permission';
import { getLaneSender } from '@/platform/outbox/outbox';
import { createStoredValue } from '@/platform/storage/stored-value';
import { trackPointLane } from './track-point-lane';

const sessionSchema = z.object({ runId: z.string(), stopAt: z.number(), recorder: recorderSchema });

/** On disk, because a headless start has neither a React tree nor a signed-in user yet. */
export const trackingSession = createStoredValue('tracking-session', sessionSchema.nullable(), null);

export async function startTracking(run: Run, userId: string): Promise<void> {
  if (!(await requestLocationPermission())) return;
  trackingSession.set({
    runId: run.id,
    stopAt: getFinishTime(run),
    recorder: createRecorder(userId, randomUUID()),
  });
  await syncBackgroundLocation();
}

export async function stopTracking(): Promise<void> {
  trackingSession.set(null);
  await syncBackgroundLocation();
}

export const trackingFixConsumer: FixConsumer = {
  isActive: () => trackingSession.get() !== null,
  handleFixes(fixes) {
    for (const fix of fixes) {
      const session = trackingSession.get();
      if (!session || getNow() >= session.stopAt) return trackingSession.set(null);
      const { recorder, chunk } = recordFix(session.recorder, fix, getNow());
      if (!chunk) continue;
      trackingSession.set({ ...session, recorder });
      getLaneSender(trackPointLane, chunk.userId).enqueue(chunk.id, { runId: session.runId, chunk });
    }
  },
};
