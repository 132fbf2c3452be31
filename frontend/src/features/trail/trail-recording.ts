import { HOUR_MS } from '@packhorn/domain/constants';
import {
  createRecorder,
  finishRecording,
  recorderSchema,
  recordFixes,
} from '@packhorn/domain/tracking/recorder';
import { buildTrackFromChunks, type Track } from '@packhorn/domain/tracking/track';
import { type TrackChunk, trackChunkSchema } from '@packhorn/domain/tracking/track-chunk';
import { UserError } from '@packhorn/domain/user-error';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createStore, type StoreApi, useStore } from 'zustand';
import { getNow } from '@/platform/clock';
import { type FixConsumer, syncBackgroundLocation } from '@/platform/location/background-location';
import { requestLocationPermission } from '@/platform/location/permission';
import { DurableQueue } from '@/platform/outbox/durable-queue';
import { useUserId } from '@/platform/session';
import { files } from '@/platform/storage/files';
import { createStoredValue, useStoredValue } from '@/platform/storage/stored-value';

/** A forgotten recording pauses itself after this long. */
const MAX_RECORDING_DURATION_MS = 6 * HOUR_MS;

const sessionSchema = z.object({ runId: z.string(), pauseAt: z.number(), recorder: recorderSchema });

/** On disk, because a headless start has no signed-in user yet. Null while nothing is being recorded. */
const recordingSession = createStoredValue('trail-recording-session', sessionSchema.nullable(), null);

/** What a hare has recorded for one run. It stays on the phone until it is saved as a line. */
interface RecordingLog {
  chunks: DurableQueue<TrackChunk>;
  track: StoreApi<Track>;
}

const logsByFileName = new Map<string, RecordingLog>();

const buildRecordedTrack = (chunks: DurableQueue<TrackChunk>) =>
  buildTrackFromChunks(chunks.list().map((entry) => entry.payload));

function openLog(fileName: string): RecordingLog {
  const chunks = new DurableQueue(files, fileName, trackChunkSchema);
  return { chunks, track: createStore(() => buildRecordedTrack(chunks)) };
}

function getLog(userId: string, runId: string): RecordingLog {
  const fileName = `${userId}.trail-recording.${runId}.jsonl`;
  const log = logsByFileName.get(fileName) ?? openLog(fileName);
  logsByFileName.set(fileName, log);
  return log;
}

function storeChunks(userId: string, runId: string, chunks: TrackChunk[]): void {
  if (chunks.length === 0) return;
  const log = getLog(userId, runId);
  chunks.forEach((chunk) => log.chunks.put(chunk.id, chunk));
  log.track.setState(buildRecordedTrack(log.chunks), true);
}

function endSession(): void {
  const session = recordingSession.get();
  if (!session) return;
  storeChunks(session.recorder.userId, session.runId, finishRecording(session.recorder).chunks);
  recordingSession.set(null);
}

/** Starts or resumes recording, and pauses a recording for any other run. */
export async function startTrailRecording(userId: string, runId: string): Promise<void> {
  if (!(await requestLocationPermission()))
    throw new UserError('Packhorn needs your location to record a trail.');
  endSession();
  const pauseAt = getNow() + MAX_RECORDING_DURATION_MS;
  recordingSession.set({ runId, pauseAt, recorder: createRecorder(userId, randomUUID()) });
  try {
    await syncBackgroundLocation();
  } catch (error) {
    endSession();
    throw error;
  }
}

export async function pauseTrailRecording(): Promise<void> {
  endSession();
  await syncBackgroundLocation();
}

export const readRecordedTrack = (userId: string, runId: string): Track =>
  getLog(userId, runId).track.getState();

export function deleteTrailRecording(userId: string, runId: string): void {
  const { chunks, track } = getLog(userId, runId);
  chunks.remove(chunks.list());
  track.setState(buildRecordedTrack(chunks), true);
}

export interface TrailRecording {
  status: 'none' | 'recording' | 'paused';
  track: Track;
}

export function useTrailRecording(runId: string): TrailRecording {
  const userId = useUserId();
  const session = useStoredValue(recordingSession);
  const track = useStore(getLog(userId, runId).track);
  if (session?.runId === runId && session.recorder.userId === userId) return { status: 'recording', track };
  return { status: track.segments.length > 0 ? 'paused' : 'none', track };
}

export const recordingFixConsumer: FixConsumer = {
  isActive: () => recordingSession.get() !== null,
  handleFixes(fixes) {
    const session = recordingSession.get();
    if (!session || getNow() >= session.pauseAt) return endSession();
    const { recorder, chunks } = recordFixes(session.recorder, fixes, getNow());
    storeChunks(recorder.userId, session.runId, chunks);
    recordingSession.set({ ...session, recorder });
    if (recorder.driveDetector.isDriving) endSession();
  },
};
