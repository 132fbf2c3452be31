import { type DirectoryEntry, type DirectoryRun, isActive, listPostedRuns } from '../directory/entry';
import type { Position } from '../geo/position';
import { getDistanceM } from '../geo/sphere';
import { getRunStatus } from '../runs/run-status';
import { createDayMatcher } from './day-matcher';
import { type Filters, hasDayFilter } from './filters';

export const RESULT_MODES = ['kennels', 'runs'] as const;
export type ResultMode = (typeof RESULT_MODES)[number];

/** Most prominent first. `usual` is a kennel that usually runs on the chosen days but has posted nothing for them. */
export const RESULT_STATUSES = ['live', 'posted', 'listed', 'usual'] as const;
export type ResultStatus = (typeof RESULT_STATUSES)[number];

/** One row of the list, which is also one unit of a pin's count. */
export interface ExploreResult extends Position {
  id: string;
  kennel: DirectoryEntry;
  /** The result's own run in `runs` mode, and the kennel's next matching run in `kennels` mode. */
  run: DirectoryRun | null;
  /** A copy of `run.date`, so that grouping the list after a pan does not dereference every run. */
  runDate: string | null;
  status: ResultStatus;
  isFollowed: boolean;
  /** Null without an origin. */
  distanceM: number | null;
}

export interface ResultQuery {
  mode: ResultMode;
  filters: Filters;
  /** Distances are measured from here. Without it, `filters.maxDistanceM` has no effect. */
  origin: Position | null;
  followedIds: ReadonlySet<string>;
  now: number;
}

const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

function compareKennelResults(a: ExploreResult, b: ExploreResult): number {
  return (
    Number(a.status === 'usual') - Number(b.status === 'usual') ||
    (a.distanceM ?? 0) - (b.distanceM ?? 0) ||
    RESULT_STATUSES.indexOf(a.status) - RESULT_STATUSES.indexOf(b.status) ||
    Number(b.isFollowed) - Number(a.isFollowed) ||
    compareText(a.kennel.name, b.kennel.name)
  );
}

function compareRunResults(a: ExploreResult, b: ExploreResult): number {
  const timeOrder = a.run && b.run ? compareText(a.run.date, b.run.date) || a.run.startAt - b.run.startAt : 0;
  return timeOrder || compareKennelResults(a, b);
}

/** Filters and orders the whole directory. The results of one viewport are a subsequence of these. */
export function listResults(entries: readonly DirectoryEntry[], query: ResultQuery): ExploreResult[] {
  const { mode, filters, origin, followedIds, now } = query;
  const { matchesRun, matchesSchedule } = createDayMatcher(filters, now);
  const statusWithoutRun = hasDayFilter(filters) ? 'usual' : 'listed';

  function createResult(kennel: DirectoryEntry, run: DirectoryRun | null): ExploreResult {
    const ownRun = mode === 'runs' ? run : null;
    const position = ownRun?.area ?? kennel;
    const runStatus = run && (getRunStatus(run, now) === 'live' ? 'live' : 'posted');
    return {
      id: ownRun ? `run-${ownRun.id}` : `kennel-${kennel.id}`,
      lat: position.lat,
      lng: position.lng,
      kennel,
      run,
      runDate: run && run.date,
      status: runStatus ?? statusWithoutRun,
      isFollowed: followedIds.has(kennel.id),
      distanceM: origin && getDistanceM(origin, position),
    };
  }

  function listKennelResults(kennel: DirectoryEntry): ExploreResult[] {
    if (filters.isFollowedOnly && !followedIds.has(kennel.id)) return [];
    if (filters.isActiveOnly && !isActive(kennel, now)) return [];
    const runs = listPostedRuns(kennel, now).filter((run) => matchesRun(run, kennel));
    if (runs.length > 0)
      return (mode === 'runs' ? runs : runs.slice(0, 1)).map((run) => createResult(kennel, run));
    const isIncluded = statusWithoutRun === 'usual' ? matchesSchedule(kennel) : mode === 'kennels';
    return isIncluded ? [createResult(kennel, null)] : [];
  }

  return entries
    .flatMap(listKennelResults)
    .filter(({ distanceM }) => (distanceM ?? 0) <= (filters.maxDistanceM ?? Infinity))
    .sort(mode === 'runs' ? compareRunResults : compareKennelResults);
}

/** Returns the `count` items closest to `position`, nearest first. */
export function findNearest<T extends Position>(items: readonly T[], position: Position, count: number): T[] {
  let nearest: { item: T; distanceM: number }[] = [];
  for (const item of items) {
    const distanceM = getDistanceM(position, item);
    if (distanceM < (nearest[count - 1]?.distanceM ?? Infinity))
      nearest = [...nearest, { item, distanceM }].sort((a, b) => a.distanceM - b.distanceM).slice(0, count);
  }
  return nearest.map(({ item }) => item);
}
