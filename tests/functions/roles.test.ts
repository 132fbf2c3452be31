import { DAY_MS, HOUR_MS } from '@packhorn/domain/constants';
import { setBarredEndpoint, setRoleEndpoint } from '@packhorn/domain/roles/role-changes';
import { beforeEach, describe, expect, test } from 'vitest';
import { factory } from '../support/backend';
import { callAs, getClient } from '../support/functions';
import { createManagedRun, readFields } from '../support/officers';

let kennel, officer, member;

beforeEach(async () => {
  ({ kennel, officer, member } = await createManagedRun());
});

const setRole = (user, role, isGranted, caller = officer) =>
  callAs(caller, setRoleEndpoint, { kennelId: kennel.id, userId: user.id, role, isGranted });
const setBarred = (user, isBarred) =>
  callAs(officer, setBarredEndpoint, { kennelId: kennel.id, userId: user.id, isBarred });
const readMembership = (user) => readFields(`memberships/${kennel.id}_${user.id}`);

test('granting a role to a stranger also makes them a member', async () => {
  const stranger = await factory.createUser();
  await setRole(stranger, 'cashier', true);
  expect((await readMembership(stranger)).roles).toEqual(['member', 'cashier']);
});

test('the last admin cannot step down', async () => {
  await expect(setRole(officer, 'admin', false)).rejects.toThrow('at least one admin');
});

test('the last admin cannot end their membership', async () => {
  await expect(setRole(officer, 'member', false)).rejects.toThrow('at least one admin');
});

test('the last admin cannot be barred', async () => {
  await expect(setBarred(officer, true)).rejects.toThrow('at least one admin');
});

test('an admin who steps down after appointing another stays a member', async () => {
  await setRole(member, 'admin', true);
  await setRole(officer, 'admin', false);
  expect((await readMembership(officer)).roles).toEqual(['member']);
});

test('one admin remains when two remove each other concurrently', async () => {
  await Promise.all([setRole(member, 'admin', true), getClient(member)]);
  await Promise.allSettled([
    setRole(member, 'admin', false, officer),
    setRole(officer, 'admin', false, member),
  ]);
  const memberships = await Promise.all([officer, member].map(readMembership));
  expect(memberships.filter(({ roles }) => roles.includes('admin'))).toHaveLength(1);
});

test('lifting a bar does not restore the roles', async () => {
  await setBarred(member, true);
  await setBarred(member, false);
  expect(await readMembership(member)).toMatchObject({ isBarred: false, roles: [], following: true });
});

test('a user who never followed the kennel can be barred', async () => {
  const stranger = await factory.createUser();
  await setBarred(stranger, true);
  expect(await readMembership(stranger)).toMatchObject({ isBarred: true, following: false });
});

test('a barred user cannot be granted a role', async () => {
  await setBarred(member, true);
  await expect(setRole(member, 'hare', true)).rejects.toThrow('Lift the bar');
});

describe('barring', () => {
  const createHaredRun = (overrides) =>
    factory.createRun({ kennelId: kennel.id, hareIds: [member.id], ...overrides });

  test('deletes an RSVP to an upcoming run', async () => {
    const rsvp = await factory.createRsvp((await factory.createRun({ kennelId: kennel.id })).id, member.id);
    await setBarred(member, true);
    expect(await readFields(`rsvps/${rsvp.id}`)).toBeUndefined();
  });

  test("keeps an RSVP to another kennel's run", async () => {
    const rsvp = await factory.createRsvp((await createManagedRun()).run.id, member.id);
    await setBarred(member, true);
    expect((await readFields(`rsvps/${rsvp.id}`)).state).toBe('going');
  });

  test('removes a hare from an upcoming run', async () => {
    const run = await createHaredRun({ hareIds: [officer.id, member.id] });
    await setBarred(member, true);
    expect((await readFields(`runs/${run.id}`)).hareIds).toEqual([officer.id]);
  });

  test('keeps the hare of a past run', async () => {
    const run = await createHaredRun({ startAt: Date.now() - DAY_MS });
    await setBarred(member, true);
    expect((await readFields(`runs/${run.id}`)).hareIds).toEqual([member.id]);
  });

  test('keeps the hare of a hidden trail concealed', async () => {
    const run = await createHaredRun({ startAt: Date.now() - HOUR_MS, concealedHareIds: [member.id] });
    await setBarred(member, true);
    expect(await readFields(`runs/${run.id}`)).toMatchObject({ hareIds: [], concealedHareIds: [member.id] });
  });
});
