import { indexById } from '@packhorn/domain/collections';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

/** Writes the documents of `after` that differ from `before`, and deletes those that only `before` has. */
export function writeChanges<T extends { id: string }>(
  transaction: Transaction,
  collection: CollectionReference,
  before: readonly T[],
  after: readonly T[],
): void {
  const beforeById = indexById(before);
  const afterById = indexById(after);
  for (const document of after) {
    const { id, ...fields } = document;
    if (!isDeepStrictEqual(document, beforeById.get(id))) transaction.set(collection.doc(id), fields);
  }
  for (const { id } of before) {
    if (!afterById.has(id)) transaction.delete(collection.doc(id));
  }
}
