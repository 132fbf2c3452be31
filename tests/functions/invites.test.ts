import {
  acceptInviteEndpoint,
  createInviteEndpoint,
  findInviteEndpoint,
  revokeInviteEndpoint,
} from '@packhorn/domain/kennels/invite';
import { getInviteUrl, getKennelUrl } from '@packhorn/domain/kennels/links';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { admin, environment, factory } from '../support/backend';
import { callAs } from '../support/functions';

let kennelId, kennelAdmin, user, code;

const getMembership = () => admin.db.doc(`memberships/${kennelId}_${user.id}`);

async function createInvite() {
  await callAs(kennelAdmin, createInviteEndpoint, { kennelId });
  return (await admin.db.doc(`kennelInvites/${kennelId}`).get()).get('code');
}

beforeAll(async () => {
  kennelId = (await factory.createKennel({ name: '<b>Bold</b> & "Föhn" H3' })).id;
  kennelAdmin = await factory.createMember(kennelId, ['admin']);
});

beforeEach(async () => {
  user = await factory.createUser();
  code = await createInvite();
});

test('an invite names its kennel', async () => {
  expect(await callAs(user, findInviteEndpoint, { code })).toEqual({ kennelId });
});

test('accepting an invite makes a following member', async () => {
  await callAs(user, acceptInviteEndpoint, { code });
  expect((await getMembership().get()).data()).toMatchObject({ roles: ['member'], following: true });
});

test('accepting an invite keeps existing roles', async () => {
  await factory.createMembership(kennelId, user.id, ['cashier']);
  await callAs(user, acceptInviteEndpoint, { code });
  expect((await getMembership().get()).get('roles')).toEqual(['cashier', 'member']);
});

test('a barred user cannot accept an invite', async () => {
  await getMembership().set({ kennelId, userId: user.id, isBarred: true });
  await expect(callAs(user, acceptInviteEndpoint, { code })).rejects.toThrow("You can't join this kennel.");
});

test('creating an invite again keeps the code that was shared', async () => {
  expect(await createInvite()).toBe(code);
});

test('a revoked invite stays refused after a new one is created', async () => {
  await callAs(kennelAdmin, revokeInviteEndpoint, { kennelId });
  await createInvite();
  await expect(callAs(user, acceptInviteEndpoint, { code })).rejects.toThrow('no longer valid');
});

test.each([createInviteEndpoint, revokeInviteEndpoint])('$name refuses a stranger', (endpoint) =>
  expect(callAs(user, endpoint, { kennelId })).rejects.toMatchObject({ code: 'functions/permission-denied' }),
);

test.each([createInviteEndpoint, revokeInviteEndpoint, findInviteEndpoint, acceptInviteEndpoint])(
  '$name needs an account',
  (endpoint) => expect(callAs(null, endpoint, { kennelId, code })).rejects.toThrow('Sign in'),
);

test("an invite link's page opens the app", async () => {
  const response = await fetch(getInviteUrl(environment.urls.hosting, code));
  expect(await response.text()).toContain(`href="packhorn://invite/${code}"`);
});

test("a revoked link's page is a 404 that is not cached", async () => {
  await callAs(kennelAdmin, revokeInviteEndpoint, { kennelId });
  const { status, headers } = await fetch(getInviteUrl(environment.urls.hosting, code));
  expect([status, headers.get('cache-control')]).toEqual([404, 'no-store']);
});

test("a kennel's page shows its name as text", async () => {
  const response = await fetch(getKennelUrl(environment.urls.hosting, kennelId));
  expect(await response.text()).toContain('<h1>&lt;b&gt;Bold&lt;/b&gt; &amp; &quot;Föhn&quot; H3</h1>');
});
