import { createReportEndpoint } from '@packhorn/domain/reports/report';
import { beforeEach, expect, test } from 'vitest';
import { admin, factory } from '../support/backend';
import { callAs } from '../support/functions';

let user, target;

beforeEach(async () => {
  user = await factory.createUser();
  target = { kind: 'listing', kennelId: (await factory.createKennel()).id };
});

test('a repeated report replaces the first', async () => {
  await callAs(user, createReportEndpoint, { target, reason: 'Closed' });
  await callAs(user, createReportEndpoint, { target, reason: 'Moved' });
  const { docs } = await admin.db.collection('reports').where('userId', '==', user.id).get();
  expect(docs.map((report) => report.get('reason'))).toEqual(['Moved']);
});

test('a blank reason is refused with a message for the user', async () => {
  await expect(callAs(user, createReportEndpoint, { target, reason: ' ' })).rejects.toThrow(
    "Say what's wrong.",
  );
});

test('a missing target is refused', async () => {
  const input = { target: { ...target, kennelId: 'missing' }, reason: 'Closed' };
  await expect(callAs(user, createReportEndpoint, input)).rejects.toMatchObject({
    code: 'functions/not-found',
  });
});

test('a signed-out visitor is refused', async () => {
  await expect(callAs(null, createReportEndpoint, { target, reason: 'Closed' })).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});
