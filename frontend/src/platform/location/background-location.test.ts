import { expect, test, vi } from 'vitest';
import { registerFixConsumers } from './background-location';

const { setHandler } = vi.hoisted(() => ({ setHandler: vi.fn() }));
vi.mock('../clock', () => ({ getNow: Date.now }));
vi.mock('../crash-reports', () => ({}));
vi.mock('../services', () => ({ getServices: () => ({ location: { backgroundUpdates: { setHandler } } }) }));
vi.mock('../outbox/background-flush', () => ({ flushOutboxWithin: () => new Promise(() => {}) }));

test("a task records its fixes and ends while an earlier task's upload is stalled", async () => {
  const consumer = { isActive: () => true, handleFixes: vi.fn() };
  registerFixConsumers([consumer]);
  const [runTask] = setHandler.mock.lastCall;
  const fix = { t: Date.now(), lat: 10, lng: 20, accuracy: 5 };

  void runTask([fix]);
  await runTask([fix]);
  expect(consumer.handleFixes).toHaveBeenCalledTimes(2);
});
