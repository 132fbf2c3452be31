import { DRAFT_FAILURE_TRIGGER } from '../../dev/functions/canned-drafter';
import { factory, listMail } from '../support/backend';
import { expect, expectAccessible, test } from '../support/devices';
import { clickButton, createManagedRun, readFields } from '../support/officers';

const getTextField = (page, name) => page.getByRole('textbox', { name, exact: true });

test('an admin creates a run with the next number, a start and a hare', async ({ openDevice }) => {
  const { kennel, officer, member } = await createManagedRun({ number: 41 });
  const page = await openDevice({ user: officer, path: `/kennel/${kennel.id}/new-run` });

  await getTextField(page, 'Title').fill('Bog Trot');
  await getTextField(page, 'Fee (GBP)').fill('5,50');
  await clickButton(page, 'Pick on the map');
  await page.getByTestId('start-picker-map').click();
  await clickButton(page, 'Start here');
  await expect(page.getByText(/^Stockholm time.*follows the pin/)).toBeVisible();
  await getTextField(page, 'Meeting place').fill('The Bandstand');
  await clickButton(page, 'Add a hare');
  await page.getByText(member.hashName).click();
  await expectAccessible(page);
  await clickButton(page, 'Save');

  await expect(page.getByRole('heading', { name: '#42 Bog Trot' })).toBeVisible();
  for (const text of ['£5.50', 'The Bandstand', 'Stockholm time', member.hashName]) {
    await expect(page.getByText(text).first()).toBeVisible();
  }
});

test('a hasher who is going learns of a cancellation on opening the app', async ({ openDevice }) => {
  const { run, officer, member } = await createManagedRun();
  await factory.createRsvp(run.id, member.id);
  const officerPage = await openDevice({ user: officer, path: `/run/${run.id}/edit` });
  await clickButton(officerPage, 'Cancel this run');
  await clickButton(officerPage, 'Cancel run');

  const memberPage = await openDevice({ user: member });

  await expect(memberPage.getByTestId('run-notice')).toContainText('Fictional run is cancelled');
  await clickButton(memberPage, 'Dismiss');
  await expect.poll(() => readFields(`runNotices/${run.id}_${member.id}`)).toBeUndefined();
});

test('an admin makes a member a cashier', async ({ openDevice }) => {
  const { kennel, officer, member } = await createManagedRun();
  const page = await openDevice({ user: officer, path: `/kennel/${kennel.id}/roles` });
  await page.getByText(member.hashName).click();

  await page.getByRole('switch', { name: 'Cashier' }).click();

  await expect(page.getByRole('switch', { name: 'Cashier' })).toBeChecked();
  expect((await readFields(`memberships/${kennel.id}_${member.id}`)).roles).toEqual(['member', 'cashier']);
});

test('a new product appears in the list', async ({ openDevice }) => {
  const { kennel, officer } = await createManagedRun();
  const page = await openDevice({ user: officer, path: `/kennel/${kennel.id}/products` });

  await clickButton(page, 'Add a product');
  await getTextField(page, 'Name').fill('Whistle');
  await getTextField(page, 'Price (GBP)').fill('2');
  await clickButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Whistle £2.00' })).toBeVisible();
});

test('a write-up is drafted, shown on the run, read back from the SMTP server and unsubscribed from', async ({
  openDevice,
}) => {
  const { run, officer, member } = await createManagedRun();
  const page = await openDevice({ user: officer, path: `/run/${run.id}` });
  await clickButton(page, 'Write-up');
  await clickButton(page, 'House style and mailing list');
  await getTextField(page, 'Mailing list').fill(`A Member <${member.email}>`);
  await clickButton(page, 'Save');

  await getTextField(page, 'Notes').fill('Everyone fell in the pond');
  await clickButton(page, 'Draft it');
  await expect(getTextField(page, 'Write-up')).toHaveValue(/fell in the pond/);
  await clickButton(page, 'Save');
  await clickButton(page, 'Send to 1 address');
  await clickButton(page, 'Send');
  await expect(page.getByText('Sent to 1 address')).toBeVisible();
  await clickButton(page, 'Back');
  await expect(page.getByTestId('write-up')).toContainText('fell in the pond');

  await expect.poll(() => listMail(member.email)).toHaveLength(1);
  const [{ text }] = await listMail(member.email);
  expect(text).toContain('Everyone fell in the pond');
  await page.goto(text.match(/http\S+/)[0]);
  await clickButton(page, 'Unsubscribe');
  await expect(page.getByRole('heading')).toHaveText("You're unsubscribed");
});

test('a failed draft leaves a blank editor and all five drafts', async ({ openDevice }) => {
  const { run, officer } = await createManagedRun();
  const page = await openDevice({ user: officer, path: `/run/${run.id}/write-up` });
  await getTextField(page, 'Notes').fill(DRAFT_FAILURE_TRIGGER);

  await clickButton(page, 'Draft it');

  await expect(page.getByText('Drafting failed')).toBeVisible();
  await expect(page.getByText('5 of 5 drafts left')).toBeVisible();
  await expect(getTextField(page, 'Write-up')).toBeEditable();
  await expect(getTextField(page, 'Write-up')).toHaveValue('');
});
