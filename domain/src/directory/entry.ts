import { DAY_MS } from '../constants';
import type { Position } from '../geo/position';
import type { Kennel } from '../kennels/kennel';
import { formatRunTitle, type Run } from '../runs/run';
import { acceptsRsvps, getRunStatus, isUpcoming, type RunTimes } from '../runs/run-status';
import { getWallClock, type WallClock } from '../time/zoned-time';

/** How far back the index looks for a kennel's last run. */
export const RUN_HISTORY_WINDOW_MS = 365 * DAY_MS;
export const ACTIVE_WINDOW_DAYS = 90;
export const MAX_INDEXED_RUNS = 250;
/** The index is public, so a start is rounded to a twentieth of a degree, about 5 km. */
const AREA_CELLS_PER_DEGREE = 20;

/** `date` and `time` are local to the run. */
export interface DirectoryRun extends RunTimes, WallClock {
  id: string;
  /** Includes the run's number. */
  title: string;
  tz: string;
  /** The rounded start, or null while it is to be announced. */
  area: Position | null;
}

/** What the directory index holds about a kennel. Nothing in it goes wrong as time passes. */
export interface DirectoryEntry extends Pick<
  Kennel,
  'id' | 'name' | 'shortName' | 'city' | 'region' | 'country' | 'lat' | 'lng' | 'tz' | 'schedule'
> {
  /** The start of the last run that had finished when the entry was built. See `getLastRunTime`. */
  lastRunAt: number | null;
  /** The runs that were upcoming when the entry was built, soonest first, cancelled ones included. */
  runs: DirectoryRun[];
}

const roundCoordinate = (degrees: number) =>
  Math.round(degrees * AREA_CELLS_PER_DEGREE) / AREA_CELLS_PER_DEGREE;

function toDirectoryRun(run: Run): DirectoryRun {
  const { id, tz, start, startAt, startedAt, finishedAt, cancelledAt } = run;
  return {
    id,
    title: formatRunTitle(run),
    tz,
    ...getWallClock(startAt, tz),
    area: start && { lat: roundCoordinate(start.lat), lng: roundCoordinate(start.lng) },
    startAt,
    startedAt,
    finishedAt,
    cancelledAt,
  };
}

export function getLastRunTime(
  { lastRunAt, runs }: { lastRunAt: number | null; runs: readonly RunTimes[] },
  now: number,
): number | null {
  return runs
    .filter((run) => getRunStatus(run, now) === 'finished')
    .reduce((latest, { startAt }) => Math.max(latest ?? startAt, startAt), lastRunAt);
}

export function buildDirectoryEntry(kennel: Kennel, runs: readonly Run[], now: number): DirectoryEntry {
  const { id, name, shortName, city, region, country, lat, lng, tz, schedule } = kennel;
  return {
    id,
    name,
    shortName,
    city,
    region,
    country,
    lat,
    lng,
    tz,
    schedule,
    lastRunAt: getLastRunTime({ lastRunAt: null, runs }, now),
    runs: runs
      .filter((run) => isUpcoming(run, now))
      .sort((a, b) => a.startAt - b.startAt || (a.id < b.id ? -1 : 1))
      .slice(0, MAX_INDEXED_RUNS)
      .map(toDirectoryRun),
  };
}

/** The live and future runs that are not cancelled. */
export const listPostedRuns = (entry: DirectoryEntry, now: number): DirectoryRun[] =>
  entry.runs.filter((run) => acceptsRsvps(run, now));

export function isActive(entry: DirectoryEntry, now: number): boolean {
  const hasRecentRun = (getLastRunTime(entry, now) ?? -Infinity) >= now - ACTIVE_WINDOW_DAYS * DAY_MS;
  return hasRecentRun || listPostedRuns(entry, now).length > 0;
}
