import { HOUR_MS } from '@packhorn/domain/constants';
import { beforeEach, describe, test } from 'vitest';
import { assertFails, assertSucceeds, getDatabase, seedDocuments, setUpRulesTests } from '../support/rules';

setUpRulesTests();

const PHOTO_PATH = 'runs/run/photos/photo';
const MEDIA_PATH = 'runs/run/media/photo';
const PHOTO = {
  userId: 'member',
  key: 'run/photo/secret',
  lat: 57.7,
  lng: 11.9,
  caption: 'On on',
  takenAt: 1_000,
  postedAt: 2_000,
};

const postPhoto = (userId, overrides = {}) =>
  getDatabase(userId)
    .doc(PHOTO_PATH)
    .set({ ...PHOTO, ...overrides });
const seedUpload = (userId) => seedDocuments({ [MEDIA_PATH]: { userId, key: PHOTO.key } });

beforeEach(() => seedUpload('member'));

describe('posting', () => {
  test('a member posts their own upload', () => assertSucceeds(postPhoto('member')));

  test('a photo may have no position', () => assertSucceeds(postPhoto('member', { lat: null, lng: null })));

  test('a caption may have 280 characters', () =>
    assertSucceeds(postPhoto('member', { caption: 'å'.repeat(280) })));

  test.each(['admin', null])("%s cannot post in the member's name", (userId) =>
    assertFails(postPhoto(userId)),
  );

  test("another member cannot claim the member's upload", () =>
    assertFails(postPhoto('admin', { userId: 'admin' })));

  test.each(['follower', 'stranger', 'barred'])(
    '%s, who is outside the pack, cannot post',
    async (userId) => {
      await seedUpload(userId);
      await assertFails(postPhoto(userId, { userId }));
    },
  );

  test.each([
    ['a caption of 281 characters', { caption: 'a'.repeat(281) }],
    ['half a position', { lng: null }],
    ['an impossible latitude', { lat: 91 }],
    ['another key', { key: 'run/other/secret' }],
    ['a time in the future', { postedAt: Date.now() + HOUR_MS }],
    ['a capture time after its posting', { takenAt: 3_000 }],
    ['an extra field', { isFeatured: true }],
  ])('a photo with %s is refused', (_description, overrides) => assertFails(postPhoto('member', overrides)));

  test('a concealed hare posts only without a position', async () => {
    await seedDocuments({ 'runs/run': { concealedHareIds: ['hare'] } });
    await seedUpload('hare');
    await assertFails(postPhoto('hare', { userId: 'hare' }));
    await assertSucceeds(postPhoto('hare', { userId: 'hare', lat: null, lng: null }));
  });
});

describe('a posted photo', () => {
  beforeEach(() => seedDocuments({ [PHOTO_PATH]: PHOTO }));

  test('accepts an identical retry', () => assertSucceeds(postPhoto('member')));

  test.each(['member', 'admin', null])('cannot be changed by %s', (userId) =>
    assertFails(postPhoto(userId, { lat: 1 })),
  );

  test.each(['member', 'admin', null])(
    'cannot be deleted directly by %s, which would orphan its bytes',
    (userId) => assertFails(getDatabase(userId).doc(PHOTO_PATH).delete()),
  );

  test.each(['member', 'hare'])('is read by %s', (userId) =>
    assertSucceeds(getDatabase(userId).collection('runs/run/photos').get()),
  );

  test.each(['follower', 'stranger', 'barred', null])('is not read by %s', (userId) =>
    assertFails(getDatabase(userId).doc(PHOTO_PATH).get()),
  );
});

describe.each([MEDIA_PATH, 'runs/run/links/follow', 'runs/run/links/tv'])('%s', (path) => {
  test.each(['member', 'admin', null])('is not read by %s', (userId) =>
    assertFails(getDatabase(userId).doc(path).get()),
  );

  test.each(['member', 'admin', null])('is not written by %s', (userId) =>
    assertFails(getDatabase(userId).doc(path).set({ userId })),
  );
});
