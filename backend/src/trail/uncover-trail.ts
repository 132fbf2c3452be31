import { indexById } from '@packhorn/domain/collections';
import { type Mark, markSchema } from '@packhorn/domain/marks/mark';
import type { Run } from '@packhorn/domain/runs/run';
import { decodeChunk, trackChunkSchema } from '@packhorn/domain/tracking/track-chunk';
import { measurePath } from '@packhorn/domain/trail/measured-path';
import {
  extendReachedRanges,
  getRangesLengthM,
  isMarkReached,
  isNearFront,
  type LineProgress,
  MAX_USABLE_ACCURACY_M,
  type RunnerProgress,
} from '@packhorn/domain/trail/progress';
import { isMarkVisible } from '@packhorn/domain/trail/reveal';
import { decodeSegments } from '@packhorn/domain/trail/segment-codec';
import { trailLineSchema } from '@packhorn/domain/trail/trail-line';
import {
  buildUncoveredLine,
  getReachedRanges,
  uncoveredLineSchema,
} from '@packhorn/domain/trail/uncovered-line';
import type { Firestore } from 'firebase-admin/firestore';
import { readQuery } from '../platform/documents';

/** Smaller advances are GPS noise and are not worth a write to every viewer. */
const MIN_ADVANCE_M = 5;

interface UncoverRequest {
  run: Run;
  userId: string;
  since: number;
  now: number;
}

async function readRunnerProgress(
  db: Firestore,
  { run, userId, since }: UncoverRequest,
): Promise<RunnerProgress> {
  const chunks = await readQuery(
    db
      .collection(`runs/${run.id}/trackPoints`)
      .where('userId', '==', userId)
      .where('endAt', '>=', since)
      .orderBy('endAt', 'desc'),
    trackChunkSchema,
  );
  const points = chunks
    .flatMap(decodeChunk)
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
      const previousRanges = getReachedRanges(line, previous);
      const reachedRanges = extendReachedRanges(path, previousRanges, runner.points, run.startAt);
      const advanceM = getRangesLengthM(reachedRanges) - getRangesLengthM(previousRanges);
      const isEdited = previous !== undefined && previous.updatedAt !== line.updatedAt;
      if (isEdited || advanceM >= MIN_ADVANCE_M) {
        const { id, ...fields } = buildUncoveredLine(line, previous, reachedRanges, now);
        transaction.set(uncoveredCollection.doc(id), fields);
      }
      return { path, reachedRanges };
    });
  });
}

async function uncoverMarks(db: Firestore, runId: string, marks: Mark[], now: number): Promise<void> {
  if (marks.length === 0) return;
  const batch = db.batch();
  marks.forEach(({ id }) => batch.update(db.doc(`runs/${runId}/marks/${id}`), { uncoveredAt: now }));
  await batch.commit();
}

/** Publishes the parts of a hidden trail that the uploaded track of `userId` has reached from `since` on. */
export async function uncoverTrail(
  db: Firestore,
  request: UncoverRequest,
): Promise<{ isNearFront: boolean }> {
  const { run, now } = request;
  const runner = await readRunnerProgress(db, request);
  if (runner.points.length === 0) return { isNearFront: false };

  const [lines, officialMarks] = await Promise.all([
    uncoverLines(db, run, runner, now),
    readQuery(db.collection(`runs/${run.id}/marks`).where('official', '==', true), markSchema),
  ]);
  const reachedMarks = officialMarks.filter(
    (mark) => !isMarkVisible(mark, 'uncovered') && isMarkReached(mark, lines, runner),
  );
  await uncoverMarks(db, run.id, reachedMarks, now);
  return { isNearFront: isNearFront(lines, runner) };
}
