import { expect, test, vi } from 'vitest';
import { createShardLoader } from './shard-loader';

const buildShard = (id) => ({ id, entries: '[]' });
const createFetch = () => vi.fn(async (id) => buildShard(id));

test('only shards that are not cached are fetched', async () => {
  const fetchById = createFetch();
  await createShardLoader(fetchById, [buildShard('a'), buildShard('b')])(['a', 'c']);
  expect(fetchById.mock.calls).toEqual([['c']]);
});

test('concurrent loads share one request', async () => {
  const fetchById = createFetch();
  const loadShards = createShardLoader(fetchById, []);
  await Promise.all([loadShards(['a']), loadShards(['a'])]);
  expect(fetchById).toHaveBeenCalledTimes(1);
});

test('a failed request is repeated by the next load', async () => {
  const loadShards = createShardLoader(createFetch().mockRejectedValueOnce(new Error('Offline')), []);
  await expect(loadShards(['a'])).rejects.toThrow('Offline');
  expect(await loadShards(['a'])).toEqual([buildShard('a')]);
});

test('a replaced shard gives no partial directory', async () => {
  expect(await createShardLoader(async () => null, [buildShard('a')])(['a', 'b'])).toBeNull();
});
