import { requireRun } from '@packhorn/backend/platform/documents';
import { MINUTE_MS, SECOND_MS } from '@packhorn/domain/constants';
import type { Position } from '@packhorn/domain/geo/position';
import { getDestination, getDistanceM, getPathLengthM } from '@packhorn/domain/geo/sphere';
import { DEMO_FINISHED_RUN_IDS, DEMO_LIVE_RUN_ID, SIMULATED_HASHERS } from '../../demo';
import { getRoutePosition } from '../../route';
import { type PictureName, savePicture } from '../pictures';
import { saveRecordedTrack } from '../recorded-tracks';
import type { SeedContext } from '../seed-demo';

const SAMPLE_SPACING_M = 5;
const FASTEST_LAP_MS = 30 * MINUTE_MS;
const LAP_INCREMENT_MS = 90 * SECOND_MS;
const RUNNER_COUNT = 8;
const CAPTIONS: [PictureName, string][] = [
  ['pack', 'And they are off, mostly the right way'],
  ['check', 'First check. Nobody volunteered for the hill.'],
  ['pond', 'A local, unimpressed'],
  ['drinks', 'Drink stop!'],
];
/** The live run began ten minutes ago, so its photos lie on the first part of the trail. */
const LIVE_PHOTO_SPACING = 0.08;
const FINISHED_PHOTO_SPACING = 0.21;

/** The position at a fraction of one lap of the trail. */
type Lap = (fraction: number) => Position;

function createLap(samples: Position[], start: Position): Lap {
  const distancesM = samples.map((sample) => getDistanceM(sample, start));
  const startIndex = distancesM.indexOf(Math.min(...distancesM));
  return (fraction) =>
    samples[(startIndex + Math.round(fraction * samples.length)) % samples.length] ?? start;
}

async function seedRun({ db }: SeedContext, runId: string, samples: Position[]): Promise<void> {
  const { start, startAt, finishedAt } = await requireRun(db, runId);
  if (!start) throw new Error(`Run "${runId}" has no start.`);
  const getLapPosition = createLap(samples, start);
  const isFinished = finishedAt !== null;

  const photoWrites = CAPTIONS.slice(0, isFinished ? undefined : -1).map(([name, caption], index) => {
    const fraction = (index + 1) * (isFinished ? FINISHED_PHOTO_SPACING : LIVE_PHOTO_SPACING);
    const postedAt = startAt + Math.round(fraction * FASTEST_LAP_MS);
    const userId = index === 0 ? 'hasher' : `simulated${index}`;
    return savePicture(db, runId, { ...getLapPosition(fraction), userId, caption, postedAt }, name);
  });

  // The simulated pack records the live run's tracks.
  const trackWrites = SIMULATED_HASHERS.slice(0, isFinished ? RUNNER_COUNT : 0).map(
    ({ id, hashName }, index) => {
      const lapMs = FASTEST_LAP_MS + index * LAP_INCREMENT_MS;
      return saveRecordedTrack(db, runId, {
        userId: id,
        hashName,
        startAt,
        endAt: startAt + lapMs,
        hasStopped: true,
        getPosition: (seconds) =>
          getDestination(getLapPosition((seconds * SECOND_MS) / lapMs), index * 45 + seconds / 2, 10),
      });
    },
  );
  await Promise.all([...photoWrites, ...trackWrites]);
}

export async function runSeedStep(context: SeedContext): Promise<void> {
  const { route } = context;
  const sampleCount = Math.floor(getPathLengthM(route) / SAMPLE_SPACING_M);
  const samples = Array.from({ length: sampleCount }, (_, index) =>
    getRoutePosition(route, index * SAMPLE_SPACING_M),
  );
  await Promise.all(
    [DEMO_LIVE_RUN_ID, ...DEMO_FINISHED_RUN_IDS].map((runId) => seedRun(context, runId, samples)),
  );
}
