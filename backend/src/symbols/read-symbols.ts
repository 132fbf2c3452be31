import { addBuiltInSymbols } from '@packhorn/domain/symbols/legend';
import { type MarkSymbol, symbolSchema } from '@packhorn/domain/symbols/symbol';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readQuery } from '../platform/documents';

/** The kennel's symbols of every status, with the built-in ones, in legend order. */
export async function readSymbols(
  db: Firestore,
  kennelId: string,
  transaction?: Transaction,
): Promise<MarkSymbol[]> {
  return addBuiltInSymbols(
    await readQuery(db.collection(`kennels/${kennelId}/markTypes`), symbolSchema, transaction),
  );
}
