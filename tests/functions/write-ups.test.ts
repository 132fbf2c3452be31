import { writeUpsFeature } from '@packhorn/backend/write-ups/feature';
import { acquireMailingLease, ADDRESSES_PER_REQUEST } from '@packhorn/backend/write-ups/mailing-lease';
import { HOUR_MS } from '@packhorn/domain/constants';
import { saveKennelSettingsEndpoint } from '@packhorn/domain/write-ups/kennel-settings';
import { MAX_ADDRESSES_PER_DAY } from '@packhorn/domain/write-ups/mailing-quota';
import {
  draftWriteUpEndpoint,
  saveWriteUpEndpoint,
  sendWriteUpEndpoint,
} from '@packhorn/domain/write-ups/write-up';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { DRAFT_FAILURE_TRIGGER } from '../../dev/functions/canned-drafter';
import { admin, factory, listMail } from '../support/backend';
import { callAs } from '../support/functions';
import { callWithServices, createMailingList, createManagedRun, readFields } from '../support/officers';

vi.mock('firebase-functions/logger');

let run, officer;

beforeEach(async () => {
  ({ run, officer } = await createManagedRun());
});

const saveSettings = (settings) =>
  callAs(officer, saveKennelSettingsEndpoint, {
    kennelId: run.kennelId,
    houseStyle: '',
    mailingList: [],
    ...settings,
  });

describe('drafting', () => {
  const requestDraft = (notes = 'It rained') =>
    callAs(officer, draftWriteUpEndpoint, { runId: run.id, notes });
  const draftWith = (drafter) =>
    callWithServices({ drafter }, officer, writeUpsFeature, draftWriteUpEndpoint, {
      runId: run.id,
      notes: 'Rain',
    });

  test('the drafter receives the notes and the house style', async () => {
    await saveSettings({ houseStyle: 'In limericks' });
    expect(await requestDraft()).toMatch(/It rained.*In limericks/s);
  });

  test('seven parallel requests give five drafts', async () => {
    const drafter = { draftWriteUp: async () => 'Draft' };
    const results = await Promise.allSettled(Array.from({ length: 7 }, () => draftWith(drafter)));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
  });

  test('a failure is not counted', async () => {
    await factory.saveDocument('writeUpDrafts', { id: run.id, draftCount: 4 });
    await expect(requestDraft(DRAFT_FAILURE_TRIGGER)).rejects.toThrow('Drafting failed');
    expect(await requestDraft()).toContain('It rained');
  });

  test('the reservation of a crashed request expires', async () => {
    await factory.saveDocument('writeUpDrafts', {
      id: run.id,
      draftCount: 4,
      reservations: [{ id: 'a', expiresAt: 1 }],
    });
    expect(await requestDraft()).toContain('It rained');
  });

  test('without a drafter, the refusal says that drafting is not set up', async () => {
    await expect(draftWith(null)).rejects.toThrow("isn't set up");
  });
});

