import { getDistanceM } from '../../domain/src/geo/sphere';
import { admin, factory } from '../support/backend';
import { expect, getPinPosition, setOffline, startWalking, test } from '../support/devices';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const countChunks = async (run) => (await admin.db.collection(`runs/${run.id}/trackPoints`).get()).size;

async function createLiveRun() {
  const kennel = await factory.createKennel();
  const run = await factory.createRun({ kennelId: kennel.id, startAt: Date.now() });
  return { run, path: `/run/${run.id}/pack` };
}

test("acceptance 3: a walking device's dot moves on the other device within 10 s", async ({ openDevice }) => {
  const { run, path } = await createLiveRun();
  const [walker, viewer] = await Promise.all([factory.createUser(), factory.createUser()]);
  const walkerDevice = await openDevice({ user: walker, path, position: run.start });
  const viewerDevice = await openDevice({ user: viewer, path, position: run.start });
  startWalking(walkerDevice, run.start);
  await getButton(walkerDevice, 'Start').click();
  await getButton(viewerDevice, 'Start').click();

  const dot = viewerDevice.getByTestId(`runner-${walker.id}`);
  await expect(dot).toBeAttached({ timeout: 60_000 });
  const firstPosition = await getPinPosition(dot);

  await expect
    .poll(async () => getDistanceM(firstPosition, await getPinPosition(dot)), { timeout: 10_000 })
    .toBeGreaterThan(5);
});

test('points recorded offline survive a restart and are sent on reconnect', async ({ openDevice }) => {
  const { run, path } = await createLiveRun();
  const page = await openDevice({ user: await factory.createMember(run.kennelId), path });
  await expect(getButton(page, 'Start')).toBeVisible();
  await setOffline(page, true);
  await getButton(page, 'Start').click();
  const unsentCount = page.getByText(/points? not sent yet/);
  await expect(unsentCount).toBeVisible();

  await page.reload();
  await getButton(page, 'Stop').click();
  await setOffline(page, false);

  await expect.poll(() => countChunks(run), { timeout: 60_000 }).toBe(1);
  await expect(unsentCount).toBeHidden();
});

test('auto-start tracks a hasher at the start, who can then delete the track', async ({ openDevice }) => {
  const { run, path } = await createLiveRun();
  const user = await factory.createUser();
  await factory.createRsvp(run.id, user.id);
  const page = await openDevice({ user, path, position: run.start });
  await getButton(page, 'More').click();
  await page.getByRole('switch', { name: 'Auto-start' }).check();
  await expect.poll(() => countChunks(run), { timeout: 60_000 }).toBe(1);

  await page.getByText('Delete my track').click();
  await getButton(page, 'Delete track').click();

  await expect(page.getByText('Your track is deleted.')).toBeVisible({ timeout: 60_000 });
  expect(await countChunks(run)).toBe(0);
  await expect(getButton(page, 'Start')).toBeVisible();
});
