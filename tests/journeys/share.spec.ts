import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { savePicture } from '../../dev/seed/pictures';
import { saveRecordedTrack } from '../../dev/seed/recorded-tracks';
import { buildMark } from '../../dev/seed/trail-builders';
import { HOUR_MS, MINUTE_MS } from '../../domain/src/constants';
import { getDestination } from '../../domain/src/geo/sphere';
import { admin, environment, factory } from '../support/backend';
import { expect, expectAccessible, test } from '../support/devices';
import { createLinkUrl, createStartedRun, createTrackedMember } from '../support/sharing';

const DESKTOP = { width: 1920, height: 1080 };

const getTrackLines = (page) => page.getByTestId('map').locator('.leaflet-overlay-pane path');

async function decodeQrCode(page) {
  const { data, width, height } = PNG.sync.read(await page.getByTestId('qr-code').screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height).data;
}

test('acceptance 9: a share link shows the map without sign-in, and is refused 13 h after the finish', async ({
  openDevice,
}) => {
  const run = await createStartedRun();
  const runner = await createTrackedMember(run, 'Mud Lark');
  const phone = await openDevice({
    user: runner,
    path: `/run/${run.id}`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await phone.getByRole('button', { name: /^Share link/ }).click();
  await phone.getByRole('button', { name: 'Copy link' }).click();
  await expect(phone.getByText('Link copied')).toBeVisible();
  const link = await phone.evaluate(() => navigator.clipboard.readText());

  const desktop = await openDevice({ path: link, viewport: DESKTOP });
  await expect(desktop.getByTestId('map').getByText('Mud Lark')).toBeVisible();
  await expect(desktop.getByText('60 s behind')).toBeVisible();
  await expectAccessible(desktop);

  const finishedAt = Date.now() - 13 * HOUR_MS;
  await admin.db.doc(`runs/${run.id}`).update({ startAt: finishedAt - HOUR_MS, finishedAt });
  await expect(desktop.getByText('This link has expired')).toBeVisible({ timeout: 40_000 });
  await expect(desktop.getByTestId('map')).toBeHidden();
});

test('a link that is early and a link that is unknown each say so', async ({ openDevice }) => {
  const run = await createStartedRun({ startAt: Date.now() + HOUR_MS });
  const page = await openDevice({ path: await createLinkUrl(run, 'follow') });
  await expect(page.getByText("This run hasn't started yet")).toBeVisible();

  await page.goto(`${environment.urls.hosting}/follow/made-up`);
  await expect(page.getByText("We don't know this link")).toBeVisible();
});

test("an admin's TV link shows the run, and its QR code opens the share page", async ({ openDevice }) => {
  const run = await createStartedRun();
  await createTrackedMember(run, 'Mud Lark');
  await createTrackedMember(run, 'Slow Coach', {
    getPosition: (seconds) => getDestination(run.start, 0, 2.5 * seconds),
  });
  await factory.saveDocument(`runs/${run.id}/marks`, buildMark());
  const phone = await openDevice({
    user: await factory.createMember(run.kennelId, ['admin']),
    path: `/run/${run.id}`,
  });
  await phone.getByRole('button', { name: /^TV link/ }).click();

  const tv = await openDevice({ path: await phone.getByTestId('link-url').textContent(), viewport: DESKTOP });
  await expect(tv.getByTestId('front-runner-name')).toHaveText('Mud Lark');
  await expect(tv.getByTestId('figure-tracking')).toHaveText('2Tracking');
  await expect(tv.getByTestId('figure-distance')).toHaveText('990m run');
  await expect(tv.getByTestId('figure-marks')).toHaveText('1Mark');

  const follower = await openDevice({ path: await decodeQrCode(tv) });
  await expect(follower.getByTestId('map').getByText('Mud Lark')).toBeVisible();
});

test('the TV keeps its map through a dropped connection, and then shows what it missed', async ({
  openDevice,
}) => {
  const run = await createStartedRun();
  const runner = await createTrackedMember(run, 'Mud Lark');
  const tv = await openDevice({ path: await createLinkUrl(run, 'tv'), viewport: DESKTOP });
  await expect(tv.getByTestId('front-runner-name')).toHaveText('Mud Lark');

  await tv.context().setOffline(true);
  await expect(tv.getByText('Connecting…')).toBeVisible();
  await expect(tv.getByTestId('map').getByText('Mud Lark')).toBeVisible();
  await savePicture(admin.db, run.id, { userId: runner.id, caption: 'Sent during the outage' });
  await tv.context().setOffline(false);

  await expect(tv.getByTestId('photo-feed')).toHaveText('Sent during the outage');
});

test('the TV keeps showing the tracks once everyone is in', async ({ openDevice }) => {
  const run = await createStartedRun({ startAt: Date.now() - 2 * HOUR_MS });
  const endAt = run.startAt + 3 * MINUTE_MS;
  await saveRecordedTrack(admin.db, run.id, {
    userId: 'earlyBird',
    startAt: run.startAt,
    endAt,
    hasStopped: true,
  });
  const tv = await openDevice({ path: await createLinkUrl(run, 'tv'), viewport: DESKTOP });

  await expect(tv.getByText('Everyone is in')).toBeVisible();
  await expect(getTrackLines(tv)).not.toHaveCount(0);
});

test('the in-app TV view does not show a hidden trail, even for its hare', async ({ openDevice }) => {
  const kennel = await factory.createKennel();
  const hare = await factory.createMember(kennel.id, ['admin']);
  const run = await createStartedRun({ kennelId: kennel.id, hareIds: [hare.id] });
  await admin.db.doc(`runs/${run.id}/trailState/current`).set({ revealMode: 'afterRun' });
  const packMark = await factory.saveDocument(`runs/${run.id}/marks`, buildMark());
  await factory.saveDocument(
    `runs/${run.id}/marks`,
    buildMark({ official: true, ...getDestination(run.start, 90, 150) }),
  );
  const phone = await openDevice({
    user: hare,
    path: `/run/${run.id}`,
    viewport: { width: 844, height: 390 },
  });
  await phone.getByRole('button', { name: /^TV link/ }).click();
  await phone.getByRole('button', { name: 'Show on this device' }).click();

  await expect(phone.getByTestId(`mark-${packMark.id}`)).toBeVisible();
  await expect(phone.getByTestId('figure-marks')).toHaveText('1Mark');
});
