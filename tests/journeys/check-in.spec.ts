import { factory } from '../support/backend';
import { expect, expectAccessible, setOffline, test } from '../support/devices';
import { clickButton, createManagedRun, createProduct, listRunDocuments } from '../support/officers';

async function openCheckIn(openDevice, user, run) {
  const page = await openDevice({ user, path: `/run/${run.id}/check-in` });
  await expect(page.getByText(user.hashName)).toBeVisible();
  return page;
}

async function checkInAndOpenPayments(page, { hashName }) {
  await clickButton(page, `Check in ${hashName}`);
  await clickButton(page, `Payments of ${hashName}`);
}

async function selectTestCard(page, name) {
  await page.getByTestId('dev-panel-button').click();
  await page.getByRole('tab', { name }).click();
  await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
  await clickButton(page, 'Close');
}

async function listValues(collection, run, field) {
  return (await listRunDocuments(collection, run.id)).map((document) => document[field]);
}

test('acceptance 5: three offline check-ins with cash show as pending, then sync', async ({ openDevice }) => {
  const { kennel, run, officer, member } = await createManagedRun();
  const members = [member, await factory.createMember(kennel.id), await factory.createMember(kennel.id)];
  const page = await openCheckIn(openDevice, officer, run);
  await page.context().setOffline(true);

  for (const attendee of members) {
    await checkInAndOpenPayments(page, attendee);
    await expect(page.getByRole('button', { name: 'Card', exact: true })).toBeDisabled();
    await clickButton(page, 'Cash');
  }
  await expect(page.getByTestId('sync-banner')).toContainText('3 pending');
  await page.context().setOffline(false);

  await expect(page.getByTestId('sync-banner')).toBeHidden();
  await expect(page.getByTestId('cash-total')).toHaveText('£15.00');
  expect(await listValues('attendance', run, 'syncState')).toEqual(['synced', 'synced', 'synced']);
  expect(await listValues('charges', run, 'amountMinor')).toEqual([500, 500, 500]);
});

test('acceptance 6: two offline officers check in one member, giving one synced record and one conflict', async ({
  openDevice,
}) => {
  const { kennel, run, officer, member } = await createManagedRun();
  const firstDevice = await openCheckIn(openDevice, officer, run);
  const secondDevice = await openCheckIn(openDevice, await factory.createMember(kennel.id, ['cashier']), run);
  await setOffline(firstDevice, true);
  await setOffline(secondDevice, true);
  await clickButton(firstDevice, `Check in ${member.hashName}`);
  await checkInAndOpenPayments(secondDevice, member);
  await clickButton(secondDevice, 'Cash');

  await setOffline(secondDevice, false);
  await expect(secondDevice.getByTestId('sync-banner')).toBeHidden();
  await setOffline(firstDevice, false);

  await expect(secondDevice.getByText('1 conflict')).toBeVisible();
  expect(await listRunDocuments('attendance', run.id)).toMatchObject([
    { syncState: 'synced', checkedBy: officer.id },
    { syncState: 'conflict' },
  ]);
  await clickButton(firstDevice, 'Review');
  await clickButton(firstDevice, 'Remove duplicate');
  await expect(secondDevice.getByText('1 conflict')).toBeHidden();
  await expect(secondDevice.getByTestId('cash-total')).toHaveText('£5.00');
});

test('acceptance 7: a declined card shows as failed, keeps the attendance and can be paid again', async ({
  openDevice,
}) => {
  const { run, officer, member } = await createManagedRun();
  const page = await openCheckIn(openDevice, officer, run);
  await selectTestCard(page, 'Declining');

  await checkInAndOpenPayments(page, member);
  await clickButton(page, 'Card');

  await expect(page.getByTestId('charge')).toContainText('Failed');
  expect(await listValues('attendance', run, 'syncState')).toEqual(['synced']);
  await clickButton(page, 'Close');
  await selectTestCard(page, 'Accepting');
  await clickButton(page, `Payments of ${member.hashName}`);
  await page.getByRole('button', { name: 'Card', exact: true }).dblclick();
  await expect(page.getByTestId('card-total')).toHaveText('£5.00');
  expect(await listValues('charges', run, 'status')).toEqual(['failed', 'paid']);
});

test('check-in starts offline with members and products after only the run was opened', async ({
  openDevice,
}) => {
  const { kennel, run, officer, member } = await createManagedRun();
  await createProduct(kennel.id);
  const page = await openDevice({ user: officer, path: `/run/${run.id}` });
  await expect(page.getByText('ready without signal')).toBeVisible();
  await setOffline(page, true);
  await page.reload();

  await page.getByText('Check-in', { exact: true }).click();
  await checkInAndOpenPayments(page, member);
  await page.getByRole('checkbox', { name: 'Shirt £12.00' }).click();
  await clickButton(page, 'Cash');
  await page.reload();

  await expect(page.getByTestId('cash-total')).toHaveText('£17.00');
  await expectAccessible(page);
});

test('a visitor is added by name, and undoing it voids their cash', async ({ openDevice }) => {
  const { run, officer } = await createManagedRun();
  const page = await openCheckIn(openDevice, officer, run);
  await page.getByLabel('Search by hash name').fill('Passing Through');
  await clickButton(page, 'Add as a visitor');
  await clickButton(page, 'Check in visitor');
  await clickButton(page, 'Payments of Passing Through');
  await clickButton(page, 'Cash');
  await expect.poll(() => listValues('attendance', run, 'visitorName')).toEqual(['Passing Through']);

  await clickButton(page, 'Payments of Passing Through');
  await clickButton(page, 'Undo check-in');
  await clickButton(page, 'Undo');

  await expect.poll(() => listValues('charges', run, 'status')).toEqual(['voided']);
  expect(await listRunDocuments('attendance', run.id)).toEqual([]);
});
