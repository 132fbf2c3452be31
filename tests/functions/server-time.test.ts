import { getServerTimeEndpoint } from '@packhorn/domain/server-time';
import { expect, test } from 'vitest';
import { factory } from '../support/backend';
import { callAs } from '../support/functions';

test('a signed-in user gets a time from within the request', async () => {
  const sentAt = Date.now();
  const serverTime = await callAs(await factory.createUser(), getServerTimeEndpoint, null);
  expect(serverTime).toBeGreaterThanOrEqual(sentAt);
  expect(serverTime).toBeLessThanOrEqual(Date.now());
});

test('a signed-out visitor is refused', async () => {
  await expect(callAs(null, getServerTimeEndpoint, null)).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});
