import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createMemoryFiles } from '../../../testing/memory-files';
import { LaneSender } from './lane-sender';

const createError = (code) => Object.assign(new Error(code), { code });

function createSender(send, options = {}) {
  const lane = {
    name: 'test',
    schema: z.string(),
    batchSize: 2,
    describe: String,
    send: async (_client, payloads) => send(payloads),
  };
  return new LaneSender(lane, {
    files: createMemoryFiles(),
    client: null,
    userId: 'ann',
    canSend: () => true,
    onChange() {},
    onError() {},
    ...options,
  });
}

async function sendAll(sender, payloads) {
  payloads.forEach((payload) => sender.enqueue(payload, payload));
  await sender.flush();
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('payloads are sent in order and in batches', async () => {
  const send = vi.fn();
  await sendAll(createSender(send), ['a', 'b', 'c']);
  expect(send.mock.calls).toEqual([[['a', 'b']], [['c']]]);
});

test('a server error is retried until it is acknowledged', async () => {
  const sender = createSender(vi.fn().mockRejectedValueOnce(createError('functions/internal')));
  await sendAll(sender, ['a']);
  expect(sender.getSnapshot().pending).toEqual(['a']);

  await vi.runAllTimersAsync();

  expect(sender.getSnapshot()).toEqual({ pending: [], refused: [] });
});

test('a refused payload is set aside without holding up its batch', async () => {
  const delivered = [];
  const sender = createSender((payloads) => {
    if (payloads.includes('refused')) throw createError('permission-denied');
    delivered.push(...payloads);
  });

  await sendAll(sender, ['refused', 'b', 'c']);

  expect(delivered).toEqual(['b', 'c']);
  expect(sender.getSnapshot().refused.map((entry) => entry.key)).toEqual(['refused']);
});

test('a refused payload can be retried', async () => {
  const send = vi.fn().mockRejectedValueOnce(createError('permission-denied'));
  const sender = createSender(send);
  await sendAll(sender, ['a']);

  sender.retryRefused(sender.getSnapshot().refused[0]);
  await sender.flush();

  expect(send).toHaveBeenCalledTimes(2);
  expect(sender.getSnapshot()).toEqual({ pending: [], refused: [] });
});

test("one user's queue is not sent as another user", async () => {
  const files = createMemoryFiles();
  const send = vi.fn();
  await sendAll(createSender(send, { files, canSend: () => false }), ['a']);

  await createSender(send, { files, userId: 'bob' }).flush();

  expect(send).not.toHaveBeenCalled();
});
