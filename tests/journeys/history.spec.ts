import { DAY_MS } from '../../domain/src/constants';
import { factory, listMail } from '../support/backend';
import { expect, expectAccessible, test } from '../support/devices';
import { createAttendedRun, listRowValues, readAttachedWorkbook } from '../support/history';

test('acceptance 11: the first spreadsheet request sends an email and the second shows the limit', async ({
  openDevice,
}) => {
  const kennel = await factory.createKennel({ name: 'Zürich, "Föhn" H3' });
  const user = await factory.createUser();
  await createAttendedRun(user, {
    kennelId: kennel.id,
    title: '=1+1',
    number: 412,
    startAt: Date.parse('2025-01-08T20:00Z'),
    tz: 'Pacific/Auckland',
    hareIds: [user.id],
  });
  const page = await openDevice({ user, path: '/history' });
  const exportButton = page.getByRole('button', { name: 'Email me spreadsheet' });

  await exportButton.click();
  await expect(page.getByTestId('toast')).toContainText(`on its way to ${user.email}`);
  await exportButton.click();
  await expect(page.getByText(/one spreadsheet an hour\. Try again in \d+ minutes/)).toBeVisible();
  await expectAccessible(page);

  const messages = await listMail(user.email);
  expect(messages).toHaveLength(1);
  expect(listRowValues(await readAttachedWorkbook(messages[0]), 'Runs')).toEqual([
    [
      new Date('2025-01-09T00:00Z'),
      new Date('1899-12-30T09:00Z'),
      'Pacific/Auckland',
      kennel.name,
      412,
      '=1+1',
      'Yes',
    ],
  ]);
});

test('"I was there" adds a run to the history, and Undo removes it', async ({ openDevice }) => {
  const kennel = await factory.createKennel();
  const run = await factory.createRun({ kennelId: kennel.id, startAt: Date.now() - 300 * DAY_MS });
  const page = await openDevice({ user: await factory.createUser(), path: `/run/${run.id}` });

  await page.getByRole('button', { name: 'I was there' }).click();
  await expect(page.getByText('You were there')).toBeVisible();
  await page.goto('/history');
  await expect(page.getByTestId('total-runs')).toHaveText('1Run');

  await page.getByText(run.title).click();
  await page.getByRole('button', { name: 'Undo' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByTestId('total-runs')).toHaveText('0Runs');
});

test('runs from before Packhorn are shown apart from the recorded total', async ({ openDevice }) => {
  const kennel = await factory.createKennel();
  const page = await openDevice({ user: await factory.createMember(kennel.id), path: '/history' });

  await page.getByRole('button', { name: 'Add earlier runs' }).click();
  await page.getByRole('button', { name: kennel.name }).last().click();
  await page.getByLabel('Runs before Packhorn').fill('120');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('That makes 120 runs in all.')).toBeVisible();
  await expect(page.getByTestId('total-runs')).toHaveText('0Runs');
});
