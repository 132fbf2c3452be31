import { beforeEach, describe, test } from 'vitest';
import { assertFails, assertSucceeds, getDatabase, seedDocuments, setUpRulesTests } from '../support/rules';

setUpRulesTests();

const DIRECT_CHAT_ID = 'direct_ann_bob';
const STORED_MESSAGE_PATH = `chats/${DIRECT_CHAT_ID}/messages/stored`;

const listMessages = (userId, chatId) => getDatabase(userId).collection(`chats/${chatId}/messages`).get();

function sendMessage(userId, chatId, overrides = {}) {
  return getDatabase(userId)
    .doc(`chats/${chatId}/messages/new`)
    .set({ userId, body: 'On on', at: Date.now(), ...overrides });
}

beforeEach(() =>
  seedDocuments({
    'userSettings/ann': { blockedUserIds: [] },
    'userSettings/bob': { blockedUserIds: [] },
    [`chats/${DIRECT_CHAT_ID}`]: { kind: 'direct', memberIds: ['ann', 'bob'] },
    [STORED_MESSAGE_PATH]: { userId: 'ann', body: 'Hello', at: 1 },
  }),
);

describe('a direct chat', () => {
  test.each(['ann', 'bob'])('%s reads it', (userId) => assertSucceeds(listMessages(userId, DIRECT_CHAT_ID)));

  test.each(['ann', 'bob'])('%s writes to it', (userId) =>
    assertSucceeds(sendMessage(userId, DIRECT_CHAT_ID)),
  );

  test.each(['admin', null])('%s cannot read its messages', (userId) =>
    assertFails(listMessages(userId, DIRECT_CHAT_ID)),
  );

  test.each(['admin', null])('%s cannot read its summary', (userId) =>
    assertFails(getDatabase(userId).doc(`chats/${DIRECT_CHAT_ID}`).get()),
  );

  test.each(['admin', null])('%s cannot write to it', (userId) =>
    assertFails(sendMessage(userId, DIRECT_CHAT_ID)),
  );

  test('a member lists it', () =>
    assertSucceeds(getDatabase('ann').collection('chats').where('memberIds', 'array-contains', 'ann').get()));

  test('a third user cannot list it', () =>
    assertFails(getDatabase('admin').collection('chats').where('memberIds', 'array-contains', 'ann').get()));

  test('a member cannot write its summary', () =>
    assertFails(
      getDatabase('ann')
        .doc(`chats/${DIRECT_CHAT_ID}`)
        .update({ memberIds: ['ann', 'bob', 'admin'] }),
    ));

  test('its members cannot start a second one', () => assertFails(sendMessage('ann', 'direct_bob_ann')));

  test.each(['ann', 'bob'])('%s cannot write to it after ann blocked bob', async (userId) => {
    await seedDocuments({ 'userSettings/ann': { blockedUserIds: ['bob'] } });
    await assertFails(sendMessage(userId, DIRECT_CHAT_ID));
  });

  test('cannot be started with a deleted account', () =>
    assertFails(sendMessage('ann', 'direct_ann_deleted')));
});

describe('a kennel chat', () => {
  test.each(['follower', 'member'])('%s reads it', (userId) =>
    assertSucceeds(listMessages(userId, 'kennel_kennel')),
  );

  test('a follower writes to it', () => assertSucceeds(sendMessage('follower', 'kennel_kennel')));

  test.each(['stranger', 'barred', null])('%s cannot read it', (userId) =>
    assertFails(listMessages(userId, 'kennel_kennel')),
  );

  test.each(['stranger', 'barred'])('%s cannot write to it', (userId) =>
    assertFails(sendMessage(userId, 'kennel_kennel')),
  );
});

describe('a run chat', () => {
  test.each([
    ['is going', { 'rsvps/run_stranger': { state: 'going' } }],
    ['was checked in', { 'runs/run/packMembers/stranger': { isCheckedIn: true } }],
    ['marked the run as attended', { 'attendance/self_run_stranger': { source: 'self' } }],
  ])('a user who %s writes to it', async (_name, documents) => {
    await seedDocuments(documents);
    await assertSucceeds(sendMessage('stranger', 'run_run'));
  });

  test.each(['hare', 'member'])('%s reads it', (userId) => assertSucceeds(listMessages(userId, 'run_run')));

  test.each(['follower', null])('%s cannot read it', (userId) =>
    assertFails(listMessages(userId, 'run_run')),
  );

  test.each([
    ['stranger', 'notGoing'],
    ['barred', 'going'],
  ])('%s cannot read it with the RSVP %s', async (userId, state) => {
    await seedDocuments({ [`rsvps/run_${userId}`]: { state } });
    await assertFails(listMessages(userId, 'run_run'));
  });

  test("the run's TV token cannot read it", () =>
    assertFails(getDatabase('member', { tvRunId: 'run' }).collection('chats/run_run/messages').get()));
});

describe('a message', () => {
  test.each(['a', 'å', '跑'])('of 2,000 times "%s" is accepted', (character) =>
    assertSucceeds(sendMessage('ann', DIRECT_CHAT_ID, { body: character.repeat(2_000) })),
  );

  test.each([
    ['2,001 characters', { body: 'a'.repeat(2_001) }],
    ['a blank body', { body: '  ' }],
    ['another author', { userId: 'bob' }],
    ['a future timestamp', { at: Date.now() + 86_400_000 }],
    ['an extra field', { isPinned: true }],
  ])('with %s is refused', (_name, overrides) => assertFails(sendMessage('ann', DIRECT_CHAT_ID, overrides)));

  test('is accepted again on a retry', async () => {
    await sendMessage('ann', DIRECT_CHAT_ID);
    await assertSucceeds(sendMessage('ann', DIRECT_CHAT_ID));
  });

  test('cannot be edited', () =>
    assertFails(getDatabase('ann').doc(STORED_MESSAGE_PATH).update({ body: 'Edited' })));

  test('cannot be taken over by the other member', () =>
    assertFails(getDatabase('bob').doc(STORED_MESSAGE_PATH).update({ userId: 'bob' })));

  test('is deleted by its author', () =>
    assertSucceeds(getDatabase('ann').doc(STORED_MESSAGE_PATH).delete()));

  test('that was never sent is deleted without an error', () =>
    assertSucceeds(getDatabase('ann').doc(`chats/${DIRECT_CHAT_ID}/messages/missing`).delete()));

  test.each(['bob', null])('cannot be deleted by %s', (userId) =>
    assertFails(getDatabase(userId).doc(STORED_MESSAGE_PATH).delete()),
  );
});
