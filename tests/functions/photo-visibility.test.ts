import { beforeEach, expect, test } from 'vitest';
import { admin, factory } from '../support/backend';

let runReference;

const readLatitude = async () => (await runReference.collection('photos').doc('photo').get()).get('lat');

beforeEach(async () => {
  const run = await factory.createRun({ kennelId: (await factory.createKennel()).id, hareIds: ['hare'] });
  runReference = admin.db.doc(`runs/${run.id}`);
  await factory.saveDocument(`runs/${run.id}/media`, { id: 'photo', userId: 'hare' });
  await factory.saveDocument(`runs/${run.id}/photos`, { id: 'photo', userId: 'hare', lat: 57, lng: 11 });
  await runReference.update({ concealedHareIds: ['hare'] });
});

test("hiding the trail takes the position off the hare's earlier photo", async () => {
  await expect.poll(readLatitude).toBeNull();
});

test('showing the trail again restores the position', async () => {
  await expect.poll(readLatitude).toBeNull();
  await runReference.update({ concealedHareIds: [] });
  await expect.poll(readLatitude).toBe(57);
});
