import { attendedRunSchema, type History } from '@packhorn/domain/history/history';
import { kennelSchema } from '@packhorn/domain/kennels/kennel';
import { attendanceSchema } from '@packhorn/domain/runs/attendance';
import { runSchema } from '@packhorn/domain/runs/run';
import { getRunStatus } from '@packhorn/domain/runs/run-status';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { parseDocument, readQuery } from '../platform/documents';

const runProjection = attendedRunSchema
  .omit({ isHare: true })
  .extend(runSchema.pick({ startedAt: true, cancelledAt: true }).shape);
const kennelProjection = kennelSchema.pick({ id: true, name: true });

/** Downloads only the fields of `projection`, and skips missing documents. */
async function readProjections<Shape extends z.ZodRawShape>(
  collection: CollectionReference,
  ids: string[],
  projection: z.ZodObject<Shape>,
) {
  if (ids.length === 0) return [];
  const references = [...new Set(ids)].map((id) => collection.doc(id));
  const snapshots = await collection.firestore.getAll(...references, {
    fieldMask: Object.keys(projection.shape),
  });
  return snapshots
    .map((snapshot) => parseDocument(snapshot, projection))
    .filter((document) => document !== null);
}

export async function readKennelNames(db: Firestore, kennelIds: string[]): Promise<Record<string, string>> {
  const kennels = await readProjections(db.collection('kennels'), kennelIds, kennelProjection);
  return Object.fromEntries(kennels.map(({ id, name }) => [id, name]));
}

/** A run counts if the user has an attendance for it, or hared it and it has started. A cancelled run never does. */
export async function readHistory(db: Firestore, userId: string, now: number): Promise<History> {
  const [attendances, haredRuns] = await Promise.all([
    readQuery(
      db.collection('attendance').where('userId', '==', userId).select('runId'),
      attendanceSchema.pick({ runId: true }),
    ),
    db.collection('runs').where('hareIds', 'array-contains', userId).select().get(),
  ]);
  const attendedRunIds = new Set(attendances.map(({ runId }) => runId));
  const haredRunIds = new Set(haredRuns.docs.map(({ id }) => id));

  const candidates = await readProjections(
    db.collection('runs'),
    [...attendedRunIds, ...haredRunIds],
    runProjection,
  );
  const runs = candidates
    .filter((run) => run.cancelledAt === null)
    .filter((run) => attendedRunIds.has(run.id) || getRunStatus(run, now) !== 'planned')
    .map((run) => attendedRunSchema.parse({ ...run, isHare: haredRunIds.has(run.id) }))
    .sort((a, b) => b.startAt - a.startAt);
  const kennelIds = runs.map((run) => run.kennelId);
  return { runs, kennelNamesById: await readKennelNames(db, kennelIds) };
}
