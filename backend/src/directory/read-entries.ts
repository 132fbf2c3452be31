import { groupBy } from '@packhorn/domain/collections';
import {
  buildDirectoryEntry,
  type DirectoryEntry,
  RUN_HISTORY_WINDOW_MS,
} from '@packhorn/domain/directory/entry';
import { kennelSchema } from '@packhorn/domain/kennels/kennel';
import { runSchema } from '@packhorn/domain/runs/run';
import { getWallClock } from '@packhorn/domain/time/zoned-time';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';
import { parseDocument } from '../platform/documents';

/** `getWallClock` throws a RangeError for an unknown `tz` or an out-of-range `startAt`. */
const indexableRunSchema = runSchema.refine(({ startAt, tz }) => getWallClock(startAt, tz));

/** Logs and skips an invalid document: a retry cannot repair it, and it must not block the valid ones. */
function parseValidDocuments<T>(snapshots: DocumentSnapshot[], schema: z.ZodType<T>): T[] {
  return snapshots.flatMap((snapshot) => {
    try {
      return parseDocument(snapshot, schema) ?? [];
    } catch (error) {
      logger.error(`Invalid document ${snapshot.ref.path} is omitted from the directory index.`, error);
      return [];
    }
  });
}

/** Returns null when the kennel is not listed. */
export async function readEntry(
  db: Firestore,
  kennelId: string,
  now: number,
): Promise<DirectoryEntry | null> {
  const [kennelSnapshot, runSnapshots] = await Promise.all([
    db.doc(`kennels/${kennelId}`).get(),
    db
      .collection('runs')
      .where('kennelId', '==', kennelId)
      .where('startAt', '>=', now - RUN_HISTORY_WINDOW_MS)
      .get(),
  ]);
  const [kennel] = parseValidDocuments([kennelSnapshot], kennelSchema);
  if (!kennel) return null;
  return buildDirectoryEntry(kennel, parseValidDocuments(runSnapshots.docs, indexableRunSchema), now);
}

export async function readAllEntries(db: Firestore, now: number): Promise<DirectoryEntry[]> {
  const [kennelSnapshots, runSnapshots] = await Promise.all([
    db.collection('kennels').get(),
    db
      .collection('runs')
      .where('startAt', '>=', now - RUN_HISTORY_WINDOW_MS)
      .get(),
  ]);
  const runs = parseValidDocuments(runSnapshots.docs, indexableRunSchema);
  const runsByKennelId = groupBy(runs, (run) => run.kennelId);
  return parseValidDocuments(kennelSnapshots.docs, kennelSchema).map((kennel) =>
    buildDirectoryEntry(kennel, runsByKennelId.get(kennel.id) ?? [], now),
  );
}
