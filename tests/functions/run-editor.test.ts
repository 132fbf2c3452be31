import { runsFeature } from '@packhorn/backend/runs/feature';
import { syncCheckInsEndpoint } from '@packhorn/domain/check-in/operations';
import {
  createRunEndpoint,
  deleteRunEndpoint,
  getTimeZoneEndpoint,
  setRunCancelledEndpoint,
  updateRunEndpoint,
} from '@packhorn/domain/officers/run-editor';
import { DEFAULT_TRAIL_STATE, getTrailStatePath } from '@packhorn/domain/trail/reveal';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { rsvpLane } from '@/features/runs/rsvp-lane';
import { buildCheckIn } from '../../dev/seed/check-in-builders';
import { admin, factory, listNotifications } from '../support/backend';
import { callAs, getClient } from '../support/functions';
import { callWithServices, createManagedRun, readFields } from '../support/officers';

const AUCKLAND = { lat: -36.85, lng: 174.76 };
const DETAILS = {
  title: 'Trail',
  number: 7,
  date: '2047-01-09',
  time: '09:00',
  start: null,
  startName: '',
  hareIds: [],
  feeMinor: 500,
  description: '',
};

let kennel, run, officer, member;

beforeEach(async () => {
  ({ kennel, run, officer, member } = await createManagedRun());
});

async function createRun(overrides, runId = randomUUID()) {
  await callAs(officer, createRunEndpoint, {
    runId,
    kennelId: kennel.id,
    details: { ...DETAILS, ...overrides },
  });
  return readFields(`runs/${runId}`);
}

async function updateRun(overrides) {
  await callAs(officer, updateRunEndpoint, { runId: run.id, details: { ...DETAILS, ...overrides } });
  return readFields(`runs/${run.id}`);
}

test("a run without a start takes the kennel's time zone and grid cell", async () => {
  expect(await createRun({})).toMatchObject({
    start: null,
    tz: 'Europe/Stockholm',
    startAt: Date.parse('2047-01-09T08:00Z'),
    gridCell: '57:11',
  });
});

test('moving the pin keeps the wall-clock time and updates the time zone and grid cell', async () => {
  await updateRun({});
  expect(await updateRun({ start: AUCKLAND })).toMatchObject({
    tz: 'Pacific/Auckland',
    startAt: Date.parse('2047-01-08T20:00Z'),
    gridCell: '-37:174',
  });
});

test('a retried creation updates the same run', async () => {
  const runId = randomUUID();
  await createRun({}, runId);
  expect((await createRun({ title: 'Retried' }, runId)).title).toBe('Retried');
});

test("creating with the id of another kennel's run is refused", async () => {
  const otherRun = await factory.createRun({ id: randomUUID(), kennelId: 'other' });
  await expect(createRun({}, otherRun.id)).rejects.toMatchObject({ code: 'functions/permission-denied' });
});

test('a barred user cannot be made a hare', async () => {
  await admin.db.doc(`memberships/${kennel.id}_${member.id}`).update({ isBarred: true });
  await expect(updateRun({ hareIds: [member.id] })).rejects.toThrow('is barred');
});

test('replacing the hare of a hidden trail conceals only the new hare', async () => {
  await admin.db.doc(getTrailStatePath(run.id)).set({ ...DEFAULT_TRAIL_STATE, revealMode: 'afterRun' });
  await updateRun({ hareIds: [officer.id] });
  expect((await updateRun({ hareIds: [member.id] })).concealedHareIds).toEqual([member.id]);
});

test('those going get a push notification when the run moves', async () => {
  await factory.createRsvp(run.id, member.id);
  await updateRun({});
  expect(await listNotifications(member.id)).toMatchObject([{ title: '#7 Trail has moved' }]);
});

test('a member who is not going is not notified', async () => {
  await updateRun({});
  expect(await listNotifications(member.id)).toEqual([]);
});

test('without a notifier, those going still get a notice of the cancellation', async () => {
  await factory.createRsvp(run.id, member.id);
  const input = { runId: run.id, isCancelled: true };
  await callWithServices({ notifier: null }, officer, runsFeature, setRunCancelledEndpoint, input);
  expect((await readFields(`runNotices/${run.id}_${member.id}`)).title).toBe('Fictional run is cancelled');
});

test('a cancelled run rejects an RSVP', async () => {
  await callAs(officer, setRunCancelledEndpoint, { runId: run.id, isCancelled: true });
  const rsvp = {
    id: `${run.id}_${officer.id}`,
    runId: run.id,
    userId: officer.id,
    state: 'going',
    updatedAt: 1,
  };
  await expect(rsvpLane.send(await getClient(officer), [rsvp])).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('a run with a check-in cannot be deleted', async () => {
  await callAs(officer, syncCheckInsEndpoint, { runId: run.id, operations: [buildCheckIn(member.id)] });
  await expect(callAs(officer, deleteRunEndpoint, { runId: run.id })).rejects.toThrow('has check-ins');
});

test('deleting a run deletes its dependent documents', async () => {
  const rsvp = await factory.createRsvp(run.id, member.id);
  const dependentPaths = [`runs/${run.id}/packMembers/user`, `chats/run_${run.id}`, `writeUps/${run.id}`];
  await Promise.all(dependentPaths.map((path) => admin.db.doc(path).set({})));

  await callAs(officer, deleteRunEndpoint, { runId: run.id });

  const documents = await Promise.all(
    [`runs/${run.id}`, `rsvps/${rsvp.id}`, ...dependentPaths].map(readFields),
  );
  expect(documents.filter(Boolean)).toEqual([]);
});

test("getTimeZone returns a position's time zone to any signed-in user", async () => {
  expect(await callAs(await factory.createUser(), getTimeZoneEndpoint, AUCKLAND)).toBe('Pacific/Auckland');
});

test('getTimeZone refuses a signed-out caller', async () => {
  await expect(callAs(null, getTimeZoneEndpoint, AUCKLAND)).rejects.toThrow('Sign in');
});
