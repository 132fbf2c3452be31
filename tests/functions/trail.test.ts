import { requireRun } from '@packhorn/backend/platform/documents';
import { readVisibleTrail } from '@packhorn/backend/trail/read-visible-trail';
import { readConcealedHareIds } from '@packhorn/backend/trail/trail-state';
import { HOUR_MS, MINUTE_MS } from '@packhorn/domain/constants';
import { removeMarkEndpoint } from '@packhorn/domain/marks/mark';
import { createPosition, LOOP } from '@packhorn/domain/testing/positions';
import { encodeTrackPoints } from '@packhorn/domain/tracking/track-codec';
import {
  getTrailStatePath,
  releaseConcealedHaresEndpoint,
  setRevealModeEndpoint,
  uncoverTrailEndpoint,
} from '@packhorn/domain/trail/reveal';
import { decodeSegments } from '@packhorn/domain/trail/segment-codec';
import { deleteTrailLineEndpoint, getSegmentsLengthM } from '@packhorn/domain/trail/trail-line';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { markLane } from '@/features/marks/mark-lane';
import { buildRecordedChunks } from '../../dev/seed/recorded-tracks';
import { buildMark, buildTrailLine } from '../../dev/seed/trail-builders';
import { admin, factory } from '../support/backend';
import { callAs, getClient } from '../support/functions';

let kennel, hare, member, run;

beforeAll(async () => {
  kennel = await factory.createKennel();
  [hare, member] = await Promise.all([factory.createUser(), factory.createMember(kennel.id)]);
});

beforeEach(async () => {
  run = await factory.createRun({ kennelId: kennel.id, startAt: Date.now() - HOUR_MS, hareIds: [hare.id] });
  await saveLine({ id: 'line', userId: hare.id });
});

const saveLine = (overrides) =>
  factory.saveDocument(`runs/${run.id}/trailLines`, buildTrailLine([LOOP], { updatedAt: 1, ...overrides }));
const saveMark = (overrides) =>
  factory.saveDocument(
    `runs/${run.id}/marks`,
    buildMark({ userId: hare.id, official: true, at: 1, ...overrides }),
  );
const setRevealMode = (revealMode) => callAs(hare, setRevealModeEndpoint, { runId: run.id, revealMode });
const readStoredConcealedIds = async () => (await requireRun(admin.db, run.id)).concealedHareIds;
const readSnapshot = (path) => admin.db.doc(`runs/${run.id}/${path}`).get();

function savePrivateHareChunk() {
  const [chunk] = buildRecordedChunks({ userId: hare.id, startAt: run.startAt, endAt: run.startAt + 10_000 });
  return Promise.all([
    factory.saveDocument(`runs/${run.id}/packMembers`, {
      id: hare.id,
      userId: hare.id,
      hashName: 'Hare',
      hasTracked: true,
    }),
    factory.saveDocument(`runs/${run.id}/privateTrackPoints`, chunk),
  ]);
}

const readConcealedIdsFor = (hareIds) =>
  admin.db.runTransaction((transaction) => readConcealedHareIds(admin.db, run.id, hareIds, transaction));

async function readTrailSummary(until = Date.now()) {
  const { marks, lines } = await readVisibleTrail(admin.db, run, until);
  return {
    markIds: marks.map(({ id }) => id),
    lengthsM: lines.map(({ path }) => Math.round(getSegmentsLengthM(decodeSegments(path)))),
  };
}

/** Uploads a track of `user` along the first `distanceM` of the loop, and asks for it to be matched. */
async function runAlongTrail(user, distanceM) {
  const startAt = Date.now() - 2 * MINUTE_MS;
  const points = Array.from({ length: 21 }, (_, index) => ({
    ...createPosition((distanceM * index) / 20),
    t: startAt + index * 5_000,
    accuracy: 5,
  }));
  await factory.saveDocument(`runs/${run.id}/trackPoints`, {
    id: `${user.id}_launch_0`,
    userId: user.id,
    startAt,
    endAt: points.at(-1).t,
    points: encodeTrackPoints(points),
    distanceM,
    batteryPercent: null,
    activity: 'moving',
  });
  return callAs(user, uncoverTrailEndpoint, { runId: run.id, since: 0 });
}

