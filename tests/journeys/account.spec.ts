import { admin, factory } from '../support/backend';
import { expect, expectAccessible, test } from '../support/devices';

const listStorageKeys = (page, userId) =>
  page.evaluate((id) => Object.keys(localStorage).filter((key) => key.includes(id)), userId);

test('a user changes their hash name and units', async ({ openDevice }) => {
  const user = await factory.createUser();
  const page = await openDevice({ user, path: '/profile' });
  await page.getByRole('tab', { name: 'Miles' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByLabel('Hash name').fill('Bog Trotter');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByTestId('profile-card').getByText('Bog Trotter')).toBeVisible();
  expect((await admin.db.doc(`userSettings/${user.id}`).get()).get('distanceUnit')).toBe('mi');
});

test("a sole admin's deletion leaves the kennel unclaimed and clears both of their phones", async ({
  openDevice,
}) => {
  const kennel = await factory.createKennel();
  const user = await factory.createMember(kennel.id, ['admin']);
  const secondPhone = await openDevice({ user });
  const page = await openDevice({ user, path: '/profile' });
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText(`You're the only admin of ${kennel.name}`)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();

  await page.getByRole('switch', { name: 'Leave it unclaimed' }).check();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  for (const phone of [page, secondPhone]) {
    await expect(phone.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
    await expect.poll(() => listStorageKeys(phone, user.id)).toEqual([]);
  }
  expect((await admin.db.doc(`kennels/${kennel.id}`).get()).get('isClaimed')).toBe(false);
});
