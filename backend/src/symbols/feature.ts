import {
  reorderSymbolsEndpoint,
  saveSymbolEndpoint,
  setSymbolStatusEndpoint,
} from '@packhorn/domain/symbols/endpoints';
import { listActiveSymbols, moveSymbolsToFront } from '@packhorn/domain/symbols/legend';
import {
  type MarkSymbol,
  MAX_SYMBOLS_PER_KENNEL,
  SYMBOL_LIMIT_MESSAGE,
} from '@packhorn/domain/symbols/symbol';
import { HttpsError } from 'firebase-functions/https';
import { isDeepStrictEqual } from 'node:util';
import { createHandler, type RequestContext } from '../platform/api';
import { requireRole } from '../platform/authorization';
import type { BackendFeature } from '../platform/feature';
import { readSymbols } from './read-symbols';

/** Checks the caller's role and stores the symbols that `listChanges` returns, in one transaction. */
function updateSymbols(
  context: RequestContext,
  kennelId: string,
  listChanges: (symbols: MarkSymbol[]) => MarkSymbol[],
): Promise<null> {
  const { db } = context;
  return db.runTransaction(async (transaction) => {
    await requireRole(context, kennelId, 'admin', transaction);
    for (const { id, ...fields } of listChanges(await readSymbols(db, kennelId, transaction))) {
      transaction.set(db.doc(`kennels/${kennelId}/markTypes/${id}`), fields);
    }
    return null;
  });
}

function requireCurrentSymbol(symbols: MarkSymbol[], symbolId: string): MarkSymbol {
  const symbol = symbols.find(({ id, status }) => id === symbolId && status !== 'replaced');
  if (!symbol)
    throw new HttpsError('not-found', 'This symbol has just been changed. Go back and open it again.');
  return symbol;
}

function requireCapacity(symbols: MarkSymbol[]): void {
  if (listActiveSymbols(symbols).length >= MAX_SYMBOLS_PER_KENNEL) {
    throw new HttpsError('failed-precondition', SYMBOL_LIMIT_MESSAGE);
  }
}

const getNextSortIndex = (symbols: MarkSymbol[]) => (symbols.at(-1)?.sortIndex ?? 0) + 1;

const saveSymbol = createHandler(
  saveSymbolEndpoint,
  ({ kennelId, symbolId, replacedSymbolId, design }, context) =>
    updateSymbols(context, kennelId, (symbols) => {
      const stored = symbols.find(({ id }) => id === symbolId);
      if (stored && isDeepStrictEqual(stored, { ...stored, ...design })) return [];
      if (stored)
        throw new HttpsError(
          'already-exists',
          'Your earlier save went through. Go back and edit that symbol.',
        );
      if (replacedSymbolId === null) {
        requireCapacity(symbols);
        return [{ ...design, id: symbolId, status: 'active', sortIndex: getNextSortIndex(symbols) }];
      }
      const replaced = requireCurrentSymbol(symbols, replacedSymbolId);
      return [
        { ...replaced, status: 'replaced' },
        { ...replaced, ...design, id: symbolId },
      ];
    }),
);

const setSymbolStatus = createHandler(setSymbolStatusEndpoint, ({ kennelId, symbolId, status }, context) =>
  updateSymbols(context, kennelId, (symbols) => {
    const symbol = requireCurrentSymbol(symbols, symbolId);
    if (symbol.status === status) return [];
    if (status === 'active') {
      requireCapacity(symbols);
      return [{ ...symbol, status, sortIndex: getNextSortIndex(symbols) }];
    }
    if (listActiveSymbols(symbols).length === 1) {
      throw new HttpsError('failed-precondition', 'A kennel needs at least one symbol. Add another first.');
    }
    return [{ ...symbol, status }];
  }),
);

const reorderSymbols = createHandler(reorderSymbolsEndpoint, ({ kennelId, symbolIds }, context) =>
  updateSymbols(context, kennelId, (symbols) =>
    moveSymbolsToFront(listActiveSymbols(symbols), symbolIds).flatMap((symbol, sortIndex) =>
      symbol.sortIndex === sortIndex ? [] : { ...symbol, sortIndex },
    ),
  ),
);

export const symbolsFeature: BackendFeature = { handlers: [saveSymbol, setSymbolStatus, reorderSymbols] };
