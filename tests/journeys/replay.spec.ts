import { savePicture } from '../../dev/seed/pictures';
import { buildMark } from '../../dev/seed/trail-builders';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/src/constants';
import { getDestination, getDistanceM } from '../../domain/src/geo/sphere';
import { admin, factory } from '../support/backend';
import { expect, expectAccessible, getPinPosition, test } from '../support/devices';
import { createStartedRun, createTrackedMember } from '../support/sharing';

/** Two minutes of one runner heading east at 3 m/s, with a mark after 40 s and a photo after 80 s. */
async function openReplay(openDevice) {
  const startAt = Date.now() - HOUR_MS;
  const endAt = startAt + 2 * MINUTE_MS;
  const run = await createStartedRun({ startAt, finishedAt: endAt });
  const runner = await createTrackedMember(run, 'Mud Lark', { startAt, endAt, hasStopped: true });
  const mark = buildMark({
    id: 'first',
    at: startAt + 40 * SECOND_MS,
    ...getDestination(run.start, 90, 120),
  });
  await factory.saveDocument(`runs/${run.id}/marks`, mark);
  await savePicture(admin.db, run.id, { id: 'first', userId: runner.id, postedAt: startAt + 80 * SECOND_MS });

  const page = await openDevice({ user: runner, path: `/run/${run.id}` });
  await page.getByRole('button', { name: /^Replay/ }).click();
  return { page, run, dot: page.getByTestId(`runner-${runner.id}`) };
}

/** Records the dot's longitude and the visible items on each change of the map. */
function recordFrames(dot) {
  return dot.evaluateHandle((element) => {
    const frames = [];
    new MutationObserver(() => {
      const items = ['mark', 'photo'].filter((name) =>
        document.querySelector(`[data-testid="${name}-first"]`),
      );
      frames.push({ lng: Number(element.dataset.position.split(',')[1]), items: items.join('+') });
    }).observe(element.closest('[data-testid="map"]'), { attributes: true, childList: true, subtree: true });
    return frames;
  });
}

test('acceptance 12: a replay at 16× animates tracks, marks and photos in time order', async ({
  openDevice,
}) => {
  const { page, dot } = await openReplay(openDevice);
  const recording = await recordFrames(dot);
  await page.getByRole('tab', { name: '16×' }).click();
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  // At 16× this takes 7.5 s; at 4× it would exceed the timeout.
  await expect(page.getByTestId('replay-elapsed')).toHaveText('2:00', { timeout: 25_000 });

  const frames = await recording.jsonValue();
  const longitudes = frames.map(({ lng }) => lng);
  expect(new Set(longitudes).size).toBeGreaterThan(5);
  expect(longitudes).toEqual([...longitudes].sort((a, b) => a - b));
  expect([...new Set(frames.map(({ items }) => items))]).toEqual(['', 'mark', 'mark+photo']);
});

test('the scrubber jumps to the middle of the run', async ({ openDevice }) => {
  const { page, run, dot } = await openReplay(openDevice);
  await page.getByRole('slider').click();

  await expect(page.getByTestId('mark-first')).toBeVisible();
  await expect(page.getByTestId('photo-first')).toBeHidden();
  expect(getDistanceM(run.start, await getPinPosition(dot))).toBeCloseTo(180, -1);
  await expectAccessible(page);
});
