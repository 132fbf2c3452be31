import { claimKennelEndpoint } from '@packhorn/domain/kennels/claim';
import { createKennelEndpoint, listingSchema, updateKennelEndpoint } from '@packhorn/domain/kennels/listing';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { buildKennel } from '../../dev/seed/builders';
import { admin, factory } from '../support/backend';
import { readIndexEntry } from '../support/directory';
import { callAs } from '../support/functions';

const listing = listingSchema.parse(
  buildKennel({ city: 'Kampala', country: 'UG', lat: 0.3163, lng: 32.5822 }),
);
const readFields = async (path) => (await admin.db.doc(path).get()).data();

let user;

beforeEach(async () => {
  user = await factory.createUser();
});

async function listKennel(caller, kennelId = randomUUID(), overrides = {}) {
  await callAs(caller, createKennelEndpoint, { kennelId, listing: { ...listing, ...overrides } });
  return kennelId;
}

test('whoever lists a kennel is its admin', async () => {
  const kennelId = await listKennel(user);
  expect(await readFields(`memberships/${kennelId}_${user.id}`)).toMatchObject({
    following: true,
    roles: ['member', 'admin'],
  });
});

test("the server sets a new kennel's time zone and follower count", async () => {
  const kennelId = await listKennel(user, undefined, { tz: 'UTC', followerCount: 999 });
  expect(await readFields(`kennels/${kennelId}`)).toMatchObject({ tz: 'Africa/Kampala', followerCount: 1 });
});

test('a retry does not count towards the daily limit', async () => {
  await listKennel(user, await listKennel(user));
  expect((await readFields(`listingQuotas/${user.id}`)).listedAt).toHaveLength(1);
});

test('the fourth kennel of a day is refused', async () => {
  for (let count = 0; count < 3; count++) await listKennel(user);
  await expect(listKennel(user)).rejects.toThrow('You can list 3 kennels a day.');
});

test("listing under another kennel's id is refused", async () => {
  const { id } = await factory.createKennel({ id: randomUUID() });
  await expect(listKennel(user, id)).rejects.toMatchObject({ code: 'functions/permission-denied' });
});

test("an admin's edit reaches the index", async () => {
  const kennelId = await listKennel(user);
  await callAs(user, updateKennelEndpoint, { kennelId, listing: { ...listing, name: 'Renamed H3' } });
  await expect.poll(() => readIndexEntry(admin.db, kennelId)).toMatchObject({ name: 'Renamed H3' });
});

test('a cashier cannot edit the listing', async () => {
  const { id: kennelId } = await factory.createKennel();
  await factory.createMembership(kennelId, user.id, ['cashier']);
  await expect(callAs(user, updateKennelEndpoint, { kennelId, listing })).rejects.toThrow(
    "Only this kennel's admins",
  );
});

test('a run posted later reaches the index', async () => {
  const { id: kennelId } = await factory.createKennel();
  await expect.poll(() => readIndexEntry(admin.db, kennelId)).toBeDefined();
  const { id } = await factory.createRun({ kennelId });
  await expect.poll(() => readIndexEntry(admin.db, kennelId)).toMatchObject({ runs: [{ id }] });
});

test('unfollowing lowers the follower count', async () => {
  const kennelId = await listKennel(user);
  await admin.db.doc(`memberships/${kennelId}_${user.id}`).update({ following: false });
  await expect.poll(() => readFields(`kennels/${kennelId}`)).toMatchObject({ followerCount: 0 });
});

test('a claim is stored for review and grants nothing', async () => {
  const { id: kennelId } = await factory.createKennel({ isClaimed: false });
  await callAs(user, claimKennelEndpoint, { kennelId, message: 'I am the GM.' });
  expect(await readFields(`kennelClaims/${kennelId}_${user.id}`)).toMatchObject({ email: user.email });
  expect(await readFields(`memberships/${kennelId}_${user.id}`)).toBeUndefined();
});

test('a claimed kennel cannot be claimed', async () => {
  const { id: kennelId } = await factory.createKennel();
  await expect(callAs(user, claimKennelEndpoint, { kennelId, message: 'Mine' })).rejects.toThrow(
    'already has an admin',
  );
});

test.each([createKennelEndpoint, updateKennelEndpoint, claimKennelEndpoint])(
  '$name needs an account',
  (endpoint) =>
    expect(callAs(null, endpoint, { kennelId: randomUUID(), listing, message: 'Mine' })).rejects.toThrow(
      'Sign in',
    ),
);
