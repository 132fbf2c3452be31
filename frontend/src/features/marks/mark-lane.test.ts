import { beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { flushOutbox, getLaneSender, registerLanes } from '@/platform/outbox/outbox';
import { createId } from '../../../../dev/seed/builders';
import { trackPointLane } from '../tracking/track-point-lane';
import { markLane } from './mark-lane';

const device = vi.hoisted(() => ({ userId: null, isOnline: false }));

vi.mock('@/platform/crash-reports', () => ({ reportError: () => {} }));
vi.mock('@/platform/network/connection', () => ({ isOnline: () => device.isOnline }));
vi.mock('@/platform/services', () => ({ getServices: () => ({}) }));
vi.mock('@/platform/session', () => ({ useSession: { getState: () => device } }));
vi.mock('@/platform/storage/files', async () => {
  const { createMemoryFiles } = await import('../../../testing/memory-files');
  return { files: createMemoryFiles() };
});

let acknowledgeRevealMode;
const slowMarkLane = { ...markLane, send: () => new Promise((resolve) => (acknowledgeRevealMode = resolve)) };
const pointLane = { ...trackPointLane, schema: z.object({}), send: vi.fn() };
registerLanes([pointLane, slowMarkLane]);

/** Queues track points and then a reveal mode while offline, and reconnects. */
async function reconnectWithRevealMode(revealMode) {
  const pointSender = getLaneSender(pointLane, device.userId);
  pointSender.enqueue('chunk', {});
  getLaneSender(slowMarkLane, device.userId).enqueue('mode', {
    kind: 'setRevealMode',
    runId: 'run',
    revealMode,
  });
  device.isOnline = true;
  void flushOutbox();
  await pointSender.flush();
}

beforeEach(() => {
  Object.assign(device, { userId: createId('hare'), isOnline: false });
  pointLane.send.mockClear();
});

test('track points wait while the choice to hide the trail is unsent', async () => {
  await reconnectWithRevealMode('afterRun');
  expect(pointLane.send).not.toHaveBeenCalled();
});

test('track points follow as soon as the trail is hidden', async () => {
  await reconnectWithRevealMode('afterRun');
  acknowledgeRevealMode();
  await expect.poll(() => pointLane.send).toHaveBeenCalledOnce();
});

test('track points do not wait for the trail to be shown', async () => {
  await reconnectWithRevealMode('now');
  expect(pointLane.send).toHaveBeenCalledOnce();
});
