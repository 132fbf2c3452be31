import { groupBy } from '@packhorn/domain/collections';
import {
  buildDirectoryEntry,
  type DirectoryEntry,
  RUN_HISTORY_WINDOW_MS,
} from '@packhorn/domain/directory/entry';
import { kennelSchema } from '@packhorn/domain/kennels/kennel';
import { runSchema } from '@packhorn/domain/runs/run';
import type { Firestore } from 'firebase-admin/firestore';
import { readDocument, readQuery } from '../platform/documents';

/** Returns null when the kennel is not listed. */
export async function readEntry(
  db: Firestore,
  kennelId: string,
  now: number,
): Promise<DirectoryEntry | null> {
  const [kennel, runs] = await Promise.all([
    readDocument(db.doc(`kennels/${kennelId}`), kennelSchema),
    readQuery(
      db
        .collection('runs')
        .where('kennelId', '==', kennelId)
        .where('startAt', '>=', now - RUN_HISTORY_WINDOW_MS),
      runSchema,
    ),
  ]);
  return kennel && buildDirectoryEntry(kennel, runs, now);
}

export async function readAllEntries(db: Firestore, now: number): Promise<DirectoryEntry[]> {
  const [kennels, runs] = await Promise.all([
    readQuery(db.collection('kennels'), kennelSchema),
    readQuery(db.collection('runs').where('startAt', '>=', now - RUN_HISTORY_WINDOW_MS), runSchema),
  ]);
  const runsByKennelId = groupBy(runs, (run) => run.kennelId);
  return kennels.map((kennel) => buildDirectoryEntry(kennel, runsByKennelId.get(kennel.id) ?? [], now));
}
