import { encodePackView } from '@packhorn/domain/tracking/pack-document';
import { applyChunks } from '@packhorn/domain/tracking/pack-state';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { buildChunk } from '../../../../tests/support/tracks';
import { listenToPackSource } from './listen-to-pack';

/** The callbacks of the open listeners, by name. */
let listeners, pack, fetchLastChunk, requestPublisher, stopListening;

function registerListener(name, listener) {
  listeners[name] = listener;
  return () => delete listeners[name];
}

function publishDocument(chunks, publishedAt = Date.now(), leaseExpiresAt = publishedAt + 15_000) {
  const runners = encodePackView({ pack: applyChunks(new Map(), chunks), hashNamesById: new Map() });
  listeners.document.onDocument({ publishedAt, leaseExpiresAt, runners });
}

function deliverChunks(trackerIds, changedChunks, removedChunks = []) {
  listeners.trackers(trackerIds.map((userId) => ({ userId, hashName: userId })));
  listeners.chunks.onChanges({ changedChunks, removedChunks });
  return vi.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  vi.useFakeTimers();
  listeners = {};
  requestPublisher = vi.fn();
  fetchLastChunk = vi.fn(async () => undefined);
  const source = {
    listenToPackDocument: (onDocument, onDisconnect) =>
      registerListener('document', { onDocument, onDisconnect }),
    listenToTrackers: (onTrackers) => registerListener('trackers', onTrackers),
    listenToChunks: (minEndAt, onChanges) => registerListener('chunks', { minEndAt, onChanges }),
    fetchLastChunk,
    requestPublisher,
  };
  stopListening = listenToPackSource(source, {
    getNow: () => Date.now(),
    onPack: (next) => (pack = next),
    onError: expect.unreachable,
  });
});

afterEach(() => {
  stopListening();
  vi.useRealTimers();
});

test('a fresh pack document is the only thing read', () => {
  publishDocument([buildChunk('a')]);
  expect([...pack.keys()]).toEqual(['a']);
  expect(Object.keys(listeners)).toEqual(['document']);
});

test('a pack document that is already stale is bypassed at once', () => {
  publishDocument([buildChunk('a')], Date.now() - 60_000);
  expect(listeners.chunks).toBeDefined();
});

test('falls back to the chunks within 8 s of the last publication', async () => {
  publishDocument([buildChunk('a')]);
  vi.advanceTimersByTime(8_000);
  await deliverChunks(['a'], [buildChunk('a')]);
  expect(pack.get('a').position.t).toBe(Date.now());
});

test('stops reading chunks when publications resume', () => {
  listeners.document.onDocument(null);
  publishDocument([buildChunk('a')]);
  expect(Object.keys(listeners)).toEqual(['document']);
});

test('a viewer whose clock is ahead still follows new publications', () => {
  publishDocument([], Date.now() - 60_000);
  publishDocument([], Date.now() - 57_500);
  expect(Object.keys(listeners)).toEqual(['document']);
});

test("the viewer's own lost signal does not cause a fallback", () => {
  publishDocument([buildChunk('a')]);
  listeners.document.onDisconnect();
  vi.advanceTimersByTime(60_000);
  expect(Object.keys(listeners)).toEqual(['document']);
});

test('a pack document older than the chunks does not move a dot back', async () => {
  listeners.document.onDocument(null);
  await deliverChunks(['a'], [buildChunk('a')]);
  publishDocument([buildChunk('a', { startAt: Date.now() - 5_000 })]);
  expect(pack.get('a').position.t).toBe(Date.now());
});

test('a runner whom the pack document omits is removed', () => {
  publishDocument([buildChunk('a'), buildChunk('b')]);
  publishDocument([buildChunk('b')]);
  expect([...pack.keys()]).toEqual(['b']);
});

test('a runner whose chunks are deleted is removed', async () => {
  listeners.document.onDocument(null);
  await deliverChunks(['a'], [buildChunk('a')]);
  await deliverChunks(['a'], [], [buildChunk('a')]);
  expect(pack.size).toBe(0);
});

test('only a silent runner is fetched', async () => {
  listeners.document.onDocument(null);
  await deliverChunks(['active', 'silent'], [buildChunk('active')]);
  expect(fetchLastChunk.mock.calls).toEqual([['silent']]);
});

test('a late upload of old points is found when the window is renewed', async () => {
  const lateChunk = buildChunk('a', { startAt: Date.now() - 600_000 });
  listeners.document.onDocument(null);
  await deliverChunks(['a'], []);
  fetchLastChunk.mockResolvedValue(lateChunk);
  vi.advanceTimersByTime(120_000);
  await deliverChunks(['a'], []);
  expect(pack.get('a').position.t).toBe(lateChunk.endAt);
});

test('the chunk query never spans more than three minutes', () => {
  listeners.document.onDocument(null);
  vi.advanceTimersByTime(91 * 60_000);
  expect(Date.now() - listeners.chunks.minEndAt).toBeLessThanOrEqual(180_000);
});

test('stopping leaves no listener or timer', () => {
  listeners.document.onDocument(null);
  stopListening();
  expect([Object.keys(listeners), vi.getTimerCount()]).toEqual([[], 0]);
});

describe('requesting a publisher', () => {
  const buildChunks = (count) => Array.from({ length: count }, (_, index) => buildChunk(`runner${index}`));

  test.each([
    [14, 0],
    [15, 1],
  ])('%i active runners without a pack document cause %i requests', async (runnerCount, expectedCount) => {
    const chunks = buildChunks(runnerCount);
    listeners.document.onDocument(null);
    for (let second = 0; second < 10; second++) {
      await deliverChunks(
        chunks.map((chunk) => chunk.userId),
        chunks,
      );
      vi.advanceTimersByTime(1_000);
    }
    expect(requestPublisher).toHaveBeenCalledTimes(expectedCount);
  });

  test('a publication that no longer renews its lease causes a request', () => {
    publishDocument(buildChunks(15), Date.now(), Date.now());
    vi.advanceTimersByTime(2_500);
    expect(requestPublisher).toHaveBeenCalledOnce();
  });

  test("a request is cancelled when another viewer's succeeds first", () => {
    publishDocument(buildChunks(15), Date.now(), Date.now());
    publishDocument(buildChunks(15));
    vi.advanceTimersByTime(2_500);
    expect(requestPublisher).not.toHaveBeenCalled();
  });
});
