import { positionSchema } from '@packhorn/domain/geo/position';
import { runSchema } from '@packhorn/domain/runs/run';
import { arrivalSchema } from '@packhorn/domain/tracking/on-inn';
import { recorderSchema } from '@packhorn/domain/tracking/recorder';
import { trackChunkSchema } from '@packhorn/domain/tracking/track-chunk';
import { fixSchema } from '@packhorn/domain/tracking/track-point';
import { z } from 'zod';
import { createStoredValue, useStoredValue } from '@/platform/storage/stored-value';
import { createUserValue } from '@/platform/storage/user-value';

const MAX_STOP_RECORD_COUNT = 20;

const stopReasonSchema = z.enum(['user', 'onInn', 'runEnded', 'driving', 'interrupted']);
export type StopReason = z.infer<typeof stopReasonSchema>;

const sessionSchema = z.object({
  run: runSchema,
  onInn: positionSchema.nullable(),
  startedAt: z.number(),
  recorder: recorderSchema,
  arrival: arrivalSchema,
  /** The latest fix that was accurate enough to use. */
  lastFix: fixSchema.nullable(),
  /** The server has acknowledged every point up to this time. */
  sentUntil: z.number(),
  /** A write-ahead log: chunks that `recorder` has produced and the outbox may not hold yet. */
  unqueuedChunks: z.array(trackChunkSchema),
  /** Set only while the session's last chunks are being queued. */
  stopReason: stopReasonSchema.nullable(),
});
export type TrackingSession = z.infer<typeof sessionSchema>;

/** On disk, because a headless start has neither a React tree nor a signed-in user yet. */
export const trackingSession = createStoredValue('tracking-session', sessionSchema.nullable(), null);

/** The session, if it tracks this run. It changes with every fix. */
export function useTrackingSession(runId: string): TrackingSession | null {
  const session = useStoredValue(trackingSession);
  return session?.run.id === runId ? session : null;
}

const stopRecordSchema = z.object({
  runId: z.string(),
  reason: stopReasonSchema,
  distanceM: z.number(),
  sentUntil: z.number(),
});
/** How the user's last session of a run ended. Its existence disarms auto-start for that run. */
export type StopRecord = z.infer<typeof stopRecordSchema>;

const getStopRecords = createUserValue('tracking-stops', z.array(stopRecordSchema), []);

export function findStopRecord(runId: string, userId: string): StopRecord | undefined {
  return getStopRecords(userId)
    .get()
    .find((record) => record.runId === runId);
}

export function useStopRecord(runId: string, userId: string): StopRecord | undefined {
  return useStoredValue(getStopRecords(userId)).find((record) => record.runId === runId);
}

export function saveStopRecord(userId: string, record: StopRecord): void {
  const stopRecords = getStopRecords(userId);
  const otherRecords = stopRecords.get().filter(({ runId }) => runId !== record.runId);
  stopRecords.set([...otherRecords, record].slice(-MAX_STOP_RECORD_COUNT));
}
