import { emailHistoryEndpoint } from '@packhorn/domain/history/history-export';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { emailHistory } from '../../backend/src/history/email-history';
import { admin, factory, listMail } from '../support/backend';
import { callAs } from '../support/functions';
import { createAttendedRun, listRowValues, readAttachedWorkbook } from '../support/history';

let user;

const requestExport = () => callAs(user, emailHistoryEndpoint, null);

async function exportRows(sheetName) {
  await requestExport();
  await expect.poll(() => listMail(user.email)).toHaveLength(1);
  const [message] = await listMail(user.email);
  return listRowValues(await readAttachedWorkbook(message), sheetName);
}

/** Returns the URL of an SMTP server that refuses every connection. */
async function startRefusingSmtpServer() {
  const server = createServer((socket) => socket.end('554 No service\r\n')).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return `smtp://127.0.0.1:${server.address().port}`;
}

beforeEach(async () => {
  user = await factory.createUser();
});

test('an Auckland run at 2027-01-08T20:00Z is exported as 9 January, 09:00, with its zone', async () => {
  await createAttendedRun(user, {
    kennelId: 'missing',
    startAt: Date.parse('2027-01-08T20:00Z'),
    tz: 'Pacific/Auckland',
  });
  const [[date, time, timeZone]] = await exportRows('Runs');
  // A spreadsheet time is a date on day zero, 1899-12-30.
  expect([date, time, timeZone]).toEqual([
    new Date('2027-01-09T00:00Z'),
    new Date('1899-12-30T09:00Z'),
    'Pacific/Auckland',
  ]);
});

test('a kennel name with a comma, quotes and accents is one intact text cell', async () => {
  const kennel = await factory.createKennel({ name: 'Zürich, "Föhn" H3' });
  await createAttendedRun(user, { kennelId: kennel.id });
  expect(await exportRows('Kennels')).toEqual([['Zürich, "Föhn" H3', 1, 0]]);
});

test('a run titled =1+1 is a text cell', async () => {
  await createAttendedRun(user, { kennelId: 'missing', title: '=1+1' });
  const [values] = await exportRows('Runs');
  expect(values).toContain('=1+1');
});

test('prior runs have a sheet of their own', async () => {
  const kennel = await factory.createKennel();
  await admin.db
    .doc(`priorRuns/${kennel.id}_${user.id}`)
    .set({ kennelId: kennel.id, userId: user.id, runCount: 88 });
  expect(await exportRows('Before Packhorn')).toEqual([[kennel.name, 88]]);
});

test('parallel requests send one email', async () => {
  const results = await Promise.allSettled([requestExport(), requestExport(), requestExport()]);
  expect(results.filter(({ reason }) => reason?.code === 'functions/resource-exhausted')).toHaveLength(2);
  await expect.poll(() => listMail(user.email)).toHaveLength(1);
});

test('a failed send does not use up the hour', async () => {
  const context = {
    db: admin.db,
    now: Date.now(),
    caller: { userId: user.id, email: user.email, isEmailVerified: true },
    settings: { smtpUrl: await startRefusingSmtpServer(), mailFrom: 'mail@packhorn.test' },
  };
  await expect(emailHistory(context)).rejects.toThrow("couldn't be sent");
  await expect(requestExport()).resolves.toBeNull();
});

test('an unverified address is refused', async () => {
  await admin.auth.updateUser(user.id, { emailVerified: false });
  await expect(requestExport()).rejects.toThrow('Verify your email');
});

test('a signed-out visitor is refused', () =>
  expect(callAs(null, emailHistoryEndpoint, null)).rejects.toThrow('Sign in'));
