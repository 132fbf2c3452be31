import { readFile } from 'node:fs/promises';
import { createPath, createPosition, LOOP } from '../../domain/src/testing/positions';
import { readGpx } from '../../domain/src/trail/gpx-reader';
import { writeGpx } from '../../domain/src/trail/gpx-writer';
import { getTrailStatePath } from '../../domain/src/trail/reveal';
import { saveRecordedTrack } from '../../dev/seed/recorded-tracks';
import { buildMark, buildTrailLine } from '../../dev/seed/trail-builders';
import { CHALK_COLOR_VALUES } from '../../frontend/src/features/symbols/chalk-colors';
import { admin, factory } from '../support/backend';
import { expect, expectAccessible, setOffline, startWalking, test } from '../support/devices';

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

/** A run whose trail is `LOOP`, with an official check 60 m along it. */
async function createHiddenTrail(revealMode) {
  const { run, hare, hasher } = await createHaredRun();
  await Promise.all([
    admin.db.doc(getTrailStatePath(run.id)).set({ revealMode }),
    factory.saveDocument(`runs/${run.id}/trailLines`, buildTrailLine([LOOP], { userId: hare.id })),
    factory.saveDocument(
      `runs/${run.id}/marks`,
      buildMark({ ...createPosition(60), userId: hare.id, official: true }),
    ),
  ]);
  return { run, hasher };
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

test('a tracking hasher uncovers the trail as far as they have run', async ({ openDevice }) => {
  const { run, hasher } = await createHiddenTrail('progressive');
  // 40 s at 3 m/s along the first side of the loop.
  await saveRecordedTrack(admin.db, run.id, {
    userId: hasher.id,
    startAt: run.startAt - 40_000,
    endAt: run.startAt,
  });
  const position = createPosition(120);
  const page = await openDevice({ user: hasher, path: `/run/${run.id}/pack`, position });
  await expect(getButton(page, 'Drop mark')).toBeVisible();
  await expect(getDrawnLines(page)).toHaveCount(0);

  startWalking(page, position, { speedMps: 0.001 });
  await getButton(page, 'Start').click();

  await expect(getButton(page, 'Check, official')).toBeAttached({ timeout: 60_000 });
  await getButton(page, 'More').click();
  await expect(page.getByTestId('trail-line')).toContainText('120 m · Uncovered so far');
});

test('a lost hasher has the hidden trail until they are found', async ({ openDevice }) => {
  const { run, hasher } = await createHiddenTrail('afterRun');
  const page = await openDevice({ user: hasher, path: `/run/${run.id}/pack`, position: run.start });

  await getButton(page, "I'm Lost").click();
  await expect(getDrawnLines(page)).toHaveCount(0);
  await getButton(page, 'Send alert').click();
  await expect(getDrawnLines(page)).toHaveCount(1);
  await expect(getButton(page, 'Check, official')).toBeAttached();
  await expect(page.getByText("Hidden trail shown while you're lost")).toBeVisible();

  await getButton(page, "I'm found").click();
  await expect(getDrawnLines(page)).toHaveCount(0);
  await expect(getButton(page, 'Check, official')).toHaveCount(0);
});

test('a trail recorded offline survives a restart and is sent as a line', async ({ openDevice }) => {
  const { run, hare } = await createHaredRun();
  const page = await openDevice({ user: hare, path: `/run/${run.id}/trail`, position: run.start });
  await expect(page.getByText('No line yet')).toBeVisible();
  await setOffline(page, true);
  await getButton(page, 'Record').click();
  const stopWalking = startWalking(page, run.start, { speedMps: 4 });
  await expect(page.getByTestId('recorded-length')).toHaveText(/^[1-9]/, { timeout: 60_000 });
  stopWalking();

  await page.reload();
  await getButton(page, 'Finish').click();
  await getButton(page, 'Save line').click();
  await setOffline(page, false);

  const countLines = async () => (await admin.db.collection(`runs/${run.id}/trailLines`).get()).size;
  await expect.poll(countLines).toBe(1);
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
