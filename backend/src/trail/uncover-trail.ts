import { indexById } from '@packhorn/domain/collections';
import { markSchema } from '@packhorn/domain/marks/mark';
import type { Run } from '@packhorn/domain/runs/run';
import { trackChunkSchema } from '@packhorn/domain/tracking/track-chunk';
import { decodeTrackPoints } from '@packhorn/domain/tracking/track-codec';
import { measurePath } from '@packhorn/domain/trail/measured-path';
import {
  advanceReachedOffset,
  isMarkReached,
  type LineProgress,
  MAX_USABLE_ACCURACY_M,
  type RunnerProgress,
} from '@packhorn/domain/trail/progress';
import { isMarkVisible } from '@packhorn/domain/trail/reveal';
import { decodeSegments, trailLineSchema } from '@packhorn/domain/trail/trail-line';
import {
  buildUncoveredLine,
  getReachedOffsetM,
  uncoveredLineSchema,
} from '@packhorn/domain/trail/uncovered-line';
import type { Firestore } from 'firebase-admin/firestore';
import { readQuery } from '../platform/documents';

/** Ten minutes of track, which covers a stretch without signal. */
const RECENT_CHUNK_COUNT = 5;
/** Smaller advances are GPS noise and are not worth a write to every viewer. */
const MIN_ADVANCE_M = 5;

async function readRunnerProgress(db: Firestore, runId: string, userId: string): Promise<RunnerProgress> {
  const chunks = await readQuery(
    db
      .collection(`runs/${runId}/trackPoints`)
      .where('userId', '==', userId)
      .orderBy('endAt', 'desc')
      .limit(RECENT_CHUNK_COUNT),
    trackChunkSchema,
  );
  const points = chunks
    .flatMap((chunk) => decodeTrackPoints(chunk.points))
    .filter((point) => point.accuracy <= MAX_USABLE_ACCURACY_M)
    .sort((a, b) => a.t - b.t);
  return { points, distanceM: chunks[0]?.distanceM ?? 0 };
}

function uncoverLines(db: Firestore, run: Run, runner: RunnerProgress, now: number): Promise<LineProgress[]> {
  const uncoveredCollection = db.collection(`runs/${run.id}/uncoveredLines`);
  return db.runTransaction(async (transaction) => {
    const [lines, uncoveredLines] = await Promise.all([
      readQuery(db.collection(`runs/${run.id}/trailLines`), trailLineSchema, transaction),
      readQuery(uncoveredCollection, uncoveredLineSchema, transaction),
    ]);
    const uncoveredById = indexById(uncoveredLines);

    return lines.map((line) => {
      const previous = uncoveredById.get(line.id);
      const path = measurePath(decodeSegments(line.path));
      const previousReachedM = getReachedOffsetM(line, path, previous);
      const reachedM = advanceReachedOffset(path, previousReachedM, runner.points, run.startAt);
      const isEdited = previous !== undefined && previous.updatedAt !== line.updatedAt;
      if (isEdited || reachedM - previousReachedM >= MIN_ADVANCE_M) {
        const { id, ...fields } = buildUncoveredLine(line, previous, reachedM, now);
        transaction.set(uncoveredCollection.doc(id), fields);
      }
      return { path, reachedM };
    });
  });
}

/** Publishes the parts of a hidden trail that the uploaded track of `userId` has reached. */
export async function uncoverTrail(db: Firestore, run: Run, userId: string, now: number): Promise<void> {
  const runner = await readRunnerProgress(db, run.id, userId);
  if (runner.points.length === 0) return;

  const [lines, officialMarks] = await Promise.all([
    uncoverLines(db, run, runner, now),
    readQuery(db.collection(`runs/${run.id}/marks`).where('official', '==', true), markSchema),
  ]);
  const reachedMarks = officialMarks.filter(
    (mark) => !isMarkVisible(mark, 'uncovered') && isMarkReached(mark, lines, runner),
  );
  if (reachedMarks.length === 0) return;
  const batch = db.batch();
  reachedMarks.forEach(({ id }) => batch.update(db.doc(`runs/${run.id}/marks/${id}`), { uncoveredAt: now }));
  await batch.commit();
}
