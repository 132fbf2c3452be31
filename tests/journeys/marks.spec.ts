import { getDestination, getDistanceM } from '../../domain/src/geo/sphere';
import { buildMark } from '../../dev/seed/trail-builders';
import { factory } from '../support/backend';
import { expect, expectAccessible, getPinPosition, setOffline, startWalking, test } from '../support/devices';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function drawZigzag(page) {
  const { x, y } = await page.getByTestId('drawing-pad').boundingBox();
  await page.mouse.move(x + 40, y + 50);
  await page.mouse.down();
  await page.mouse.move(x + 180, y + 50, { steps: 5 });
  await page.mouse.move(x + 40, y + 170, { steps: 5 });
  await page.mouse.move(x + 180, y + 170, { steps: 5 });
  await page.mouse.up();
}

test('a symbol that an admin draws is dropped offline and reaches another device', async ({ openDevice }) => {
  const kennel = await factory.createKennel();
  const [run, admin, hasher] = await Promise.all([
    factory.createRun({ kennelId: kennel.id, startAt: Date.now() }),
    factory.createMember(kennel.id, ['admin']),
    factory.createMember(kennel.id),
  ]);

  const adminDevice = await openDevice({
    user: admin,
    path: `/kennel/${kennel.id}/symbols`,
    position: run.start,
  });
  await getButton(adminDevice, 'Add a symbol').click();
  await drawZigzag(adminDevice);
  await adminDevice.getByLabel('Name', { exact: true }).fill('Zigzag');
  await expectAccessible(adminDevice);
  await getButton(adminDevice, 'Save symbol').click();
  const savedRow = adminDevice.getByTestId('symbol-row').filter({ hasText: 'Zigzag' });
  await expect(savedRow).toBeVisible({ timeout: 60_000 });
  const drawnPath = await savedRow.getByTestId('chalk-path').getAttribute('d');
  await adminDevice.goto(`/run/${run.id}/pack`);

  const position = getDestination(run.start, 90, 80);
  const hasherDevice = await openDevice({ user: hasher, path: `/run/${run.id}/pack`, position });
  startWalking(hasherDevice, position, { speedMps: 0.001 });
  await getButton(hasherDevice, 'Chalk talk').click();
  await expect(hasherDevice.getByText('Zigzag')).toBeVisible();
  await getButton(hasherDevice, 'Close').click();
  await setOffline(hasherDevice, true);
  await getButton(hasherDevice, 'Drop mark').click();
  await getButton(hasherDevice, 'Zigzag').click();
  await hasherDevice.reload();
  await expect(getButton(hasherDevice, 'Zigzag')).toBeAttached();
  await expect(getButton(adminDevice, 'Zigzag')).toHaveCount(0);

  await setOffline(hasherDevice, false);
  const pin = getButton(adminDevice, 'Zigzag');
  await expect(pin.getByTestId('chalk-path')).toHaveAttribute('d', drawnPath);
  expect(getDistanceM(await getPinPosition(pin), position)).toBeLessThan(1);
});

test('a call at a check shows those behind which way the trail went', async ({ openDevice }) => {
  const kennel = await factory.createKennel();
  const [run, caller, follower] = await Promise.all([
    factory.createRun({ kennelId: kennel.id, startAt: Date.now() }),
    factory.createMember(kennel.id),
    factory.createMember(kennel.id),
  ]);
  const check = await factory.saveDocument(
    `runs/${run.id}/marks`,
    buildMark({ ...getDestination(run.start, 0, 90), userId: follower.id }),
  );
  const path = `/run/${run.id}/pack`;
  const position = getDestination(check, 90, 100);
  const followerDevice = await openDevice({ user: follower, path, position: run.start });
  const callerDevice = await openDevice({ user: caller, path, position });
  startWalking(callerDevice, position, { speedMps: 0.001 });

  await callerDevice.getByTestId(`mark-${check.id}`).click();
  await getButton(callerDevice, 'Call on on').click();
  await getButton(callerDevice, 'My way: east').click();

  await expect(getButton(followerDevice, 'Check, on on to the east')).toBeAttached();
});
