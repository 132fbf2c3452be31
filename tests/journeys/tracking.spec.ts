import { getDistanceM } from '../../domain/src/geo/sphere';
import { factory } from '../support/backend';
import { expect, getPinPosition, startWalking, test } from '../support/devices';

test("acceptance 3: a walking device's dot moves on the other device within 10 s", async ({ openDevice }) => {
  const kennel = await factory.createKennel();
  const run = await factory.createRun({ kennelId: kennel.id, startAt: Date.now() });
  const [walker, viewer] = await Promise.all([factory.createUser(), factory.createUser()]);
  const path = `/run/${run.id}/pack`;
  const walkerDevice = await openDevice({ user: walker, path, position: run.start });
  const viewerDevice = await openDevice({ user: viewer, path, position: run.start });
  startWalking(walkerDevice, run.start);
  startWalking(viewerDevice, run.start, { speedMps: 0.01 });
  await walkerDevice.getByRole('button', { name: 'Start', exact: true }).click();
  await viewerDevice.getByRole('button', { name: 'Start', exact: true }).click();

  const dot = viewerDevice.getByTestId(`runner-${walker.id}`);
  await expect(dot).toBeAttached({ timeout: 60_000 });
  const firstPosition = await getPinPosition(dot);

  await expect
    .poll(async () => getDistanceM(firstPosition, await getPinPosition(dot)), { timeout: 10_000 })
    .toBeGreaterThan(5);
});
