import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { parseDocument } from '../platform/documents';

/** Reads the documents in one round trip. Missing documents and repeated ids are left out. */
export async function readByIds<T>(
  collection: CollectionReference,
  ids: readonly string[],
  schema: z.ZodType<T>,
  transaction: Transaction,
): Promise<T[]> {
  if (ids.length === 0) return [];
  const snapshots = await transaction.getAll(...[...new Set(ids)].map((id) => collection.doc(id)));
  return snapshots.flatMap((snapshot) => parseDocument(snapshot, schema) ?? []);
}
