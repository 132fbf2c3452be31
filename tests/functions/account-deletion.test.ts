import { deleteAccountEndpoint, getAccountDeletionPath } from '@packhorn/domain/account/account-deletion';
import { getKennelChatId } from '@packhorn/domain/chat/chat';
import { emailHistoryEndpoint } from '@packhorn/domain/history/history-export';
import { doc, setDoc } from 'firebase/firestore';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { eraseAccount } from '../../backend/src/account/erase-account';
import { PROJECT_ID } from '../../dev/addresses';
import { createFullyUsedAccount } from '../support/account-data';
import { admin, environment, factory } from '../support/backend';
import { callAs, getClient } from '../support/functions';
import { listRunDocuments, readFields } from '../support/officers';

const WAIT_OPTIONS = { timeout: 60_000, interval: 500 };

const PERSONAL_COLLECTION_IDS = `
  attendance charges chats historyExports kennelClaims kennelSettings kennels listingQuotas live
  lostAlertDeliveries lostAlerts mailingQuotas marks media memberships messages packMembers photos priorRuns
  privateTrackPoints reports rsvps runNotices runs songState trackPoints trackingRefusals trailLines
  uncoveredLines userSettings users writeUpDrafts writeUpMailings writeUps
`.match(/\w+/g);

/** A query without a collection id returns every document of the database, at any depth. */
async function readAllDocuments() {
  const response = await fetch(
    `${environment.urls.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  return (await response.json()).flatMap(({ document }) => document ?? []);
}

/** The collections that have the user's id, hash name or email in a document's path or fields. */
async function findCollectionsMentioning({ id, hashName, email }) {
  const documents = (await readAllDocuments()).filter((document) =>
    [id, hashName, email].some((text) => JSON.stringify(document).includes(text)),
  );
  return [...new Set(documents.map(({ name }) => name.split('/').at(-2)))].sort();
}

function waitForErasure(user) {
  return vi.waitUntil(
    async () => (await readFields(getAccountDeletionPath(user.id))).completedAt,
    WAIT_OPTIONS,
  );
}

async function deleteAccount(user, abandonedKennelIds = []) {
  await callAs(user, deleteAccountEndpoint, { abandonedKennelIds });
  await waitForErasure(user);
}

describe('after deleting an account that used every feature', () => {
  let user, friend, run;

  beforeAll(async () => {
    ({ user, friend, run } = await createFullyUsedAccount());
    await vi.waitFor(
      async () => expect(await findCollectionsMentioning(user)).toEqual(PERSONAL_COLLECTION_IDS),
      WAIT_OPTIONS,
    );
    await deleteAccount(user, [run.kennelId]);
  }, 180_000);

  test('only the tombstone mentions it in the whole database', async () => {
    expect(await findCollectionsMentioning(user)).toEqual(['accountDeletions']);
  });

  test('its sign-in is gone', () =>
    expect(admin.auth.getUser(user.id)).rejects.toMatchObject({ code: 'auth/user-not-found' }));

  test('the kennel keeps the money record', async () => {
    expect(await listRunDocuments('charges', run.id)).toMatchObject([
      { amountMinor: 500, status: 'paid', userId: null },
    ]);
  });

  test('the run keeps its head count', async () => {
    expect(await listRunDocuments('attendance', run.id)).toMatchObject([
      { syncState: 'synced' },
      { syncState: 'synced' },
    ]);
  });

  test('the kennel is an unclaimed listing', async () => {
    expect((await readFields(`kennels/${run.kennelId}`)).isClaimed).toBe(false);
  });

  test("another user's message remains", async () => {
    expect((await readFields(`chats/${getKennelChatId(run.kennelId)}`)).lastMessage.body).toBe('Welcome');
  });

  test('the rest of the mailing list remains', async () => {
    expect((await readFields(`kennelSettings/${run.kennelId}`)).mailingList).toEqual([friend.email]);
  });

  test('its unexpired token cannot recreate the profile', async () => {
    const { id, email, ...profile } = user;
    const { db } = await getClient(user);
    await expect(setDoc(doc(db, 'users', id), profile)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('its unexpired token cannot call an endpoint', () =>
    expect(callAs(user, emailHistoryEndpoint, null)).rejects.toThrow('has been deleted'));

  test('a repeated request succeeds', () =>
    expect(callAs(user, deleteAccountEndpoint, { abandonedKennelIds: [] })).resolves.toBeNull());
});

test('an erasure that was interrupted after the sign-in and profile finishes on the next attempt', async () => {
  const user = await factory.createMember((await factory.createKennel()).id);
  vi.spyOn(admin.db, 'collectionGroup').mockImplementationOnce(() => {
    throw new Error('Interrupted');
  });
  await expect(eraseAccount(admin, user.id)).rejects.toThrow('Interrupted');

  await admin.db.doc(getAccountDeletionPath(user.id)).create({ requestedAt: Date.now(), completedAt: null });
  await waitForErasure(user);

  expect(await findCollectionsMentioning(user)).toEqual(['accountDeletions']);
});

test('a sole admin is asked to hand over first', async () => {
  const kennel = await factory.createKennel();
  const user = await factory.createMember(kennel.id, ['admin']);
  await expect(deleteAccount(user)).rejects.toThrow(`only admin of ${kennel.name}`);
});

test('of two admins who delete their accounts at once, one is refused', async () => {
  const kennel = await factory.createKennel();
  const admins = [
    await factory.createMember(kennel.id, ['admin']),
    await factory.createMember(kennel.id, ['admin']),
  ];
  const results = await Promise.allSettled(admins.map((user) => deleteAccount(user)));
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test.each([
  ['kennelSettings', 'unsubscribedAddresses'],
  ['writeUpMailings', 'failedAddresses'],
])('a verified address is removed from %s.%s', async (collection, fieldName) => {
  const user = await factory.createUser();
  const reference = await admin.db.collection(collection).add({ [fieldName]: [user.email] });
  await deleteAccount(user);
  expect((await reference.get()).get(fieldName)).toEqual([]);
});

test("an unverified address, which may be someone else's, stays on mailing lists", async () => {
  const user = await factory.createUser();
  await admin.auth.updateUser(user.id, { emailVerified: false });
  const settings = await admin.db.collection('kennelSettings').add({ mailingList: [user.email] });
  await deleteAccount(user);
  expect((await settings.get()).get('mailingList')).toEqual([user.email]);
});

test('a signed-out visitor is refused', () => expect(deleteAccount(null)).rejects.toThrow('Sign in'));
