import { readFile } from 'node:fs/promises';
import { createPath, createPosition } from '../../domain/src/testing/positions';
import { readGpx } from '../../domain/src/trail/gpx-reader';
import { writeGpx } from '../../domain/src/trail/gpx-writer';
import { CHALK_COLOR_VALUES } from '../../frontend/src/features/symbols/chalk-colors';
import { factory } from '../support/backend';
import { expect, expectAccessible, setOffline, test } from '../support/devices';

const GPX = writeGpx(
  'Recce',
  [{ name: 'Long way', segments: [createPath([0, 0], [0, 600], [600, 600])] }],
  [{ ...createPosition(0, 80), name: 'Beer at the bridge', description: '' }],
);

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getDrawnLines = (page) =>
  page.locator(`.leaflet-overlay-pane path[stroke="${CHALK_COLOR_VALUES.pink}"]`);

async function createHaredRun() {
  const kennel = await factory.createKennel();
  const [hare, hasher] = await Promise.all([factory.createUser(), factory.createMember(kennel.id)]);
  const run = await factory.createRun({ kennelId: kennel.id, startAt: Date.now(), hareIds: [hare.id] });
  return { run, hare, hasher };
}

async function importFile(page, text) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import GPX').click();
  await (
    await chooser
  ).setFiles({ name: 'trail.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(text) });
}

async function changeRevealMode(page, modeName, buttonName) {
  await page.getByRole('button', { name: '· Change' }).click();
  await page.getByRole('radio', { name: modeName }).click();
  await getButton(page, buttonName).click();
}

test('acceptance 4: only a hare can draw the official trail, and every device shows the line', async ({
  openDevice,
}) => {
  const { run, hare, hasher } = await createHaredRun();
  const hasherDevice = await openDevice({ user: hasher, path: `/run/${run.id}`, position: run.start });
  await expect(getButton(hasherDevice, 'PackTrack')).toBeVisible();
  await expect(hasherDevice.getByText('Lay the trail')).toHaveCount(0);
  await getButton(hasherDevice, 'PackTrack').click();
  await getButton(hasherDevice, 'More').click();
  await expect(hasherDevice.getByText('Show on the map')).toBeVisible();
  await expect(hasherDevice.getByText('Lay the trail')).toHaveCount(0);

  const hareDevice = await openDevice({ user: hare, path: `/run/${run.id}`, position: run.start });
  await hareDevice.getByText('Lay the trail').click();
  await getButton(hareDevice, 'Draw').click();
  await hareDevice.mouse.click(320, 250);
  await hareDevice.mouse.click(80, 200);
  await expectAccessible(hareDevice);
  await getButton(hareDevice, 'Save line').click();

  await expect(getDrawnLines(hareDevice)).toBeVisible();
  await expect(getDrawnLines(hasherDevice)).toBeVisible();
});

test('a trail imported and hidden offline reaches the pack only when the hare reveals it', async ({
  openDevice,
}) => {
  const { run, hare, hasher } = await createHaredRun();
  const hasherDevice = await openDevice({ user: hasher, path: `/run/${run.id}/pack`, position: run.start });
  const hareDevice = await openDevice({ user: hare, path: `/run/${run.id}/trail`, position: run.start });
  await expect(hareDevice.getByText('No line yet')).toBeVisible();

  await setOffline(hareDevice, true);
  await importFile(hareDevice, GPX);
  await getButton(hareDevice, 'Add line and 1 mark').click();
  await changeRevealMode(hareDevice, 'Hidden until after the run', 'Save');
  await expect(hareDevice.getByText('3 changes not sent yet')).toBeVisible();
  await setOffline(hareDevice, false);
  await expect(hareDevice.getByText('not sent yet')).toBeHidden({ timeout: 60_000 });

  await getButton(hasherDevice, 'More').click();
  await expect(hasherDevice.getByText('Hidden until after the run')).toBeVisible();
  await getButton(hasherDevice, 'Close').click();
  await expect(getDrawnLines(hasherDevice)).toHaveCount(0);
  expect(await hasherDevice.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /Long way|Beer at the bridge/,
  );

  await changeRevealMode(hareDevice, 'Shown to the pack now', 'Reveal it all');
  await expect(getDrawnLines(hasherDevice)).toHaveCount(1);
  await expect(getButton(hasherDevice, 'Drink stop, official')).toBeAttached();
});

test('a broken GPX file leaves the trail as it was', async ({ openDevice }) => {
  const { run, hare } = await createHaredRun();
  const page = await openDevice({ user: hare, path: `/run/${run.id}`, position: run.start });
  await page.getByText('Lay the trail').click();
  await importFile(page, GPX);
  await getButton(page, 'Add line and 1 mark').click();

  await importFile(page, GPX.slice(0, -40));
  await expect(page.getByText('This GPX file is cut short')).toBeVisible();

  await getButton(page, 'Back').click();
  const download = page.waitForEvent('download');
  await page.getByText('Export the trail').click();
  expect(readGpx(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    segments: readGpx(GPX).segments,
    waypoints: [{ name: 'Drink stop', description: 'Beer at the bridge' }],
  });
});
