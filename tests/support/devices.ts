import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import { getTestEmail, TEST_PASSWORD } from '../../dev/demo';
import { getDestination } from '../../domain/src/geo/sphere';

export { expect };

// The browser and the Firestore SDK log these when a request is refused or a test cuts the network.
const NETWORK_LOG_PATTERN = /Failed to load resource|WebSocket connection|Could not reach Cloud Firestore/;

export async function signIn(page, email, password = TEST_PASSWORD) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export const test = baseTest.extend({
  /**
   * Opens the app in a browser context of its own and fails the test on a console error.
   * With a `position` the app uses the browser's geolocation, with null it has no permission,
   * and otherwise it stands at the demo run's start.
   */
  openDevice: async ({ browser }, use) => {
    const contexts = [];
    const errors = [];

    await use(async ({ user = null, path = '/', position = undefined, ...contextOptions } = {}) => {
      const geolocation = position && { latitude: position.lat, longitude: position.lng, accuracy: 5 };
      const context = await browser.newContext({
        ...(geolocation && { geolocation, permissions: ['geolocation'] }),
        ...contextOptions,
      });
      contexts.push(context);
      if (position !== undefined) {
        await context.addInitScript(() =>
          localStorage.setItem('packhorn/dev-location.json', '{"version":1,"value":"device"}'),
        );
      }

      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
          errors.push(message.text());
      });
      await page.goto(path);
      if (user) {
        await signIn(page, getTestEmail(user.id));
        await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
      }
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

/** Uses the dev panel's switch, which unlike the browser's offline mode lets the page reload. */
export async function setOffline(page, isOffline) {
  await page.getByTestId('dev-panel-button').click();
  await page.getByRole('switch', { name: 'Offline' }).setChecked(isOffline);
  await page.getByRole('button', { name: 'Close', exact: true }).click();
}

export function setPosition(page, { lat, lng }, accuracy = 5) {
  return page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

/** Moves the device in a straight line, one fix a second, until the returned function is called or the page closes. */
export function startWalking(page, origin, { bearingDeg = 90, speedMps = 3 } = {}) {
  const startTime = Date.now();
  const stopWalking = () => clearInterval(timer);
  const timer = setInterval(() => {
    setPosition(
      page,
      getDestination(origin, bearingDeg, (speedMps * (Date.now() - startTime)) / 1_000),
    ).catch(stopWalking);
  }, 1_000);
  return stopWalking;
}

/** The scene position of a map pin, by its locator. */
export async function getPinPosition(pin) {
  const [lat, lng] = (await pin.getAttribute('data-position')).split(',').map(Number);
  return { lat, lng };
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`)).toEqual([]);
}
