import { DAY_MS, MINUTE_MS } from '../constants';

/** A wall-clock reading: `date` is YYYY-MM-DD and `time` is HH:mm. */
export interface WallClock {
  date: string;
  time: string;
}

/** An older phone's zone database lacks these names, so each is read as an older one with the same clock. */
const OLDER_ZONE_NAMES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

// Constructing an Intl.DateTimeFormat is far slower than using one.
const formattersByZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-GB', {
      timeZone: OLDER_ZONE_NAMES[timeZone] ?? timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formattersByZone.set(timeZone, formatter);
  }
  return formatter;
}

export function getWallClock(timestamp: number, timeZone: string): WallClock {
  const parts = getFormatter(timeZone).formatToParts(timestamp);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

const parseAsUtc = ({ date, time }: WallClock): number => Date.parse(`${date}T${time}:00Z`);

export function getUtcOffsetMs(timestamp: number, timeZone: string): number {
  return parseAsUtc(getWallClock(timestamp, timeZone)) - Math.floor(timestamp / MINUTE_MS) * MINUTE_MS;
}

/** A time repeated by a clock change resolves to its first occurrence; a skipped time moves forward. */
export function getTimestamp(wallClock: WallClock, timeZone: string): number {
  const utc = parseAsUtc(wallClock);
  const withEarlierOffset = utc - getUtcOffsetMs(utc - DAY_MS, timeZone);
  const withLaterOffset = utc - getUtcOffsetMs(utc + DAY_MS, timeZone);
  const isExact = (candidate: number) => parseAsUtc(getWallClock(candidate, timeZone)) === utc;
  return [withEarlierOffset, withLaterOffset].find(isExact) ?? withEarlierOffset;
}
