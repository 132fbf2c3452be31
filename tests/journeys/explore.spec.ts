import { readFileSync } from 'node:fs';
import { createId, DEFAULT_POSITION } from '../../dev/seed/builders';
import { DAY_MS } from '../../domain/src/constants';
import { getDestination } from '../../domain/src/geo/sphere';
import { admin, factory } from '../support/backend';
import { expect, expectAccessible, setOffline, test } from '../support/devices';

const getSearchBox = (page) => page.getByLabel('Search kennels and places');
const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function searchPlace(page, query) {
  await expect(page.getByTestId('result-count')).toBeVisible();
  await getSearchBox(page).fill(query);
  await page.getByTestId('place-suggestion').first().click();
}

test('a traveller finds a run by place and dates, and RSVPs to it', async ({ openDevice }) => {
  const location = {
    city: 'Bangkok',
    region: '',
    country: 'TH',
    lat: 13.754,
    lng: 100.5014,
    tz: 'Asia/Bangkok',
  };
  const kennel = await factory.createKennel(location);
  const usualKennel = await factory.createKennel({
    ...location,
    name: `A ${createId('Thursday')} H3`,
    schedule: { weekdays: [4], time: '18:00', frequency: 'weekly' },
  });
  const runFields = { kennelId: kennel.id, tz: location.tz, start: { lat: 13.73, lng: 100.54 } };
  // Tuesday morning in Bangkok is still Monday for the traveller and in UTC.
  const tuesdayRun = await factory.createRun({ ...runFields, startAt: Date.parse('2047-01-08T06:00+07:00') });
  const saturdayRun = await factory.createRun({
    ...runFields,
    startAt: Date.parse('2047-01-12T06:00+07:00'),
  });
  const user = await factory.createUser();
  const page = await openDevice({ user, path: '/explore', timezoneId: 'America/Denver' });

  await searchPlace(page, 'bangok');
  await page.getByRole('checkbox', { name: 'Dates' }).click();
  await page.getByLabel('From', { exact: true }).fill('2047-01-08');
  await page.getByLabel('To', { exact: true }).fill('2047-01-11');
  await page.getByRole('button', { name: /^Show \d+ run/ }).click();
  await page.getByTestId(`result-run-${tuesdayRun.id}`).getByRole('checkbox', { name: 'RSVP' }).click();

  await expect
    .poll(async () => (await admin.db.doc(`rsvps/${tuesdayRun.id}_${user.id}`).get()).get('state'))
    .toBe('going');
  await expect(page.getByTestId(`result-run-${saturdayRun.id}`)).toHaveCount(0);
  await expect(page.getByText('No run is posted. Check with the kennel before you go.')).toBeAttached();
  await expect(page.getByTestId(`result-kennel-${usualKennel.id}`)).toContainText('Weekly · Thursday 18:00');
  await expectAccessible(page);
});

test('a listed kennel is found and followed on a second device, which then joins by invite', async ({
  openDevice,
}) => {
  const name = `${createId('Fictional')} Hash House Harriers`;
  const founder = await openDevice({ user: await factory.createUser(), path: '/list-kennel' });
  await founder.getByLabel('Kennel name').fill(name);
  await founder.getByLabel('Search for a town or city').fill('tromso');
  await founder.getByTestId('place-suggestion').first().click();
  await pressButton(founder, 'List kennel');
  await expect(founder.getByText('Edit listing')).toBeVisible();

  const user = await factory.createUser();
  const visitor = await openDevice({ user, path: '/explore' });
  await getSearchBox(visitor).fill(name.replace('Hash House Harriers', 'H3'));
  await visitor.getByTestId('kennel-suggestion').getByText(name).click();
  await pressButton(visitor, 'Follow');
  await expect(founder.getByText('2 followers')).toBeVisible();

  await founder.getByText('Invite members').click();
  await pressButton(founder, 'Create invite link');
  await visitor.goto('/invite');
  await visitor.getByLabel('Invite link or code').fill(await founder.getByTestId('link-url').innerText());
  await pressButton(visitor, 'Continue');
  await pressButton(visitor, 'Join kennel');
  await expect(visitor.getByRole('button', { name: 'Following' })).toBeVisible();
  const { docs } = await admin.db.collection('memberships').where('userId', '==', user.id).get();
  expect(docs.map((membership) => membership.get('roles'))).toEqual([['member']]);
});

