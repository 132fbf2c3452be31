import type { z } from 'zod';
import { parseIntactJson } from './file-store';
import { files } from './files';

export interface CacheEntry<T> {
  /** Returns undefined when the entry is missing, incomplete or in an outdated format. */
  read(): T | undefined;
  write(data: T): void;
  remove(): void;
}

const getFilePrefix = (userId: string | null) => `${userId ?? 'public'}.cache.`;

/** A disk copy of data that the server can send again. A null `userId` is for public data. */
export function createCacheEntry<T>(userId: string | null, key: string, schema: z.ZodType<T>): CacheEntry<T> {
  const fileName = `${getFilePrefix(userId)}${key.replace(/[^\w-]/g, '-')}.json`;
  return {
    read: () => schema.safeParse(parseIntactJson(files.read(fileName))).data,
    write: (data) => files.write(fileName, JSON.stringify(data)),
    remove: () => files.remove(fileName),
  };
}

export function clearUserCache(userId: string): void {
  files
    .list()
    .filter((name) => name.startsWith(getFilePrefix(userId)))
    .forEach(files.remove);
}