describe('hiding', () => {
  test('hiding the trail conceals its hares', async () => {
    await setRevealMode('afterRun');
    expect(await readStoredConcealedIds()).toEqual([hare.id]);
  });

  test('revealing the trail shows its hares again', async () => {
    await setRevealMode('progressive');
    await setRevealMode('now');
    expect(await readStoredConcealedIds()).toEqual([]);
  });

  test('hares stay concealed while the run is live', async () => {
    await setRevealMode('afterRun');
    await callAs(member, releaseConcealedHaresEndpoint, { runId: run.id });
    expect(await readStoredConcealedIds()).toEqual([hare.id]);
  });

  test('hares are released once the run has finished by time alone', async () => {
    await setRevealMode('afterRun');
    await admin.db.doc(`runs/${run.id}`).update({ startAt: Date.now() - 7 * HOUR_MS });
    await callAs(member, releaseConcealedHaresEndpoint, { runId: run.id });
    expect(await readStoredConcealedIds()).toEqual([]);
  });

  test("a hare's track is public by the time the release returns", async () => {
    await setRevealMode('afterRun');
    await savePrivateHareChunk();
    await admin.db.doc(`runs/${run.id}`).update({ finishedAt: Date.now() });
    await callAs(member, releaseConcealedHaresEndpoint, { runId: run.id });
    expect((await admin.db.collection(`runs/${run.id}/trackPoints`).get()).size).toBe(1);
  });

  test('a replaced hare who has tracked stays concealed', async () => {
    await setRevealMode('afterRun');
    await savePrivateHareChunk();
    expect(await readConcealedIdsFor([member.id])).toEqual([member.id, hare.id]);
  });

  test('a replaced hare who has not tracked is no longer concealed', async () => {
    await setRevealMode('afterRun');
    expect(await readConcealedIdsFor([member.id])).toEqual([member.id]);
  });

  test('a trail that was hidden offline is hidden before marks queued earlier are stored', async () => {
    await markLane.send(await getClient(hare), [
      { kind: 'saveMark', runId: run.id, mark: buildMark({ id: 'mark', userId: hare.id, official: true }) },
      { kind: 'setRevealMode', runId: run.id, revealMode: 'afterRun' },
    ]);
    const [state, mark] = await Promise.all([readSnapshot('trailState/current'), readSnapshot('marks/mark')]);
    expect(state.updateTime.toMillis()).toBeLessThan(mark.createTime.toMillis());
  });
});

describe('readVisibleTrail', () => {
  test('carries no user id and no note', async () => {
    await saveMark({ note: hare.id });
    const trail = await readVisibleTrail(admin.db, run, Date.now());
    expect(trail.marks).toHaveLength(1);
    expect(JSON.stringify(trail)).not.toContain(hare.id);
  });

  test('leaves out a mark dropped after the cut', async () => {
    await saveMark({ official: false, at: Date.now() });
    expect((await readTrailSummary(Date.now() - MINUTE_MS)).markIds).toEqual([]);
  });

  test('holds only the hazards of a hidden trail', async () => {
    await Promise.all([
      setRevealMode('afterRun'),
      saveMark({}),
      saveMark({ id: 'hazard', meaning: 'hazard' }),
    ]);
    expect(await readTrailSummary()).toEqual({ markIds: ['hazard'], lengthsM: [] });
  });

  test('holds all of a hidden trail after the run', async () => {
    await Promise.all([setRevealMode('afterRun'), saveMark({ id: 'check' })]);
    expect(await readTrailSummary(Date.now() + 6 * HOUR_MS)).toEqual({
      markIds: ['check'],
      lengthsM: [4_000],
    });
  });
});

