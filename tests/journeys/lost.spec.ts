import { getDestination, getDistanceM } from '../../domain/src/geo/sphere';
import { admin, factory, listNotifications } from '../support/backend';
import { expect, getPinPosition, setOffline, test } from '../support/devices';

async function createLiveRun() {
  const kennel = await factory.createKennel();
  const [hare, hasher] = await Promise.all([
    factory.createMember(kennel.id),
    factory.createMember(kennel.id, ['member'], { hashName: 'Astray Fay' }),
  ]);
  const run = await factory.createRun({ kennelId: kennel.id, startAt: Date.now(), hareIds: [hare.id] });
  return { run, hare, hasher, path: `/run/${run.id}/pack`, lostPosition: getDestination(run.start, 90, 800) };
}

async function sendAlert(device) {
  await device.getByRole('button', { name: "I'm Lost" }).click();
  await device.getByRole('button', { name: 'Send alert' }).click();
}

test('acceptance 10: the hare is notified of "I\'m Lost", sees the pin, and resolves it everywhere', async ({
  openDevice,
}) => {
  const { hare, hasher, path, lostPosition } = await createLiveRun();
  const hareDevice = await openDevice({ user: hare });
  const hasherDevice = await openDevice({ user: hasher, path, position: lostPosition });

  await sendAlert(hasherDevice);
  await expect(hasherDevice.getByTestId('own-lost-alert')).toContainText('Alert sent');
  await expect(hasherDevice.getByTestId(`lost-${hasher.id}`)).toBeVisible();
  await expect(hareDevice.getByTestId('lost-banner')).toContainText('Astray Fay is lost');
  await expect(hareDevice.getByTestId('push-notification')).toContainText('Astray Fay is lost', {
    timeout: 60_000,
  });

  await hareDevice.getByTestId('push-notification').click();
  const pin = hareDevice.getByTestId(`lost-${hasher.id}`);
  await expect(pin).toBeInViewport();
  expect(getDistanceM(await getPinPosition(pin), lostPosition)).toBeLessThan(1);

  await hareDevice.getByRole('button', { name: 'Mark as found' }).click();
  await hareDevice.getByRole('button', { name: 'Resolve alert' }).click();
  await expect(pin).toBeHidden({ timeout: 60_000 });
  await expect(hasherDevice.getByTestId(`lost-${hasher.id}`)).toBeHidden();
  await expect(hasherDevice.getByTestId('own-lost-alert')).toContainText('Alert resolved');
});

test('an alert made offline survives a restart, the compass works meanwhile, and it arrives once', async ({
  openDevice,
}) => {
  const { run, hare, hasher, path, lostPosition } = await createLiveRun();
  const device = await openDevice({ user: hasher, path, position: lostPosition });
  await expect(device.getByTestId('start-pin')).toBeVisible();
  await setOffline(device, true);
  await sendAlert(device);

  await device.goto(`/run/${run.id}/compass`);
  await expect(device.getByTestId('own-lost-alert')).toContainText('Alert not sent yet');
  await expect(device.getByTestId('compass-distance')).toHaveText('800 m');
  await expect(device.getByTestId('compass-instruction')).toContainText('Head west');

  await setOffline(device, false);
  await expect(device.getByTestId('own-lost-alert')).toContainText('Alert sent');
  await expect.poll(() => listNotifications(hare.id), { timeout: 60_000 }).toHaveLength(1);
  expect((await admin.db.collection(`runs/${run.id}/lostAlerts`).get()).size).toBe(1);
});
