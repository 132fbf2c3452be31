import { describe, test } from 'vitest';
import { assertFails, assertSucceeds, getDatabase, seedDocuments, setUpRulesTests } from '../support/rules';

setUpRulesTests();

const HOUR_MS = 3_600_000;

describe('runs', () => {
  test('any signed-in user lists runs', () =>
    assertSucceeds(getDatabase('stranger').collection('runs').get()));
  test('a signed-out visitor cannot read a run', () => assertFails(getDatabase(null).doc('runs/run').get()));
  test.each(['admin', 'hare', 'stranger', null])('%s cannot write a run', (userId) =>
    assertFails(
      getDatabase(userId)
        .doc('runs/run')
        .update({ hareIds: ['stranger'] }),
    ),
  );
});

describe('rsvps', () => {
  const saveRsvp = (writerId, userId = writerId, fields = {}) =>
    getDatabase(writerId)
      .doc(`rsvps/run_${userId}`)
      .set({ runId: 'run', userId, state: 'going', updatedAt: 1, ...fields });

  test('the owner RSVPs to a run later the same day', async () => {
    await seedDocuments({ 'runs/run': { startAt: Date.now() + 8.5 * HOUR_MS } });
    await assertSucceeds(saveRsvp('stranger'));
  });

  test('an identical retry is accepted', async () => {
    await saveRsvp('stranger');
    await assertSucceeds(saveRsvp('stranger'));
  });

  test.each(['admin', null])('%s cannot RSVP for another user', (writerId) =>
    assertFails(saveRsvp(writerId, 'member')),
  );
  test("a user cannot write under another user's RSVP id", () =>
    assertFails(saveRsvp('stranger', 'member', { userId: 'stranger' })));
  test('a barred user cannot RSVP', () => assertFails(saveRsvp('barred')));
  test('an unknown state is refused', () => assertFails(saveRsvp('member', 'member', { state: 'maybe' })));

  test.each([
    ['was cancelled', { cancelledAt: 1 }],
    ['was ended', { finishedAt: 1 }],
    ['started seven hours ago', { startAt: Date.now() - 7 * HOUR_MS }],
  ])('a run that %s refuses an RSVP', async (_description, fields) => {
    await seedDocuments({ 'runs/run': fields });
    await assertFails(saveRsvp('member'));
  });

  test('any signed-in user lists RSVPs', () =>
    assertSucceeds(getDatabase('stranger').collection('rsvps').get()));
  test('a signed-out visitor cannot list RSVPs', () =>
    assertFails(getDatabase(null).collection('rsvps').get()));
});