describe('uncovering', () => {
  beforeEach(() =>
    Promise.all([
      setRevealMode('progressive'),
      saveMark({ id: 'near', ...createPosition(200) }),
      saveMark({ id: 'far', ...createPosition(600) }),
      saveMark({ id: 'finish', ...createPosition(0), meaning: 'finish' }),
    ]),
  );

  test('a runner uncovers the line and the marks behind them', async () => {
    await runAlongTrail(member, 300);
    expect(await readTrailSummary()).toEqual({ markIds: ['near'], lengthsM: [300] });
  });

  test('standing at the start of the loop does not uncover its end', async () => {
    await runAlongTrail(member, 0);
    expect(await readTrailSummary()).toEqual({ markIds: [], lengthsM: [] });
  });

  test('a delayed viewer does not see what was only just uncovered', async () => {
    await runAlongTrail(member, 300);
    expect(await readTrailSummary(run.startAt)).toEqual({ markIds: [], lengthsM: [] });
  });

  test('a hare uncovers nothing', async () => {
    await runAlongTrail(hare, 300);
    expect(await readTrailSummary()).toEqual({ markIds: [], lengthsM: [] });
  });

  test('deleting a line deletes its uncovered copy', async () => {
    await runAlongTrail(member, 300);
    await callAs(hare, deleteTrailLineEndpoint, { runId: run.id, lineId: 'line' });
    expect((await readTrailSummary()).lengthsM).toEqual([]);
  });
});

describe('removing', () => {
  test("a hare removes someone else's mark", async () => {
    await saveMark({ id: 'mark', userId: member.id, official: false });
    await callAs(hare, removeMarkEndpoint, { runId: run.id, markId: 'mark' });
    expect((await readSnapshot('marks/mark')).exists).toBe(false);
  });

  test('removing a mark makes room on a run at its limit', async () => {
    await saveMark({ id: 'mark' });
    await admin.db.doc(getTrailStatePath(run.id)).set({ isAtMarkLimit: true });
    await callAs(hare, removeMarkEndpoint, { runId: run.id, markId: 'mark' });
    await expect
      .poll(async () => (await readSnapshot('trailState/current')).get('isAtMarkLimit'))
      .toBe(false);
  });

  test("a hare deletes a former hare's line", async () => {
    await saveLine({ id: 'other', userId: member.id });
    await callAs(hare, deleteTrailLineEndpoint, { runId: run.id, lineId: 'other' });
    expect((await readSnapshot('trailLines/other')).exists).toBe(false);
  });

  test("a hare cannot delete a co-hare's line", async () => {
    await admin.db.doc(`runs/${run.id}`).update({ hareIds: [hare.id, member.id] });
    await expect(callAs(member, deleteTrailLineEndpoint, { runId: run.id, lineId: 'line' })).rejects.toThrow(
      'Only the hare who laid',
    );
  });
});

describe('access', () => {
  const HARE_ENDPOINTS = [setRevealModeEndpoint, removeMarkEndpoint, deleteTrailLineEndpoint];
  const PACK_ENDPOINTS = [uncoverTrailEndpoint, releaseConcealedHaresEndpoint];

  function expectRefusal(user, endpoint, code) {
    const input = { runId: run.id, revealMode: 'now', markId: 'mark', lineId: 'line', since: 0 };
    return expect(callAs(user, endpoint, input)).rejects.toMatchObject({ code: `functions/${code}` });
  }

  test.each(HARE_ENDPOINTS)('$name refuses a member who is no hare', (endpoint) =>
    expectRefusal(member, endpoint, 'permission-denied'),
  );

  test.each(PACK_ENDPOINTS)('$name refuses a stranger', async (endpoint) =>
    expectRefusal(await factory.createUser(), endpoint, 'permission-denied'),
  );

  test.each([...HARE_ENDPOINTS, ...PACK_ENDPOINTS])('$name refuses a signed-out visitor', (endpoint) =>
    expectRefusal(null, endpoint, 'unauthenticated'),
  );
});
