import { factory } from '../support/backend';
import { expect, expectAccessible, setOffline, test } from '../support/devices';

async function createSongbook() {
  const { id: kennelId } = await factory.createKennel();
  const run = await factory.createRun({ kennelId });
  return {
    songmeister: await factory.createMember(kennelId, ['songmeister']),
    path: `/run/${run.id}/songbook`,
  };
}

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('acceptance 8: the lyrics on another phone switch within 3 s of a lead', async ({ openDevice }) => {
  const { songmeister, path } = await createSongbook();
  const leader = await openDevice({ user: songmeister, path });
  await leader.getByText('New Shoes').click();
  await pressButton(leader, 'Lead');
  await expect(leader.getByRole('button', { name: 'End song' })).toBeEnabled();

  const singer = await openDevice({ user: await factory.createUser(), path });
  await test.step('a late joiner gets the current song', async () => {
    await expect(singer.getByTestId('lyrics')).toContainText('So spotless and bright!');
    await expectAccessible(singer);
  });

  await test.step('the next lead switches the lyrics', async () => {
    await pressButton(leader, 'Back');
    await leader.getByText('Blame the Hare').click();
    await pressButton(leader, 'Lead');
    await expect(singer.getByTestId('lyrics')).toContainText('Who grew nettles', { timeout: 3_000 });
  });

  await test.step('the singer browses away and comes back', async () => {
    await pressButton(singer, 'Back');
    await singer.getByText('Welcome, Visitor').click();
    await expect(singer.getByTestId('lyrics')).toContainText('Our mud is yours');
    await pressButton(singer, 'Join in');
    await expect(singer.getByTestId('lyrics')).toContainText('Who grew nettles');
  });
});

test('a new kennel song is found by its lyrics after an offline restart', async ({ openDevice }) => {
  const { songmeister, path } = await createSongbook();
  const page = await openDevice({ user: songmeister, path });
  await pressButton(page, 'Add song');
  await page.getByLabel('Title', { exact: true }).fill('Kennel Anthem');
  await page.getByLabel('Lyrics', { exact: true }).fill('We run on Mondays\nThrough the marsh');
  await pressButton(page, 'Save song');
  await expect(page.getByText('Kennel Anthem')).toBeVisible();

  await setOffline(page, true);
  await page.reload();
  await page.getByLabel('Search titles and lyrics').fill('MARSH');
  await page.getByText('Kennel Anthem').click();

  await expect(page.getByTestId('lyrics')).toContainText('Through the marsh');
});
