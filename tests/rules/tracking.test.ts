import { serverTimestamp } from 'firebase/firestore';
import { beforeEach, describe, test } from 'vitest';
import { assertFails, assertSucceeds, getDatabase, seedDocuments, setUpRulesTests } from '../support/rules';
import { buildChunk } from '../support/tracks';

setUpRulesTests();

const HOUR_MS = 3_600_000;
const START_AT = Date.now() - 300_000;
const createChunk = (overrides, userId = 'tracker') =>
  buildChunk(userId, { startAt: START_AT, pointCount: 2, ...overrides });

beforeEach(() =>
  seedDocuments({
    ...Object.fromEntries(
      ['tracker', 'hare', 'barred'].map((userId) => [
        `runs/run/packMembers/${userId}`,
        { userId, hasTracked: true },
      ]),
    ),
    'runs/run/packMembers/checkedIn': { userId: 'checkedIn', isCheckedIn: true },
    'runs/run/trackPoints/tracker_launch_0': createChunk(),
    'runs/run/privateTrackPoints/tracker_launch_0': createChunk(),
    'runs/run/trackingRefusals/stranger': { userId: 'stranger', reason: 'tooFar' },
    'runs/run/live/pack': { runners: '[]' },
    'rsvps/run_going': { runId: 'run', userId: 'going', state: 'going' },
    'attendance/own': { runId: 'run', kennelId: 'kennel', userId: 'selfMarked', source: 'self' },
  }),
);

describe.each([
  ['track points', (db) => db.collection('runs/run/trackPoints').get()],
  ['the pack list', (db) => db.collection('runs/run/packMembers').get()],
  ['the pack document', (db) => db.doc('runs/run/live/pack').get()],
])('reading %s', (_name, readAs) => {
  test.each(['member', 'hare', 'tracker', 'checkedIn'])('%s is allowed', (userId) =>
    assertSucceeds(readAs(getDatabase(userId))),
  );

  test.each(['going', 'follower', 'selfMarked', 'stranger', 'barred', null])('%s is refused', (userId) =>
    assertFails(readAs(getDatabase(userId))),
  );

  test("the run's TV is allowed", () => assertSucceeds(readAs(getDatabase('tv', { tvRunId: 'run' }))));

  test("another run's TV is refused", () => assertFails(readAs(getDatabase('tv', { tvRunId: 'other' }))));
});

describe('private chunks', () => {
  const readAs = (userId) =>
    getDatabase(userId).collection('runs/run/privateTrackPoints').where('userId', '==', 'tracker').get();

  test('are read by their owner', () => assertSucceeds(readAs('tracker')));

  test.each(['member', 'hare', 'admin', null])('are hidden from %s', (userId) => assertFails(readAs(userId)));
});

describe('a refusal', () => {
  const readAs = (userId) => getDatabase(userId).doc('runs/run/trackingRefusals/stranger').get();

  test('is read by its subject', () => assertSucceeds(readAs('stranger')));

  test.each(['admin', null])('is hidden from %s', (userId) => assertFails(readAs(userId)));
});

describe.each(['packMembers/stranger', 'trackingRefusals/stranger', 'live/pack'])('%s', (path) => {
  test.each(['stranger', 'admin', null])('cannot be written by %s', (userId) =>
    assertFails(getDatabase(userId).doc(`runs/run/${path}`).set({ userId: 'stranger', hasTracked: true })),
  );
});

const writeChunk = (collection, { id, ...fields }, userId = fields.userId) =>
  getDatabase(userId)
    .doc(`runs/run/${collection}/${id}`)
    .set({ uploadedAt: serverTimestamp(), ...fields });

describe.each(['trackPoints', 'privateTrackPoints'])('writing to %s', (collection) => {
  const saveChunk = (chunk, userId) => writeChunk(collection, chunk, userId);

  test.each([
    ['creates a chunk', { sequence: 1 }],
    ['extends a chunk', { pointCount: 3 }],
    ['repeats a write', {}],
    ['finishes without a new point', { activity: 'finished' }],
  ])('the owner %s', (_name, overrides) => assertSucceeds(saveChunk(createChunk(overrides))));

  test.each(['admin', null])("%s cannot write another's chunk", (userId) =>
    assertFails(saveChunk(createChunk({ pointCount: 3 }), userId)),
  );

  test("a tracker cannot take another's chunk id", () =>
    assertFails(saveChunk(createChunk({ id: 'tracker_launch_1' }, 'hare'))));

  test('a barred tracker is refused', () => assertFails(saveChunk(createChunk({}, 'barred'))));

  test('the owner cannot delete a chunk directly', () =>
    assertFails(getDatabase('tracker').doc(`runs/run/${collection}/tracker_launch_0`).delete()));

  test.each([
    ['fewer points', { pointCount: 1 }],
    ['rewritten points', { origin: { lat: 1, lng: 1 }, pointCount: 5 }],
    ['a client-made upload time', { uploadedAt: new Date(0) }],
    ['an extra field', { isHare: true }],
    ['a future time', { sequence: 1, startAt: Date.now() + HOUR_MS }],
    ['a time before tracking opens', { sequence: 1, startAt: START_AT - 3 * HOUR_MS }],
    ['more than two minutes', { sequence: 1, pointCount: 30 }],
    ['oversized points', { sequence: 1, points: 'x'.repeat(2_001) }],
    ['an impossible battery level', { batteryPercent: 101 }],
  ])('a chunk with %s is refused', (_name, overrides) => assertFails(saveChunk(createChunk(overrides))));

  async function writeAfterFinish(hoursSinceFinish, offsetFromFinishMs) {
    const finishedAt = Date.now() - hoursSinceFinish * HOUR_MS;
    await seedDocuments({ 'runs/run': { startAt: finishedAt - HOUR_MS, finishedAt } });
    return saveChunk(createChunk({ sequence: 1, startAt: finishedAt + offsetFromFinishMs }));
  }

  test('points from before the finish are accepted 47 h after it', () =>
    assertSucceeds(writeAfterFinish(47, -60_000)));

  test('points from before the finish are refused 49 h after it', () =>
    assertFails(writeAfterFinish(49, -60_000)));

  test('points from after the finish are refused', () => assertFails(writeAfterFinish(1, 60_000)));
});

test.each(['stranger', 'checkedIn'])(
  '%s cannot publish a chunk before the server lists them as a tracker',
  (userId) => assertFails(writeChunk('trackPoints', createChunk({}, userId))),
);

test('a concealed hare cannot publish a chunk', async () => {
  await seedDocuments({ 'runs/run': { concealedHareIds: ['hare'] } });
  await assertFails(writeChunk('trackPoints', createChunk({}, 'hare')));
});
