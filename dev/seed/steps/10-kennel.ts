import { DAY_MS, MINUTE_MS } from '@packhorn/domain/constants';
import { getTimestamp, getWallClock } from '@packhorn/domain/time/zoned-time';
import {
  DEMO_FINISHED_RUN_IDS,
  DEMO_KENNEL_ID,
  DEMO_LIVE_RUN_ID,
  DEMO_LOGINS,
  DEMO_UPCOMING_RUN_IDS,
  SIMULATED_HASHERS,
} from '../../demo';
import { getRoutePosition } from '../../route';
import type { SeedContext } from '../seed-demo';

const TIME_ZONE = 'Europe/Stockholm';
const START_TIME = '18:30';
const LIVE_RUN_NUMBER = 412;
const UPCOMING_TITLES = ['Seven Hills, Six of Them Up', 'The Red Sock Run', 'Mystery Trail'];
const FINISHED_TITLES = ['Twice Round the Duck Pond', 'The Great Nettle Escape', 'Torchlight Ramble'];

export async function runSeedStep({ factory, route, now }: SeedContext): Promise<void> {
  const getWeeklyStartTime = (weekOffset: number) =>
    getTimestamp(
      { date: getWallClock(now + weekOffset * 7 * DAY_MS, TIME_ZONE).date, time: START_TIME },
      TIME_ZONE,
    );
  const runDefaults = {
    kennelId: DEMO_KENNEL_ID,
    start: getRoutePosition(route, 0),
    startName: 'Slottsskogen, Linnéplatsen gate',
    hareIds: ['hare'],
    description: 'A fictional run through real streets. Expect hills, one drink stop and wet feet.',
  };

  await Promise.all([
    factory.createKennel({
      id: DEMO_KENNEL_ID,
      name: 'Imaginary Elk H3',
      shortName: 'IEH3',
      description:
        'A fictional kennel for trying Packhorn. All paces welcome, and nobody is left in the woods.',
      schedule: {
        weekdays: [new Date(getWallClock(now, TIME_ZONE).date).getUTCDay()],
        time: START_TIME,
        frequency: 'weekly',
      },
      foundedYear: 2019,
      website: 'https://example.com/imaginary-elk',
      contact: 'elk@packhorn.test',
      welcomesWalkers: true,
      welcomesDogs: true,
      followerCount: DEMO_LOGINS.length + SIMULATED_HASHERS.length,
    }),
    ...DEMO_LOGINS.map(({ id, hashName, roles }) =>
      factory.createMember(DEMO_KENNEL_ID, roles, { id, hashName }),
    ),
    ...SIMULATED_HASHERS.map(({ id, hashName }) =>
      factory.createMember(DEMO_KENNEL_ID, ['member'], { id, hashName }),
    ),
    ...SIMULATED_HASHERS.map(({ id }) => factory.createRsvp(DEMO_LIVE_RUN_ID, id)),
    ...SIMULATED_HASHERS.slice(0, 4).map(({ id }) => factory.createRsvp(DEMO_UPCOMING_RUN_IDS[0], id)),
    factory.createRun({
      ...runDefaults,
      id: DEMO_LIVE_RUN_ID,
      number: LIVE_RUN_NUMBER,
      title: 'Elk on the Loose',
      startAt: now - 10 * MINUTE_MS,
    }),
    ...DEMO_UPCOMING_RUN_IDS.map((id, index) =>
      factory.createRun({
        ...runDefaults,
        ...(index === DEMO_UPCOMING_RUN_IDS.length - 1 && { start: null, startName: '', hareIds: [] }),
        id,
        number: LIVE_RUN_NUMBER + index + 1,
        title: UPCOMING_TITLES[index],
        startAt: getWeeklyStartTime(index + 1),
      }),
    ),
    ...DEMO_FINISHED_RUN_IDS.map((id, index) => {
      const startAt = getWeeklyStartTime(-index - 1);
      return factory.createRun({
        ...runDefaults,
        id,
        number: LIVE_RUN_NUMBER - index - 1,
        title: FINISHED_TITLES[index],
        start: getRoutePosition(route, index * 1_200),
        startName: 'Slottsskogen',
        startAt,
        finishedAt: startAt + 60 * MINUTE_MS,
      });
    }),
  ]);
}
