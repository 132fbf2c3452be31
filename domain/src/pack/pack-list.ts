import { indexById } from '../collections';
import type { Position } from '../geo/position';
import { getAlertPosition, type LostAlert } from '../lost/lost-alert';
import type { Runner } from '../tracking/pack-state';
import { isStale } from '../tracking/runner-status';
import { UNKNOWN_HASH_NAME } from '../users/user';

/** `in` has stopped tracking, and `untracked` is in the pack with no position to show. */
export type PackStatus = 'lost' | 'stale' | 'out' | 'standing' | 'in' | 'untracked';

export interface TimedPosition extends Position {
  t: number;
}

/** Everything known about one person in a run. */
export interface PackEntry {
  userId: string;
  hashName: string;
  isHare: boolean;
  status: PackStatus;
  /** The newer of the last track point and the lost alert's position. */
  position: TimedPosition | null;
  runner: Runner | null;
  alert: LostAlert | null;
}

export type LocatedPackEntry = PackEntry & { position: TimedPosition };

interface PackSources {
  runners: readonly Runner[];
  openAlerts: readonly LostAlert[];
  /** The checked-in and the senders of alerts, who may have no track. */
  people: readonly { id: string; hashName: string }[];
  hareIds: readonly string[];
  now: number;
}

export const isLocated = (entry: PackEntry): entry is LocatedPackEntry => entry.position !== null;

export const isStillOut = ({ status }: PackEntry): boolean => status !== 'in' && status !== 'untracked';

function getStatus(runner: Runner | null, alert: LostAlert | null, now: number): PackStatus {
  if (alert) return 'lost';
  if (!runner) return 'untracked';
  if (runner.activity === 'finished') return 'in';
  if (isStale(runner, now)) return 'stale';
  return runner.activity === 'standing' ? 'standing' : 'out';
}

function getLatestPosition(runner: Runner | null, alert: LostAlert | null): TimedPosition | null {
  const alertPosition = alert && getAlertPosition(alert);
  return runner && (!alertPosition || runner.position.t > alertPosition.t) ? runner.position : alertPosition;
}

/** One entry per person, in no particular order. */
export function buildPackList({ runners, openAlerts, people, hareIds, now }: PackSources): PackEntry[] {
  const runnersById = indexById(runners);
  const alertsById = indexById(openAlerts);
  const peopleById = indexById(people);
  const userIds = new Set([...runnersById.keys(), ...alertsById.keys(), ...peopleById.keys()]);

  return [...userIds].map((userId) => {
    const runner = runnersById.get(userId) ?? null;
    const alert = alertsById.get(userId) ?? null;
    return {
      userId,
      hashName: runner?.hashName ?? peopleById.get(userId)?.hashName ?? UNKNOWN_HASH_NAME,
      isHare: hareIds.includes(userId),
      status: getStatus(runner, alert, now),
      position: getLatestPosition(runner, alert),
      runner,
      alert,
    };
  });
}
