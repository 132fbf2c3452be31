import { DAY_MS } from '@packhorn/domain/constants';
import { createLostAlert, resolveLostAlertEndpoint } from '@packhorn/domain/lost/lost-alert';
import { getFirestore } from 'firebase-admin/firestore';
import { initializeApp } from 'firebase-admin/app';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { writeLostAlert } from '@/features/lost/lost-alert-documents';
import { fanOutLostAlert } from '../../backend/src/lost/fan-out';
import { createId } from '../../dev/seed/builders';
import { createFactory } from '../../dev/seed/factory';
import { admin, factory, listNotifications } from '../support/backend';
import { callAs, getClient } from '../support/functions';
import { buildLostAlert } from '../support/pack-builders';
import { buildChunk } from '../support/tracks';

describe('an alert written by the app', () => {
  let run, hare, sender, alert;

  const sendAlert = async (version) => writeLostAlert((await getClient(sender)).db, run.id, version);
  const resolveAs = (user, raisedAt = alert.raisedAt) =>
    callAs(user, resolveLostAlertEndpoint, { runId: run.id, userId: sender.id, raisedAt });

  async function listStoredAlerts() {
    const { docs } = await admin.db.collection(`runs/${run.id}/lostAlerts`).get();
    return docs.map((snapshot) => snapshot.data());
  }

  beforeEach(async () => {
    const kennel = await factory.createKennel();
    [hare, sender] = await Promise.all([
      factory.createUser(),
      factory.createMember(kennel.id, ['member'], { hashName: 'Astray Fay' }),
    ]);
    run = await factory.createRun({ kennelId: kennel.id, startAt: Date.now(), hareIds: [hare.id] });
    alert = buildLostAlert(sender.id, { at: Date.now() - 21_000 });
  });

  test('notifies the hare through the trigger', async () => {
    await sendAlert(alert);
    await expect.poll(() => listNotifications(hare.id)).toMatchObject([{ title: 'Astray Fay is lost' }]);
  });

  test('twice in 21 s is one pin, moved', async () => {
    await sendAlert(alert);
    await sendAlert(createLostAlert(sender.id, { lat: 57.7, lng: 11.9, t: Date.now() }, alert, Date.now()));
    expect(await listStoredAlerts()).toMatchObject([{ lat: 57.7, raisedAt: alert.raisedAt }]);
  });

  test('is resolved by its sender', async () => {
    await sendAlert(alert);
    await sendAlert({ ...alert, resolved: true });
    expect(await listStoredAlerts()).toMatchObject([{ resolved: true }]);
  });

  test('is never stored when it was withdrawn before sending', async () => {
    await sendAlert({ ...alert, resolved: true });
    expect(await listStoredAlerts()).toEqual([]);
  });

  test("stays resolved by a hare when the sender's phone retries", async () => {
    await sendAlert(alert);
    await resolveAs(hare);
    await sendAlert(alert);
    expect(await listStoredAlerts()).toMatchObject([{ resolved: true }]);
  });

  test('is not resolved by a hare who saw only an earlier alert', async () => {
    await sendAlert(alert);
    await expect(resolveAs(hare, alert.raisedAt - 1)).rejects.toMatchObject({
      code: 'functions/failed-precondition',
    });
  });

  test('is not resolved by another member', async () => {
    const member = await factory.createMember(run.kennelId);
    await expect(resolveAs(member)).rejects.toMatchObject({ code: 'functions/permission-denied' });
  });

  test('is not resolved by a signed-out visitor', async () => {
    await expect(resolveAs(null)).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  });
});

describe('the fan-out', () => {
  // A project of its own in the emulator, so that the deployed trigger does not race the calls made here.
  const projectId = createId('demo-fan-out-');
  const db = getFirestore(initializeApp({ projectId }, projectId));
  const { createRun, saveDocument } = createFactory({ db });
  let run, send;

  const saveAlert = (overrides) =>
    saveDocument(`runs/${run.id}/lostAlerts`, buildLostAlert('sender', { raisedAt: 1, ...overrides }));
  const savePackMember = (id, fields) =>
    saveDocument(`runs/${run.id}/packMembers`, { id, userId: id, hashName: id, ...fields });
  const runTrigger = ({ eventId = createId('event-'), now = Date.now() } = {}) =>
    fanOutLostAlert({ db, notifier: { send } }, { eventId, runId: run.id, userId: 'sender' }, now);

  beforeEach(async () => {
    send = vi.fn();
    run = await createRun({ kennelId: 'kennel', startAt: Date.now(), hareIds: ['hare'] });
    await saveAlert();
  });

  test('reaches hares and trackers, but not the sender, the barred or the merely checked-in', async () => {
    await Promise.all([
      ...['hare', 'tracker', 'sender', 'barred'].map((id) => savePackMember(id, { hasTracked: true })),
      savePackMember('walker', { isCheckedIn: true }),
      saveDocument('memberships', {
        id: 'kennel_barred',
        kennelId: 'kennel',
        userId: 'barred',
        isBarred: true,
      }),
    ]);
    await runTrigger();
    expect(send.mock.lastCall[0]).toEqual(['hare', 'tracker']);
  });

  test('skips a tracker who is in, unless they are a hare or have started again', async () => {
    const saveChunk = (userId, fields) =>
      saveDocument(`runs/${run.id}/trackPoints`, buildChunk(userId, fields));
    for (const userId of ['hare', 'restarted', 'stopped']) {
      await savePackMember(userId, { hasTracked: true });
      await saveChunk(userId, { startAt: Date.now() - 60_000, activity: 'finished' });
    }
    await saveChunk('restarted', { sequence: 1 });
    await runTrigger();
    expect(send.mock.lastCall[0]).toEqual(['hare', 'restarted']);
  });

  test('sends once for concurrent and repeated triggers', async () => {
    await Promise.all([runTrigger(), runTrigger()]);
    await runTrigger();
    expect(send).toHaveBeenCalledOnce();
  });

  test('does not send again for a moved pin', async () => {
    await runTrigger();
    await saveAlert({ lat: 57.7 });
    await runTrigger();
    expect(send).toHaveBeenCalledOnce();
  });

  test('sends again for a new alert', async () => {
    await runTrigger();
    await saveAlert({ raisedAt: 2 });
    await runTrigger();
    expect(send).toHaveBeenCalledTimes(2);
  });

  test('sends nothing for a trigger that arrives after the resolution', async () => {
    await saveAlert({ resolved: true });
    await runTrigger();
    expect(send).not.toHaveBeenCalled();
  });

  test('sends nothing for a retry on the next day', async () => {
    await runTrigger({ now: Date.now() + DAY_MS });
    expect(send).not.toHaveBeenCalled();
  });

  test('sends on the retry after the Notifier failed', async () => {
    send.mockRejectedValueOnce(new Error('unavailable'));
    await expect(runTrigger({ eventId: 'event' })).rejects.toThrow('unavailable');
    await runTrigger({ eventId: 'event' });
    expect(send).toHaveBeenCalledTimes(2);
  });

  test('sends on the retry after the Function died holding the claim', async () => {
    send.mockReturnValueOnce(new Promise(() => {}));
    void runTrigger({ eventId: 'event' });
    await expect.poll(() => send.mock.calls).toHaveLength(1);
    await runTrigger({ eventId: 'event' });
    expect(send).toHaveBeenCalledTimes(2);
  });

  test('does not send again for a redelivered event', async () => {
    await runTrigger({ eventId: 'event' });
    await runTrigger({ eventId: 'event' });
    expect(send).toHaveBeenCalledOnce();
  });
});
