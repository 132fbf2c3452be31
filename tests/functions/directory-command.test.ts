import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { importListings } from '../../backend/commands/directory/import-listings';
import { removeListing } from '../../backend/commands/directory/remove-listing';
import { approveClaim, listClaims, rejectClaim } from '../../backend/commands/directory/review-claims';
import {
  dismissReport,
  listReports,
  removeReportedContent,
} from '../../backend/commands/directory/review-reports';
import { environment } from '../support/backend';
import { readIndexShards } from '../support/directory';
import { createIsolatedProject } from '../support/isolated-project';

const OSLO = { city: 'Oslo', region: '', country: 'NO', lat: 59.91, lng: 10.75 };
const schedule = { weekdays: [1], time: '18:00', frequency: 'weekly' };
const listing = { ...OSLO, name: 'Troll H3', shortName: 'TH3', schedule, foundedYear: 1999, website: '' };

let projectId, db, factory;

beforeEach(() => {
  ({ projectId, db, factory } = createIsolatedProject());
});

const listDocuments = async (collection) => (await db.collection(collection).get()).docs;
const readField = async (documentPath, field) => (await db.doc(documentPath).get()).get(field);
const createReport = (id, target) =>
  factory.saveDocument('reports', { id, target, reason: 'Rude', userId: 'reporter', at: 0 });

async function importKennel() {
  await importListings(db, [listing]);
  return (await listDocuments('kennels'))[0].ref;
}

async function createClaim(kennelId) {
  const { id: userId, email } = await factory.createUser();
  const fields = { kennelId, userId, email, isEmailVerified: true, message: 'I am the GM.', at: 0 };
  return factory.saveDocument('kennelClaims', { id: `${kennelId}_${userId}`, ...fields });
}

test('the command imports the valid rows, names the others and exits with 1', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'packhorn-import-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const file = path.join(directory, 'kennels.csv');
  writeFileSync(file, 'name,city,country\nTroll H3,Oslo,Norway\nYeti H3,,Nepal\n');
  const target = ['--project', projectId, '--emulator', `${environment.host}:${environment.ports.firestore}`];

  const command = promisify(execFile)('npm', ['run', '-s', 'directory', '--', 'import', file, ...target]);

  await expect(command).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Row 3 (Yeti H3)'),
  });
  expect(await readIndexShards(db)).toMatchObject([[{ name: 'Troll H3', tz: 'Europe/Oslo' }]]);
});

test('importing twice writes nothing the second time', async () => {
  const listUpdateTimes = async () =>
    [...(await listDocuments('kennels')), ...(await listDocuments('directory'))].map(
      ({ updateTime }) => updateTime,
    );
  await importKennel();
  const updateTimes = await listUpdateTimes();
  await importKennel();
  expect(await listUpdateTimes()).toEqual(updateTimes);
});

test('an import updates an unclaimed listing, and an empty cell erases nothing', async () => {
  const kennel = await importKennel();
  await importListings(db, [{ ...listing, shortName: '', foundedYear: 2001 }]);
  expect((await kennel.get()).data()).toMatchObject({
    shortName: 'TH3',
    foundedYear: 2001,
    isClaimed: false,
  });
});

test("a row without coordinates keeps the listing's own", async () => {
  const kennel = await importKennel();
  await importListings(db, [{ ...listing, lat: 59.9, lng: 10.7, isCityCenter: true }]);
  expect((await kennel.get()).data()).toMatchObject({ lat: OSLO.lat, lng: OSLO.lng });
});

test('an import leaves a kennel that was listed in the app as it is', async () => {
  const { id, ...fields } = await factory.createKennel({ ...OSLO, name: 'Troll Hash House Harriers' });
  await importListings(db, [listing]);
  expect((await listDocuments('kennels')).map((kennel) => kennel.data())).toEqual([fields]);
});

test('an import recognises a kennel that was claimed and renamed', async () => {
  await (await importKennel()).update({ isClaimed: true, name: 'Renamed H3' });
  expect(await importListings(db, [listing])).toMatchObject({ created: 0, updated: 0, claimed: 1 });
});

test('a removed listing leaves the index and is not imported again', async () => {
  await removeListing(db, (await importKennel()).id, { isForced: false });
  await importListings(db, [listing]);
  expect(await readIndexShards(db)).toEqual([]);
});

test('a claimed kennel is not removed without force', async () => {
  const { id } = await factory.createKennel();
  await expect(removeListing(db, id, { isForced: false })).rejects.toThrow('--force');
});

test('removing a kennel cancels its planned runs and keeps its past ones', async () => {
  const { id: kennelId } = await factory.createKennel();
  await factory.createRun({ id: 'past', kennelId, startAt: 0 });
  await factory.createRun({ id: 'planned', kennelId });
  await removeListing(db, kennelId, { isForced: true });
  expect((await listDocuments('runs')).map((run) => run.get('cancelledAt'))).toEqual([
    null,
    expect.any(Number),
  ]);
});

test('claims are listed with their kennel and claimant', async () => {
  const { id, email } = await createClaim((await importKennel()).id);
  expect(await listClaims(db)).toMatchObject([{ id, kennel: { name: 'Troll H3' }, claimant: { email } }]);
});

test('approving a claim makes an admin and closes rival claims', async () => {
  const kennel = await importKennel();
  const [claim] = await Promise.all([createClaim(kennel.id), createClaim(kennel.id)]);
  await approveClaim(db, claim.id);
  expect(await readField(`memberships/${claim.id}`, 'roles')).toContain('admin');
  expect([await readField(kennel.path, 'isClaimed'), await listClaims(db)]).toEqual([true, []]);
});

test('a claim on a kennel that has an admin by now is not approved', async () => {
  const claim = await createClaim((await factory.createKennel()).id);
  await expect(approveClaim(db, claim.id)).rejects.toThrow('already claimed');
});

test('a rejected claim grants nothing', async () => {
  await rejectClaim(db, (await createClaim((await importKennel()).id)).id);
  expect([await listClaims(db), await listDocuments('memberships')]).toEqual([[], []]);
});

test('reports are listed with the reported content', async () => {
  await db.doc('chats/chat/messages/message').set({ body: 'Off off', userId: 'author' });
  await createReport('report', { kind: 'message', chatId: 'chat', messageId: 'message' });
  expect(await listReports(db)).toMatchObject([
    { reason: 'Rude', content: { body: 'Off off', userId: 'author' } },
  ]);
});

test('dismissing a report keeps the content', async () => {
  await createReport('report', { kind: 'listing', kennelId: (await importKennel()).id });
  await dismissReport(db, 'report');
  expect([await listReports(db), (await listDocuments('kennels')).length]).toEqual([[], 1]);
});

test('taking down a photo deletes it, its bytes and all its reports', async () => {
  const collections = ['runs/run/photos', 'runs/run/media'];
  await Promise.all(
    collections.map((collection) => factory.saveDocument(collection, { id: 'photo', userId: 'author' })),
  );
  await Promise.all(
    ['first', 'second'].map((id) => createReport(id, { kind: 'photo', runId: 'run', photoId: 'photo' })),
  );
  await removeReportedContent(db, 'first');
  expect((await Promise.all([...collections, 'reports'].map(listDocuments))).flat()).toEqual([]);
});
