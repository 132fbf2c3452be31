import { indexById } from '../collections';
import { getLibraryDesign } from './library';
import type { MarkSymbol } from './symbol';

/** Every kennel has these without storing them. A stored document with the same id reorders or retires one. */
export const DEFAULT_SYMBOLS = (['check', 'falseTrail', 'drinkStop'] as const).map(
  (name, sortIndex): MarkSymbol => ({
    ...getLibraryDesign(name),
    id: `default-${name}`,
    sortIndex,
    status: 'active',
  }),
);

/** The symbol of a call at a check. It is in no legend. */
export const ON_ON_CALL_SYMBOL: MarkSymbol = {
  ...getLibraryDesign('onOn'),
  explanation: 'Someone found the trail from here.',
  id: 'on-on-call',
  sortIndex: -1,
  status: 'replaced',
};

const BUILT_IN_SYMBOLS = [...DEFAULT_SYMBOLS, ON_ON_CALL_SYMBOL];

/** For the security rules, which cannot look a built-in symbol up. */
export const BUILT_IN_MEANINGS = Object.fromEntries(BUILT_IN_SYMBOLS.map(({ id, meaning }) => [id, meaning]));

/** Every symbol that a mark of the kennel can refer to, in legend order. */
export function addBuiltInSymbols(storedSymbols: readonly MarkSymbol[]): MarkSymbol[] {
  return [...indexById([...BUILT_IN_SYMBOLS, ...storedSymbols]).values()].sort(
    (a, b) => a.sortIndex - b.sortIndex,
  );
}

export function listActiveSymbols(symbols: readonly MarkSymbol[]): MarkSymbol[] {
  return symbols.filter((symbol) => symbol.status === 'active');
}

/** Puts the symbols of `leadingIds` first, in that order, and keeps the order of the rest. */
export function moveSymbolsToFront(
  symbols: readonly MarkSymbol[],
  leadingIds: readonly string[],
): MarkSymbol[] {
  const getRank = ({ id }: MarkSymbol) =>
    leadingIds.includes(id) ? leadingIds.indexOf(id) : leadingIds.length;
  return [...symbols].sort((a, b) => getRank(a) - getRank(b) || a.sortIndex - b.sortIndex);
}
