import { addBuiltInSymbols } from '@packhorn/domain/symbols/legend';
import type { MarkSymbol } from '@packhorn/domain/symbols/symbol';
import { useMemo } from 'react';
import { mapRemote, type Remote } from '@/platform/firebase/remote';
import { useQuery } from '@/platform/firebase/use-live-data';
import { getSymbolsSpec } from '../trail/trail-queries';

/** The kennel's symbols of every status, in legend order, kept on disk. */
export function useSymbols(kennelId: string): Remote<MarkSymbol[]> {
  const stored = useQuery(getSymbolsSpec(kennelId), { cacheKey: `symbols-${kennelId}` });
  return useMemo(() => mapRemote(stored, addBuiltInSymbols), [stored]);
}
