import sharp from 'sharp';
import { savePicture } from '../../dev/seed/pictures';
import { getDestination, getDistanceM } from '../../domain/src/geo/sphere';
import { getMediaPath } from '../../domain/src/photos/media-path';
import { admin, environment, factory } from '../support/backend';
import { expect, expectAccessible, getPinPosition, setOffline, test } from '../support/devices';
import { createJpeg, RIO_GPS_TAGS, RIO_POSITION } from '../support/images';
import { createLinkUrl, createStartedRun } from '../support/sharing';

let run, member;

test.beforeEach(async () => {
  run = await createStartedRun();
  member = await factory.createMember(run.kennelId);
});

async function chooseFile(page, buttonName, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function listDocuments(collection) {
  const { docs } = await admin.db.collection(`runs/${run.id}/${collection}`).get();
  return docs.map((document) => document.data());
}

async function waitForPhoto() {
  await expect.poll(() => listDocuments('photos'), { timeout: 60_000 }).toHaveLength(1);
  const [photo] = await listDocuments('photos');
  const response = await fetch(environment.urls.hosting + getMediaPath(photo.key, 'full'));
  return { photo, image: await sharp(await response.arrayBuffer()).metadata() };
}

test('a library photo is cropped, captioned and keeps the position in its metadata', async ({
  openDevice,
}) => {
  const page = await openDevice({ user: member, path: `/run/${run.id}/gallery` });
  await chooseFile(page, 'Add a photo', await createJpeg({ gpsTags: RIO_GPS_TAGS }));
  await page.getByRole('tab', { name: 'Square' }).click();
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await page.getByLabel('Caption').fill('Shiggy ahead');
  await page.getByRole('button', { name: 'Post photo' }).click();

  const { photo, image } = await waitForPhoto();
  expect(photo).toMatchObject({ ...RIO_POSITION, caption: 'Shiggy ahead' });
  expect(image).toMatchObject({ width: 240, height: 240 });
  await expect(page.getByRole('button', { name: 'Photo: Shiggy ahead', exact: true })).toBeVisible();
  await expectAccessible(page);
});

test("a camera photo appears on the pack map at the phone's position", async ({ openDevice }) => {
  const position = getDestination(run.start, 0, 100);
  const page = await openDevice({ user: member, path: `/run/${run.id}/pack`, position });
  await chooseFile(page, 'Take a photo', await createJpeg());
  await expect(page.getByRole('switch', { name: 'Show on the map' })).toBeChecked();
  await page.getByRole('button', { name: 'Post photo' }).click();

  const pin = page.getByTestId('map').getByRole('button', { name: 'Photo', exact: true });
  expect(getDistanceM(position, await getPinPosition(pin))).toBeLessThan(1);
});

test('a photo posted offline survives a restart and then uploads upright', async ({ openDevice }) => {
  const page = await openDevice({ user: member, path: `/run/${run.id}/gallery` });
  await expect(page.getByText('No photos yet')).toBeVisible();
  await setOffline(page, true);
  await chooseFile(page, 'Add a photo', await createJpeg({ width: 400, height: 300, orientation: 6 }));
  await page.getByRole('button', { name: 'Post photo' }).click();
  await expect(page.getByText('1 photo waiting to upload')).toBeVisible();

  await page.reload();
  await expect(page.getByText('1 photo waiting to upload')).toBeVisible();
  await setOffline(page, false);

  expect((await waitForPhoto()).image).toMatchObject({ width: 300, height: 400 });
  await expect(page.getByText('1 photo waiting to upload')).toBeHidden();
});

test('a queued photo is deleted without a connection', async ({ openDevice }) => {
  const page = await openDevice({ user: member, path: `/run/${run.id}/gallery` });
  await expect(page.getByText('No photos yet')).toBeVisible();
  await setOffline(page, true);
  await chooseFile(page, 'Add a photo', await createJpeg());
  await page.getByRole('button', { name: 'Post photo' }).click();
  await page.getByRole('button', { name: 'Photo, waiting to upload' }).click();
  await page.getByRole('button', { name: 'Delete photo' }).click();
  await page.getByTestId('confirmation').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No photos yet')).toBeVisible();
});

test("a hare's photo leaves the pack map and the TV's when the trail is hidden", async ({ openDevice }) => {
  await savePicture(admin.db, run.id, { id: 'scouting', userId: 'hare' });
  const phone = await openDevice({ user: member, path: `/run/${run.id}/pack` });
  const tv = await openDevice({
    path: await createLinkUrl(run, 'tv'),
    viewport: { width: 1280, height: 720 },
  });
  for (const page of [phone, tv]) await expect(page.getByTestId('photo-scouting')).toBeVisible();

  await admin.db.doc(`runs/${run.id}`).update({ hareIds: ['hare'], concealedHareIds: ['hare'] });
  for (const page of [phone, tv]) await expect(page.getByTestId('photo-scouting')).toBeHidden();
});

test('a file that is not a picture is refused', async ({ openDevice }) => {
  const page = await openDevice({ user: member, path: `/run/${run.id}/gallery` });
  await chooseFile(page, 'Add a photo', Buffer.from('Minutes of the annual general meeting'));
  await expect(page.getByText("That file isn't a picture")).toBeVisible();
});

test('an owner deletes a photo with its bytes', async ({ openDevice }) => {
  await savePicture(admin.db, run.id, { userId: member.id });
  const page = await openDevice({ user: member, path: `/run/${run.id}/gallery` });
  await page.getByRole('button', { name: 'Photo', exact: true }).click();
  await page.getByRole('button', { name: 'Delete photo' }).click();
  await page.getByTestId('confirmation').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No photos yet')).toBeVisible();
  expect(await listDocuments('media')).toEqual([]);
});
