import { DEFAULT_POSITION } from '../../dev/seed/builders';
import { getDestination } from '../../domain/src/geo/sphere';
import { admin, factory } from '../support/backend';
import { expect, setOffline, test } from '../support/devices';

async function createFollowedRun(overrides = {}) {
  const kennel = await factory.createKennel();
  const run = await factory.createRun({ kennelId: kennel.id, ...overrides });
  return { kennel, run, user: await factory.createMember(kennel.id, []) };
}

test('acceptance 1: a new account follows a kennel from Explore and sees its runs', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await page.getByRole('tab', { name: "I'm new" }).click();
  await page.getByLabel('Email').fill(`new${Date.now()}@packhorn.test`);
  await page.getByLabel('Password').fill('long enough');
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByLabel('Hash name').fill('Just Newcomer');
  await page.getByRole('button', { name: 'On on' }).click();
  await expect(page.getByText('Follow a kennel to see runs.')).toBeVisible();

  await page.getByTestId('tab-explore').click();
  await page.getByLabel('Search kennels and places').fill('imaginary elk');
  await page.getByText('Imaginary Elk H3').first().click();
  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByTestId('tab-runs').click();

  await expect(page.getByTestId('run-card-demo-upcoming-1').first()).toBeVisible();
});

test('acceptance 2: an RSVP shows as going and raises the count on a second device', async ({
  openDevice,
}) => {
  const { run, user } = await createFollowedRun();
  const secondDevice = await openDevice({ user: await factory.createUser(), path: `/run/${run.id}` });
  await expect(secondDevice.getByText('0 going')).toBeVisible();
  const firstDevice = await openDevice({ user });

  await firstDevice.getByRole('checkbox', { name: 'RSVP' }).click();

  await expect(firstDevice.getByRole('checkbox', { name: 'Going' })).toBeChecked();
  await expect(secondDevice.getByText('1 going')).toBeVisible();
  await expect(secondDevice.getByText(user.hashName)).toBeVisible();
});

test('an RSVP made offline survives a restart and arrives after reconnecting', async ({ openDevice }) => {
  const { run, user } = await createFollowedRun();
  const page = await openDevice({ user });
  await expect(page.getByText(run.title)).toBeVisible();
  await setOffline(page, true);
  await page.getByRole('checkbox', { name: 'RSVP' }).click();

  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Going' })).toBeChecked();
  await setOffline(page, false);

  await expect
    .poll(async () => (await admin.db.doc(`rsvps/${run.id}_${user.id}`).get()).get('state'))
    .toBe('going');
});

test('an offline RSVP to a run that was cancelled meanwhile is set aside for review', async ({
  openDevice,
}) => {
  const { run, user } = await createFollowedRun();
  const page = await openDevice({ user });
  await expect(page.getByText(run.title)).toBeVisible();
  await setOffline(page, true);
  await page.getByRole('checkbox', { name: 'RSVP' }).click();
  await admin.db.doc(`runs/${run.id}`).update({ cancelledAt: Date.now() });

  await setOffline(page, false);

  await expect(page.getByText('1 change not accepted')).toBeVisible();
  await page.getByRole('button', { name: 'Review' }).first().click();
  await expect(page.getByText('Your RSVP: going')).toBeVisible();
});

test('runs that the user is going to or haring are listed without a follow', async ({ openDevice }) => {
  const [user, { id: kennelId }] = await Promise.all([factory.createUser(), factory.createKennel()]);
  const visitedRun = await factory.createRun({ kennelId, title: 'Visited away run' });
  await factory.createRun({ kennelId, title: 'Hared away run', hareIds: [user.id] });
  await factory.createRun({ kennelId, title: 'Unrelated away run' });
  await factory.createRsvp(visitedRun.id, user.id);

  const page = await openDevice({ user });

  await expect(page.getByText(/away run$/)).toHaveText(['Visited away run', 'Hared away run']);
});

test('the empty list offers to follow the home kennel', async ({ openDevice }) => {
  const { kennel, run } = await createFollowedRun();
  const page = await openDevice({ user: await factory.createUser({ homeKennelId: kennel.id }) });
  await page.getByRole('button', { name: 'Follow my home kennel' }).click();
  await expect(page.getByTestId(`run-card-${run.id}`)).toBeVisible();
});

test('an admin reaches a kennel that has no runs from the runs list', async ({ openDevice }) => {
  const kennel = await factory.createKennel();
  const page = await openDevice({ user: await factory.createMember(kennel.id, ['admin']) });
  await page.getByRole('button', { name: 'My kennels' }).click();
  await page.getByText(kennel.name).click();
  await expect(page).toHaveURL(`/kennel/${kennel.id}`);
});

test('following 31 kennels shows the runs of the first and the last', async ({ openDevice }) => {
  const user = await factory.createUser();
  const kennelIds = Array.from({ length: 31 }, (_, index) => `${user.id}-${index + 10}`);
  await Promise.all(kennelIds.map((kennelId) => factory.createMembership(kennelId, user.id, [])));
  await factory.createRun({ kennelId: kennelIds[0], title: 'First kennel run' });
  await factory.createRun({ kennelId: kennelIds[30], title: 'Last kennel run' });

  const page = await openDevice({ user });

  await expect(page.getByText(/kennel run$/)).toHaveText(['First kennel run', 'Last kennel run']);
});

test('Near me sorts runs by distance', async ({ openDevice }) => {
  const position = getDestination(DEFAULT_POSITION, 0, 1_000_000 + test.info().repeatEachIndex * 300_000);
  const { kennel, user } = await createFollowedRun({
    title: 'Far start',
    start: getDestination(position, 90, 60_000),
  });
  await factory.createRun({
    kennelId: kennel.id,
    title: 'Near start',
    start: getDestination(position, 90, 2_000),
  });
  const page = await openDevice({ user, position });

  await page.getByRole('tab', { name: 'Near me' }).click();

  await expect(page.getByText(/km away/)).toHaveText([/^2\.0 km/, /^60\.0 km/]);
});

test('Near me asks for the location permission', async ({ openDevice }) => {
  const page = await openDevice({ user: await factory.createUser(), position: null });
  await page.getByRole('tab', { name: 'Near me' }).click();
  await expect(page.getByRole('button', { name: 'Allow location' })).toBeVisible();
});

test('a run shows its own local time to a viewer in another zone', async ({ openDevice }) => {
  const { run, user } = await createFollowedRun({
    startAt: Date.parse('2047-01-08T20:00Z'),
    tz: 'Pacific/Auckland',
  });
  const page = await openDevice({ user, path: `/run/${run.id}`, timezoneId: 'America/Denver' });
  await expect(page.getByText('9 Jan 2047, 09:00')).toBeVisible();
  await expect(page.getByText('Auckland time (UTC+13)')).toBeVisible();
});