describe('sending', () => {
  let addresses;

  beforeEach(async () => {
    addresses = await createMailingList(run.kennelId, 2);
    await saveWriteUp('On on');
  });

  const saveWriteUp = (text) => callAs(officer, saveWriteUpEndpoint, { runId: run.id, text });
  const sendWriteUp = (caller = officer) => callAs(caller, sendWriteUpEndpoint, { runId: run.id });
  const countMail = () => Promise.all(addresses.map(async (address) => (await listMail(address)).length));
  const readUnsubscribed = async () =>
    (await readFields(`kennelSettings/${run.kennelId}`)).unsubscribedAddresses ?? [];

  const saveQuota = (addressCount, resetsAt = Date.now() + 3 * HOUR_MS) =>
    factory.saveDocument('mailingQuotas', { id: officer.id, userId: officer.id, addressCount, resetsAt });

  async function sendAndReadMessage() {
    await sendWriteUp();
    await expect.poll(countMail).toEqual([1, 1]);
    return (await listMail(addresses[0]))[0];
  }

  const sendAndReadUnsubscribeUrl = async () => (await sendAndReadMessage()).text.match(/http\S+/)[0];

  test('a message does not reveal another recipient', async () => {
    expect(JSON.stringify(await sendAndReadMessage())).not.toContain(addresses[1]);
  });

  test('a line break in the run title adds no header', async () => {
    await admin.db.doc(`runs/${run.id}`).update({ title: 'Trail\r\nX-Extra: yes' });
    expect((await sendAndReadMessage()).subject).toContain('X-Extra: yes');
  });

  test('parallel requests mail each address once', async () => {
    await Promise.allSettled([sendWriteUp(), sendWriteUp()]);
    await expect.poll(countMail).toEqual([1, 1]);
  });

  test('an edited write-up is not sent again', async () => {
    await sendWriteUp();
    await saveWriteUp('Edited');
    await expect(sendWriteUp()).rejects.toThrow('already been sent');
  });

  test('a long list takes several requests', async () => {
    await createMailingList(run.kennelId, ADDRESSES_PER_REQUEST + 1);
    expect([await sendWriteUp(), await sendWriteUp()]).toEqual([
      { sentCount: ADDRESSES_PER_REQUEST, remainingCount: 1 },
      { sentCount: 1, remainingCount: 0 },
    ]);
  });

  test('an admin with an unverified address is refused', async () => {
    const unverifiedAdmin = await factory.createMember(run.kennelId, ['admin']);
    await admin.auth.updateUser(unverifiedAdmin.id, { emailVerified: false });
    await expect(sendWriteUp(unverifiedAdmin)).rejects.toThrow('Verify your email');
  });

  async function sendThroughFailingServer() {
    const smtpServer = createServer((socket) => socket.end('421 Try again later\r\n'));
    await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void smtpServer.close());
    const settings = {
      smtpUrl: `smtp://127.0.0.1:${smtpServer.address().port}`,
      publicUrl: 'https://packhorn.test',
    };
    const attempt = callWithServices({ settings }, officer, writeUpsFeature, sendWriteUpEndpoint, {
      runId: run.id,
    });
    await expect(attempt).rejects.toThrow("Couldn't mail 2 addresses");
  }

  test('an SMTP failure leaves every address for a retry', async () => {
    await sendThroughFailingServer();
    expect(await sendWriteUp()).toEqual({ sentCount: 2, remainingCount: 0 });
  });

  test('an SMTP failure does not use the daily quota', async () => {
    await sendThroughFailingServer();
    expect((await readFields(`mailingQuotas/${officer.id}`)).addressCount).toBe(0);
  });

  test('a crashed request leaves its addresses for a retry after the lease expires', async () => {
    await acquireMailingLease({ ...admin, caller: { userId: officer.id }, now: Date.now() - HOUR_MS }, run);
    expect(await sendWriteUp()).toEqual({ sentCount: 2, remainingCount: 0 });
  });

  test('a request stops at the daily quota', async () => {
    await saveQuota(MAX_ADDRESSES_PER_DAY - 1);
    expect(await sendWriteUp()).toEqual({ sentCount: 1, remainingCount: 1 });
  });

  test("the daily quota also covers the sender's other kennels", async () => {
    await saveQuota(MAX_ADDRESSES_PER_DAY - addresses.length);
    await sendWriteUp();
    ({ run } = await createManagedRun());
    await factory.createMembership(run.kennelId, officer.id, ['admin']);
    await createMailingList(run.kennelId, 1);
    await saveWriteUp('On on');

    await expect(sendWriteUp()).rejects.toThrow('1,000 addresses a day. Send the rest in 3 hours.');
  });

  test('the daily quota resets', async () => {
    await saveQuota(MAX_ADDRESSES_PER_DAY, Date.now() - 1);
    expect(await sendWriteUp()).toEqual({ sentCount: 2, remainingCount: 0 });
  });

  test('an unsubscribed address is skipped, even after the list is saved again', async () => {
    await fetch(await sendAndReadUnsubscribeUrl(), { method: 'POST', body: 'List-Unsubscribe=One-Click' });
    await saveSettings({ mailingList: addresses });
    run = await factory.createRun({ kennelId: run.kennelId });
    await saveWriteUp('Next week');

    expect(await sendWriteUp()).toEqual({ sentCount: 1, remainingCount: 0 });
  });

  test('opening the unsubscribe link changes nothing', async () => {
    expect((await fetch(await sendAndReadUnsubscribeUrl())).status).toBe(200);
    expect(await readUnsubscribed()).toEqual([]);
  });

  test('a truncated unsubscribe link is refused', async () => {
    const url = (await sendAndReadUnsubscribeUrl()).slice(0, -1);
    expect((await fetch(url, { method: 'POST' })).status).toBe(404);
  });
});
