import { createId } from '../../dev/seed/builders';
import { factory, listMail } from '../support/backend';
import { expect, expectAccessible, signIn, test } from '../support/devices';

async function readMailedLink(email) {
  await expect.poll(() => listMail(email)).toHaveLength(1);
  const [message] = await listMail(email);
  return message.text.trim();
}

test('a wrong password shows the reason and keeps the email', async ({ openDevice }) => {
  const user = await factory.createUser();
  const page = await openDevice();

  await signIn(page, user.email, 'not the password');

  await expect(page.getByRole('alert')).toHaveText("That email and password don't match.");
  await expect(page.getByLabel('Email')).toHaveValue(user.email);
  await expectAccessible(page);
});

test('a slow sign-in shows progress', async ({ openDevice }) => {
  const page = await openDevice();
  await page.route(/signInWithPassword/, () => {});
  await signIn(page, 'slow@packhorn.test');
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toHaveAttribute(
    'aria-busy',
    'true',
  );
});

test('an email typed with capitals and spaces signs in', async ({ openDevice }) => {
  const user = await factory.createUser();
  const page = await openDevice();
  await signIn(page, ` ${user.email.toUpperCase()} `);
  await expect(page.getByTestId('tab-runs')).toBeVisible();
});

test('a new account verifies its address with the mailed link', async ({ openDevice }) => {
  const email = `${createId('new')}@packhorn.test`;
  const page = await openDevice({ path: '/profile' });
  await page.getByRole('tab', { name: "I'm new" }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill('long enough');
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByLabel('Hash name').fill('Just Verified');
  await page.getByRole('button', { name: 'On on' }).click();

  await fetch(await readMailedLink(email));
  await page.getByRole('button', { name: "I've opened the link" }).click();

  await expect(page.getByText('Verify your email')).toBeHidden();
});

test('a forgotten password is reset with the mailed link', async ({ openDevice }) => {
  const user = await factory.createUser();
  const page = await openDevice();
  await page.getByLabel('Email').fill(user.email);
  await page.getByRole('button', { name: 'Forgot your password?' }).click();

  const resetLink = new URL(await readMailedLink(user.email));
  resetLink.searchParams.set('newPassword', 'replacement');
  await fetch(resetLink);
  await signIn(page, user.email, 'replacement');

  await expect(page.getByTestId('tab-runs')).toBeVisible();
});

for (const provider of ['Google', 'Apple']) {
  test(`signing in with ${provider} leads to profile setup`, async ({ openDevice }) => {
    const page = await openDevice();
    await page.getByRole('button', { name: `Continue with ${provider}` }).click();
    await expect(page.getByLabel('Hash name')).toBeVisible({ timeout: 60_000 });
  });
}

test('signing out returns to sign-in', async ({ openDevice }) => {
  const page = await openDevice({ user: await factory.createUser(), path: '/profile' });
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Password', { exact: true })).toBeVisible();
});

test('a visitor who signs in to follow returns to the kennel', async ({ openDevice }) => {
  const [user, kennel] = await Promise.all([factory.createUser(), factory.createKennel()]);
  const page = await openDevice({ path: `/kennel/${kennel.id}` });
  await page.getByRole('button', { name: 'Sign in to follow' }).click();
  await signIn(page, user.email);
  await expect(page.getByRole('button', { name: 'Follow', exact: true })).toBeVisible();
});
