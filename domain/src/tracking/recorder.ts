import { z } from 'zod';
import { indexById } from '../collections';
import { TRACK_CHUNK_DURATION_MS } from '../constants';
import { detectDrive, driveDetectorSchema, INITIAL_DRIVE_DETECTOR } from './drive-detector';
import { filterFix, fixFilterSchema, INITIAL_FIX_FILTER, type Sample, sampleSchema } from './fix-filter';
import type { RejectionReason } from './fix-screening';
import { advanceOdometer, createOdometer, odometerSchema } from './odometer';
import { type TrackChunk, trackChunkSchema } from './track-chunk';
import { decodeTrackPoints, encodeTrackPoints } from './track-codec';
import type { Fix } from './track-point';

export const recorderSchema = z.object({
  userId: z.string(),
  launchId: z.string(),
  batteryPercent: z.number().nullable(),
  filter: fixFilterSchema,
  driveDetector: driveDetectorSchema,
  /** Publishable samples that are not in a chunk yet. */
  backlog: z.array(sampleSchema),
  odometer: odometerSchema,
  chunkCount: z.number(),
  lastChunk: trackChunkSchema.nullable(),
});
/** The state that turns one runner's fixes into track chunks. */
export type Recorder = z.infer<typeof recorderSchema>;

interface FixResult {
  recorder: Recorder;
  /** The chunk that this call created or extended. */
  chunk: TrackChunk | null;
  rejections: RejectionReason[];
}

export interface RecordingResult {
  recorder: Recorder;
  /** The latest version of each chunk that changed, oldest first. */
  chunks: TrackChunk[];
  rejections: RejectionReason[];
}

/** `distanceM` is what the runner has already covered in this run. */
export function createRecorder(userId: string, launchId: string, distanceM = 0): Recorder {
  return {
    userId,
    launchId,
    batteryPercent: null,
    filter: INITIAL_FIX_FILTER,
    driveDetector: INITIAL_DRIVE_DETECTOR,
    backlog: [],
    odometer: createOdometer(distanceM),
    chunkCount: 0,
    lastChunk: null,
  };
}

function findOpenChunk({ lastChunk }: Recorder, { point }: Sample): TrackChunk | null {
  return lastChunk && point.t - lastChunk.startAt < TRACK_CHUNK_DURATION_MS ? lastChunk : null;
}

function appendSample(recorder: Recorder, sample: Sample): Recorder {
  const { userId, launchId, batteryPercent, chunkCount } = recorder;
  const { point } = sample;
  const openChunk = findOpenChunk(recorder, sample);
  const odometer = advanceOdometer(recorder.odometer, point);
  const lastChunk: TrackChunk = {
    id: openChunk?.id ?? `${userId}_${launchId}_${chunkCount}`,
    userId,
    startAt: openChunk?.startAt ?? point.t,
    endAt: point.t,
    points: encodeTrackPoints([...decodeTrackPoints(openChunk?.points ?? ''), point]),
    distanceM: Math.round(odometer.distanceM),
    batteryPercent,
    activity: sample.isStanding ? 'standing' : 'moving',
  };
  return { ...recorder, odometer, lastChunk, chunkCount: openChunk ? chunkCount : chunkCount + 1 };
}

/** Moves samples from the backlog into one chunk, and leaves those that belong to a later chunk. */
function fillChunk(initial: Recorder): Pick<FixResult, 'recorder' | 'chunk'> {
  let recorder = initial;
  let sampleCount = 0;
  for (const sample of initial.backlog) {
    if (sampleCount > 0 && !findOpenChunk(recorder, sample)) break;
    recorder = appendSample(recorder, sample);
    sampleCount += 1;
  }
  return {
    recorder: { ...recorder, backlog: initial.backlog.slice(sampleCount) },
    chunk: sampleCount > 0 ? recorder.lastChunk : null,
  };
}

export function recordFix(recorder: Recorder, fix: Fix, now: number): FixResult {
  if (recorder.driveDetector.isDriving) return { recorder, chunk: null, rejections: ['driving'] };
  const { filter, samples, rejections } = filterFix(recorder.filter, fix, now);
  const backlog = [...recorder.backlog];
  let { driveDetector } = recorder;
  for (const sample of samples) {
    const { detector, releasedSamples } = detectDrive(driveDetector, sample);
    driveDetector = detector;
    backlog.push(...releasedSamples);
  }
  return { ...fillChunk({ ...recorder, filter, driveDetector, backlog }), rejections };
}

export function recordFixes(initial: Recorder, fixes: readonly Fix[], now: number): RecordingResult {
  const chunks: TrackChunk[] = [];
  const rejections: RejectionReason[] = [];
  let recorder = initial;
  for (const fix of fixes) {
    const result = recordFix(recorder, fix, now);
    recorder = result.recorder;
    rejections.push(...result.rejections);
    if (result.chunk) chunks.push(result.chunk);
  }
  return { recorder, chunks: [...indexById(chunks).values()], rejections };
}

/** Marks the last chunk `finished` if `isIn`. Unconfirmed fixes and the samples of a suspected drive are discarded. */
export function finishRecording(initial: Recorder, { isIn = true } = {}): RecordingResult {
  const rejections = [
    ...initial.filter.screening.candidates.map((): RejectionReason => 'unconfirmed'),
    ...(initial.driveDetector.suspectedDrive?.samples ?? []).map((): RejectionReason => 'driving'),
  ];
  const chunks: TrackChunk[] = [];
  let recorder = { ...initial, filter: INITIAL_FIX_FILTER, driveDetector: INITIAL_DRIVE_DETECTOR };
  while (recorder.backlog.length > 0) {
    const result = fillChunk(recorder);
    recorder = result.recorder;
    if (result.chunk) chunks.push(result.chunk);
  }
  if (!recorder.lastChunk || !isIn) return { recorder, chunks, rejections };

  const lastChunk: TrackChunk = { ...recorder.lastChunk, activity: 'finished' };
  return {
    recorder: { ...recorder, lastChunk },
    chunks: [...indexById([...chunks, lastChunk]).values()],
    rejections,
  };
}

/** Records a whole run at once. */
export function recordRun(initial: Recorder, fixes: readonly Fix[], now: number): RecordingResult {
  const recorded = recordFixes(initial, fixes, now);
  const finished = finishRecording(recorded.recorder);
  return {
    recorder: finished.recorder,
    chunks: [...indexById([...recorded.chunks, ...finished.chunks]).values()],
    rejections: [...recorded.rejections, ...finished.rejections],
  };
}
