import { DAY_MS, MINUTE_MS } from '@packhorn/domain/constants';
import { getGridCell } from '@packhorn/domain/geo/grid-cell';
import { getDestination } from '@packhorn/domain/geo/sphere';
import type { Kennel } from '@packhorn/domain/kennels/kennel';
import { getCountryCurrency } from '@packhorn/domain/places/countries';
import type { Place } from '@packhorn/domain/places/place';
import type { Run } from '@packhorn/domain/runs/run';
import { getTimestamp, getWallClock } from '@packhorn/domain/time/zoned-time';
import type { Firestore } from 'firebase-admin/firestore';
import { buildKennel, buildRun } from './builders';

// The lengths of the lists are coprime, so their combinations repeat late.
const ADJECTIVES =
  'Make-Believe,Pretend,Mythical,Fabled,Fictional,Invented,Hypothetical,Unreal,Storybook,Made-Up,Daydream,Phantom,Tall Tale,Notional,Improbable,Apocryphal,Fairy-Tale,Illusory,Legendary'.split(
    ',',
  );
const CREATURES =
  'Unicorn,Yeti,Griffin,Kraken,Dragon,Jackalope,Phoenix,Mermaid,Gremlin,Minotaur,Pegasus,Sphinx,Troll,Basilisk,Centaur,Goblin,Wyvern,Hydra,Gnome,Sea Serpent,Cyclops,Pixie,Werewolf'.split(
    ',',
  );
const TITLES = [
  'The Long Way Round',
  'Mud, Mostly',
  'Back Streets and Bridges',
  'Uphill Both Ways',
  'Short, Flat and Dry',
  'The Fancy Hat Run',
  'Three Checks Too Many',
];
const START_NAMES = ['The old clock tower', 'Behind the market', 'The north park gate', 'The station steps'];
const START_TIMES = ['18:30', '16:00', '19:00', '17:30', '11:00'];
const FREQUENCIES = ['weekly', 'weekly', 'fortnightly', 'weekly', 'monthly', 'weekly'] as const;
/** Currencies in which 5.00 is a plausible run fee. Elsewhere runs are free. */
const FIVE_UNIT_CURRENCIES = ['AUD', 'CAD', 'CHF', 'EUR', 'GBP', 'NZD', 'SGD', 'USD'];

const pickItem = <T>(items: readonly T[], index: number) => items[index % items.length] as T;

/** Every third kennel is unclaimed. The same `index` always gives the same kennel. */
export function buildFictionalKennel(
  index: number,
  { name: city, region, country, lat, lng }: Place,
  tz: string,
): Kennel {
  const name = `${pickItem(ADJECTIVES, index)} ${pickItem(CREATURES, index)}`;
  const currency = getCountryCurrency(country);
  return buildKennel({
    city,
    region,
    country,
    lat,
    lng,
    tz,
    currency,
    id: `fictional-${index}`,
    name: `${name} ${pickItem(['H3', 'H3', 'Hash House Harriers', 'HHH'], index)}`,
    shortName: `${name.replace(/[^A-Z]/g, '')}H3`,
    description: `A fictional kennel in ${city}, made up for trying Packhorn. Visitors are always welcome.`,
    schedule: {
      weekdays: [(index * 2) % 7],
      time: pickItem(START_TIMES, index),
      frequency: pickItem(FREQUENCIES, index),
    },
    feeMinor: FIVE_UNIT_CURRENCIES.includes(currency) ? 500 : 0,
    foundedYear: 1965 + ((index * 7) % 59),
    website: `https://example.com/fictional-${index}`,
    welcomesWalkers: index % 4 !== 1,
    welcomesDogs: index % 5 < 2,
    isClaimed: index % 3 !== 2,
  });
}

/** Runs on the kennel's usual day. Week 0 is within the next seven days, and the start of a later one is unannounced. */
export function buildFictionalRuns(index: number, kennel: Kennel, weekOffsets: number[], now: number): Run[] {
  const { tz, schedule } = kennel;
  const today = new Date(getWallClock(now, tz).date);
  const daysUntilRun = (((schedule.weekdays[0] ?? 0) - today.getUTCDay() + 6) % 7) + 1;
  return weekOffsets.map((weekOffset) => {
    const number = 100 + ((index * 37) % 1_900) + weekOffset;
    const { date } = getWallClock(today.getTime() + (daysUntilRun + 7 * weekOffset) * DAY_MS, 'UTC');
    const start = weekOffset > 0 ? null : getDestination(kennel, number * 137, 1_000 + (number % 5) * 1_500);
    return buildRun({
      number,
      tz,
      start,
      id: `${kennel.id}-run-${number}`,
      kennelId: kennel.id,
      title: pickItem(TITLES, number),
      startAt: getTimestamp({ date, time: schedule.time ?? '18:00' }, tz),
      startName: start ? pickItem(START_NAMES, number) : '',
      gridCell: getGridCell(start ?? kennel),
      feeMinor: kennel.feeMinor ?? 0,
      currency: kennel.currency,
    });
  });
}

export function buildFictionalLiveRun({ id, lat, lng, tz, currency }: Kennel, now: number): Run {
  const startAt = now - 20 * MINUTE_MS;
  return buildRun({
    id: `${id}-live`,
    kennelId: id,
    title: 'The Surprise Run',
    start: { lat, lng },
    startAt,
    tz,
    currency,
    feeMinor: 0,
  });
}

export async function saveKennels(db: Firestore, kennels: Kennel[], runs: Run[]): Promise<void> {
  const batch = db.batch();
  for (const { id, ...fields } of kennels) batch.set(db.doc(`kennels/${id}`), fields);
  for (const { id, ...fields } of runs) batch.set(db.doc(`runs/${id}`), fields);
  await batch.commit();
}
