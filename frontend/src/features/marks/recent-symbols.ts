import { z } from 'zod';
import { createCacheEntry } from '@/platform/storage/cache';

/** One row of tiles. */
const RECENT_SYMBOL_COUNT = 4;

const getCacheEntry = (userId: string, kennelId: string) =>
  createCacheEntry(userId, `recent-symbols-${kennelId}`, z.array(z.string()));

/** Most recent first. */
export function readRecentSymbolIds(userId: string, kennelId: string): string[] {
  return getCacheEntry(userId, kennelId).read() ?? [];
}

export function addRecentSymbolId(userId: string, kennelId: string, symbolId: string): void {
  const symbolIds = new Set([symbolId, ...readRecentSymbolIds(userId, kennelId)]);
  getCacheEntry(userId, kennelId).write([...symbolIds].slice(0, RECENT_SYMBOL_COUNT));
}
