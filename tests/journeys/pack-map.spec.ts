import { addTrackers } from '../../dev/seed/trackers';
import { admin, factory } from '../support/backend';
import { expect, expectAccessible, test } from '../support/devices';
import { getPositionFromStart } from '../support/pack-builders';
import { buildChunk } from '../support/tracks';

const MINUTE_MS = 60_000;

test('a hare who opens the map late finds a stale runner, is guided to them, and ends the run', async ({
  openDevice,
}) => {
  const kennel = await factory.createKennel();
  const [hare, straggler] = await Promise.all([
    factory.createUser(),
    factory.createUser({ hashName: 'Tail End' }),
  ]);
  const run = await factory.createRun({
    kennelId: kennel.id,
    startAt: Date.now() - 60 * MINUTE_MS,
    hareIds: [hare.id],
  });
  await addTrackers(admin.db, run.id, [straggler]);
  const chunk = buildChunk(straggler.id, {
    startAt: Date.now() - 20 * MINUTE_MS,
    pointCount: 11,
    origin: getPositionFromStart(90, 450),
  });
  await factory.saveDocument(`runs/${run.id}/trackPoints`, chunk);

  const device = await openDevice({ user: hare, path: `/run/${run.id}/pack`, position: run.start });
  const pressButton = (name) => device.getByRole('button', { name, exact: true }).click();
  await expect(device.getByTestId(`runner-${straggler.id}`)).toHaveText(/Tail End · \d+ min/);

  await pressButton('1 still out');
  await device.getByRole('button', { name: /600 m E of the start/ }).click();
  await expect(device.getByTestId('runner-sheet')).toContainText('E 90°');
  await expectAccessible(device);

  await pressButton('Guide me');
  await expect(device.getByTestId('compass-distance')).toHaveText('600 m');
  await pressButton('Back');

  await pressButton('1 still out');
  await pressButton('End the run');
  await expect(device.getByTestId('confirmation')).toContainText('1 hasher is still out');
  await pressButton('End run');
  await expect(device.getByRole('button', { name: 'End the run' })).toBeHidden({ timeout: 60_000 });
});
