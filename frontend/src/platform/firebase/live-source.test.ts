import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLiveSource } from './live-source';

function startSource(cachedData) {
  const stopListener = vi.fn();
  const listen = vi.fn(() => stopListener);
  const source = createLiveSource({
    listen,
    cacheEntry: { read: () => cachedData, write() {}, remove() {} },
    onActive() {},
    onIdle() {},
  });
  const unsubscribe = source.subscribe(() => {});
  return { source, listen, stopListener, unsubscribe, observer: listen.mock.calls[0][0] };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("the SDK's empty offline cache is not reported as an empty result", () => {
  const { source, observer } = startSource();
  observer.onCacheData([]);
  expect(source.getState().status).toBe('loading');
});

test('the disk copy is served as stale until the server answers', () => {
  const { source, observer } = startSource(['stored']);
  observer.onCacheData([]);
  expect(source.getState()).toMatchObject({ data: ['stored'], isStale: true });
});

test('a dropped listener keeps its data and re-subscribes', () => {
  const { source, observer, listen } = startSource();
  observer.onServerData(['run']);
  observer.onError({ code: 'internal' });
  vi.runOnlyPendingTimers();
  expect(source.getState()).toMatchObject({ data: ['run'], isStale: true });
  expect(listen).toHaveBeenCalledTimes(2);
});

test('revoked access drops the data', () => {
  const { source, observer } = startSource(['position']);
  observer.onError({ code: 'permission-denied' });
  expect(source.getState()).toMatchObject({ status: 'error', data: undefined });
});

test('the listener stops with its last subscriber', () => {
  const { stopListener, unsubscribe } = startSource();
  unsubscribe();
  vi.runOnlyPendingTimers();
  expect(stopListener).toHaveBeenCalledOnce();
});
