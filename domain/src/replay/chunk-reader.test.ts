import { beforeEach, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../constants';
import { createChunkReader } from './chunk-reader';

const NOW = 2 * HOUR_MS;
const OLD_CHUNK = { id: 'old', endAt: NOW - HOUR_MS };
const OPEN_CHUNK = { id: 'open', endAt: NOW };

let storedChunks, readCount, readChunks;

beforeEach(async () => {
  storedChunks = [OLD_CHUNK, OPEN_CHUNK];
  readChunks = createChunkReader({
    async readChunksSince(time) {
      const chunks = storedChunks.filter(({ endAt }) => endAt >= time);
      readCount += chunks.length;
      return chunks;
    },
    countChunksBefore: async (time) => storedChunks.filter(({ endAt }) => endAt < time).length,
  });
  await readChunks(NOW);
  readCount = 0;
});

test('old chunks are not read again', async () => {
  await readChunks(NOW + 10_000);
  expect(readCount).toBe(1);
});

test.each([
  ['an extended chunk', [OLD_CHUNK, { ...OPEN_CHUNK, endAt: NOW + 5_000 }]],
  ['a late backlog', [OLD_CHUNK, { id: 'late', endAt: NOW - 20 * MINUTE_MS }, OPEN_CHUNK]],
  ['a deleted old chunk', [OPEN_CHUNK]],
  ['a deleted recent chunk', [OLD_CHUNK]],
])('the next read reflects %s', async (_description, chunks) => {
  storedChunks = chunks;
  expect(await readChunks(NOW + 10_000)).toEqual(chunks);
});

test('a late extension of an old chunk is found within ten minutes', async () => {
  storedChunks = [{ ...OLD_CHUNK, endAt: OLD_CHUNK.endAt + MINUTE_MS }, OPEN_CHUNK];
  expect(await readChunks(NOW + 10 * MINUTE_MS)).toEqual(storedChunks);
});
