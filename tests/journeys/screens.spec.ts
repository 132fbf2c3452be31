import { getKennelChatId } from '../../domain/src/chat/chat';
import { expect, expectAccessible, test } from '../support/devices';
import { createLongNamedKennel, LONG_NAMES } from '../support/long-names';

const SMALL_PHONE = { width: 360, height: 640 };

let scenario, page;

test.beforeAll(async () => {
  scenario = await createLongNamedKennel();
});

test.beforeEach(async ({ openDevice }) => {
  page = await openDevice({
    user: scenario.officer,
    position: scenario.liveRun.start,
    viewport: SMALL_PHONE,
    reducedMotion: 'reduce',
  });
});

/** The texts and controls that cross a side of the window, outside maps and horizontal scrollers. */
function listOverflowingElements() {
  return page.locator('[dir=auto], button, input, textarea').evaluateAll((elements) => {
    const isInsideScroller = (element) =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || isInsideScroller(element.parentElement));
    return elements
      .filter((element) => !element.closest('.leaflet-container') && !isInsideScroller(element.parentElement))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < 0 || right > window.innerWidth;
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}

async function expectUsableLayout() {
  expect(await listOverflowingElements()).toEqual([]);
  await expectAccessible(page);
}

/** `loadedText` appears only once the screen at `path` has its data. */
function checkScreen(path, loadedText) {
  return test.step(path, async () => {
    await page.goto(path);
    await expect(page.getByText(loadedText).first()).toBeVisible();
    await expectUsableLayout();
  });
}

function checkSheet(buttonName) {
  return test.step(`sheet opened by ${buttonName}`, async () => {
    await page.getByRole('button', { name: buttonName }).first().click();
    const closeButton = page.getByRole('button', { name: 'Close', exact: true });
    await expect(closeButton).toBeVisible();
    await expectUsableLayout();
    await closeButton.click();
  });
}

test('the tabs fit a small phone and are accessible', async () => {
  await checkScreen('/', LONG_NAMES.kennel);
  await checkSheet('My kennels');
  await checkScreen('/explore', /\d+ kennels/);
  await checkScreen('/chats', LONG_NAMES.kennel);
  await checkScreen('/history', LONG_NAMES.kennel);
  await checkScreen('/profile', LONG_NAMES.kennel);
  await checkScreen('/account/privacy', 'The pack, live');
  await checkScreen('/account/delete', LONG_NAMES.kennel);
});

test("a kennel's screens fit a small phone and are accessible", async () => {
  const path = `/kennel/${scenario.kennel.id}`;
  await checkScreen(path, LONG_NAMES.run);
  await checkScreen(`${path}/edit`, 'Kennel name');
  await checkScreen(`${path}/symbols`, 'False trail');
  await checkScreen(`${path}/trail-map`, LONG_NAMES.run);
  await checkScreen(`${path}/products`, LONG_NAMES.product);
  await checkScreen(`${path}/roles`, LONG_NAMES.member);
  await checkSheet(LONG_NAMES.member);
  await checkScreen(`/chat/${getKennelChatId(scenario.kennel.id)}`, LONG_NAMES.member);
});

test("a live run's screens fit a small phone and are accessible", async () => {
  const path = `/run/${scenario.liveRun.id}`;
  await checkScreen(path, LONG_NAMES.member);
  await checkScreen(`${path}/pack`, 'still out');
  await checkSheet('More');
  await checkSheet('Drop mark');
  await checkSheet("I'm Lost");
  await checkScreen(`${path}/pack-list`, LONG_NAMES.member);
  await checkScreen(`${path}/radar`, 'Rings every');
  await checkScreen(`${path}/compass`, 'Last mark');
  await checkScreen(`${path}/trail`, 'No line yet');
  await checkScreen(`${path}/edit`, LONG_NAMES.officer);
  await checkScreen(`${path}/check-in`, LONG_NAMES.member);
  await checkSheet(`Payments of ${LONG_NAMES.member}`);
});

test("a past run's screens fit a small phone and are accessible", async () => {
  const path = `/run/${scenario.pastRun.id}`;
  await checkScreen(path, 'Watch replay');
  await checkScreen(`${path}/replay`, LONG_NAMES.member);
  await checkScreen(`${path}/gallery`, 'Add a photo');
  await checkScreen(`${path}/songbook`, 'New Shoes');
  await checkScreen(`${path}/write-up`, 'drafts left');
});