test('Explore reopens offline with the same place and results', async ({ openDevice }) => {
  const page = await openDevice({ user: await factory.createUser(), path: '/explore' });
  await searchPlace(page, 'Washington, DC');
  await expect(page.getByTestId('result-count')).toHaveText('7 kennels');
  const rowTexts = await page.getByTestId(/^result-kennel-/).allTextContents();
  await setOffline(page, true);

  await page.reload();

  await expect(page.getByText('offline: saved copy')).toBeVisible();
  await expect(getSearchBox(page)).toHaveValue('Washington, District of Columbia, United States');
  await expect(page.getByTestId(/^result-kennel-/)).toHaveText(rowTexts);
  await searchPlace(page, 'München');
  await expect(page.getByTestId(/^result-kennel-/)).toContainText(['Munich', 'Munich']);
});

test('a visitor reaches each kennel of a shared pin, and the map keeps its place', async ({ openDevice }) => {
  const page = await openDevice({ path: '/directory' });
  await searchPlace(page, 'nairobi');
  await expect(page.getByTestId(/^pin-/)).toHaveCount(1);
  await page.getByTestId(/^pin-/).click();
  await expect(page.getByText('at this pin')).toBeVisible();
  await expect(page.getByTestId(/^result-kennel-/)).toHaveCount(7);

  await page
    .getByTestId(/^result-kennel-/)
    .first()
    .click();
  await expect(page.getByText('Sign in for exact starts')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Back');

  await expect(page.getByTestId(/^pin-/)).toHaveAttribute('data-position', /^-1\.28\d*,36\.81/);
});

test('listing a kennel warns of a likely duplicate nearby', async ({ openDevice }) => {
  const page = await openDevice({ user: await factory.createUser(), path: '/list-kennel' });
  await page.getByLabel('Kennel name').fill('The Imaginary Elk HHH');
  await page.getByLabel('Search for a town or city').fill('Mölndal');
  await page.getByTestId('place-suggestion').first().click();
  await expect(page.getByTestId('kennel-suggestion')).toContainText('Imaginary Elk H3');
  await pressButton(page, 'List kennel');
  await expect(page.getByText('Is it a different kennel?')).toBeVisible();
});

test("a start on the kennel's trail map opens its run", async ({ openDevice }) => {
  const { id: kennelId } = await factory.createKennel();
  await factory.createRun({
    kennelId,
    startAt: Date.now() - 9 * DAY_MS,
    start: getDestination(DEFAULT_POSITION, 90, 5_000),
  });
  const run = await factory.createRun({ kennelId, startAt: Date.now() - 2 * DAY_MS });
  const page = await openDevice({ user: await factory.createUser() });
  await page.goto(`/kennel/${kennelId}`);
  await page.getByText('Trail map').click();
  await page.getByTestId(`past-start-${run.id}`).click();
  await expect(page).toHaveURL(`/run/${run.id}`);
});

test('an invalid invite leads to entering another', async ({ openDevice }) => {
  const page = await openDevice({ user: await factory.createUser(), path: '/invite/abcdefgh' });
  await pressButton(page, 'Enter another invite');
  await expect(page).toHaveURL('/invite');
});

test('a run offers a calendar file', async ({ openDevice }) => {
  const { id: kennelId } = await factory.createKennel();
  const run = await factory.createRun({ kennelId, startAt: Date.parse('2047-01-08T17:30Z') });
  const page = await openDevice({ user: await factory.createUser(), path: `/run/${run.id}` });
  const download = page.waitForEvent('download');
  await page.getByText('Add to calendar').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('DTSTART:20470108T173000Z');
});
