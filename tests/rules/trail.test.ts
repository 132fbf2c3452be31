import { HOUR_MS } from '@packhorn/domain/constants';
import { beforeEach, describe, expect, test } from 'vitest';
import { listLineSpecs, listMarkSpecs } from '@/features/trail/trail-queries';
import { DEFAULT_POSITION } from '../../dev/seed/builders';
import { buildMark, buildTrailLine } from '../../dev/seed/trail-builders';
import { assertFails, assertSucceeds, getDatabase, seedDocuments, setUpRulesTests } from '../support/rules';

setUpRulesTests();

const STATE_PATH = 'runs/run/trailState/current';
const LINE_PATH = 'runs/run/trailLines/line';
const WHOLE_TRAIL_IDS = ['hazard', 'hidden', 'line', 'pack', 'uncovered'];
const { id, ...line } = buildTrailLine([[DEFAULT_POSITION, { lat: 57.69, lng: 11.95 }]]);

const getViewer = (name) => (name === 'tv' ? getDatabase('tv', { tvRunId: 'run' }) : getDatabase(name));
const setRevealMode = (revealMode) => seedDocuments({ [STATE_PATH]: { revealMode } });

/** Runs the app's own queries for `access` and returns the ids that they yield. */
async function readTrailIds(viewer, access) {
  const specs = [...listMarkSpecs('run', access), ...listLineSpecs('run', access)];
  const snapshots = await Promise.all(
    specs.map(({ collection, where = [] }) =>
      where.reduce((query, filter) => query.where(...filter), getViewer(viewer).collection(collection)).get(),
    ),
  );
  return snapshots.flatMap(({ docs }) => docs.map((document) => document.id)).sort();
}

async function expectTrailHidden(viewer) {
  const db = getViewer(viewer);
  await assertFails(db.doc(LINE_PATH).get());
  await assertFails(db.collection('runs/run/trailLines').get());
  await assertFails(db.doc('runs/run/marks/hidden').get());
  await assertFails(db.collection('runs/run/marks').get());
}

beforeEach(() =>
  seedDocuments({
    [LINE_PATH]: line,
    'runs/run/uncoveredLines/partialLine': line,
    'runs/run/marks/pack': buildMark(),
    'runs/run/marks/hidden': buildMark({ userId: 'hare', official: true }),
    'runs/run/marks/hazard': buildMark({ userId: 'hare', official: true, meaning: 'hazard' }),
    'runs/run/marks/uncovered': buildMark({ userId: 'hare', official: true, uncoveredAt: 5 }),
  }),
);

describe('laying', () => {
  const writeLine = (userId, fields = {}) =>
    getDatabase(userId)
      .doc('runs/run/trailLines/new')
      .set({ ...line, userId, ...fields });

  test('a hare lays a line', () => assertSucceeds(writeLine('hare')));

  test('a hare edits their line', () =>
    assertSucceeds(getDatabase('hare').doc(LINE_PATH).update({ name: 'Long' })));

  test.each(['member', 'admin', 'stranger', null])('%s cannot lay a line', (userId) =>
    assertFails(writeLine(userId)),
  );

  test("a hare cannot overwrite a co-hare's line", async () => {
    await seedDocuments({ 'runs/run': { hareIds: ['hare', 'member'] } });
    await assertFails(getDatabase('member').doc(LINE_PATH).update({ userId: 'member' }));
  });

  test.each([
    ['an empty name', { name: '' }],
    ['an unknown colour', { color: '#fff' }],
    ['an oversized path', { path: 'x'.repeat(50_000) }],
  ])('a line with %s is refused', (_name, fields) => assertFails(writeLine('hare', fields)));

  test.each([STATE_PATH, 'runs/run/uncoveredLines/line'])('a hare cannot write %s directly', (path) =>
    assertFails(getDatabase('hare').doc(path).set(line)),
  );
});

describe('a shown trail', () => {
  test.each(['member', 'tv'])('%s reads all of it', async (viewer) =>
    expect(await readTrailIds(viewer, 'all')).toEqual(WHOLE_TRAIL_IDS),
  );

  test.each(['follower', 'barred', 'stranger', null])('%s reads none of it', async (viewer) => {
    await expectTrailHidden(viewer);
    await assertFails(readTrailIds(viewer, 'none'));
    await assertFails(getViewer(viewer).doc(STATE_PATH).get());
  });
});

describe.each(['progressive', 'afterRun'])('a trail hidden in mode %s', (revealMode) => {
  beforeEach(() => setRevealMode(revealMode));

  test.each(['member', 'admin', 'tv'])('%s cannot read it', (viewer) => expectTrailHidden(viewer));

  test("the pack still reads hazards and the pack's marks", async () =>
    expect(await readTrailIds('member', 'none')).toEqual(['hazard', 'pack']));

  test('the hare reads all of it', async () =>
    expect(await readTrailIds('hare', 'all')).toEqual(WHOLE_TRAIL_IDS));

  test('it opens when the run finishes by time alone', async () => {
    await seedDocuments({ 'runs/run': { startAt: Date.now() - 7 * HOUR_MS } });
    expect(await readTrailIds('member', 'all')).toEqual(WHOLE_TRAIL_IDS);
  });
});

describe('a trail hidden until after the run', () => {
  beforeEach(() => setRevealMode('afterRun'));

  test('a mark made before the trail was hidden and uploaded afterwards is hidden', async () => {
    const { id: markId, ...fields } = buildMark({ userId: 'hare', official: true, at: Date.now() - HOUR_MS });
    await getDatabase('hare').doc(`runs/run/marks/${markId}`).set(fields);
    await assertFails(getDatabase('member').doc(`runs/run/marks/${markId}`).get());
  });

  test('what was uncovered earlier is hidden again', async () => {
    await assertFails(getDatabase('member').doc('runs/run/marks/uncovered').get());
    await assertFails(getDatabase('member').collection('runs/run/uncoveredLines').get());
  });

  test('a visitor with an open lost alert reads all of it', async () => {
    await seedDocuments({
      'runs/run/packMembers/follower': { userId: 'follower' },
      'runs/run/lostAlerts/follower': { resolved: false },
    });
    expect(await readTrailIds('follower', 'all')).toEqual(WHOLE_TRAIL_IDS);
  });

  test("someone else's lost alert opens nothing", async () => {
    await seedDocuments({ 'runs/run/lostAlerts/admin': { resolved: false } });
    await expectTrailHidden('member');
  });

  test('a resolved lost alert opens nothing', async () => {
    await seedDocuments({ 'runs/run/lostAlerts/member': { resolved: true } });
    await expectTrailHidden('member');
  });

  test('it stays hidden when the run was cancelled', async () => {
    await seedDocuments({ 'runs/run': { startAt: Date.now() - 7 * HOUR_MS, cancelledAt: 1 } });
    await expectTrailHidden('member');
  });
});

test.each(['member', 'tv'])('%s reads what the pack has uncovered', async (viewer) => {
  await setRevealMode('progressive');
  expect(await readTrailIds(viewer, 'uncovered')).toEqual(['hazard', 'pack', 'partialLine', 'uncovered']);
});
