import { z } from 'zod';
import { MINUTE_MS } from '../constants';
import type { Position } from '../geo/position';
import { getDistanceM } from '../geo/sphere';
import type { Fix } from './track-point';

const ARRIVAL_RADIUS_M = 150;
const DEPARTURE_RADIUS_M = 500;
/** Long enough that a trail which only passes the finish does not stop tracking. */
const MIN_STAY_MS = 5 * MINUTE_MS;

export const arrivalSchema = z.object({
  /** A runner counts as `onTrail` only after leaving the start, so that travelling to the run is not a finish. */
  phase: z.enum(['beforeStart', 'atStart', 'onTrail']),
  /** When the runner's current stay at a finish began. */
  arrivedAt: z.number().nullable(),
});
export type Arrival = z.infer<typeof arrivalSchema>;

export const INITIAL_ARRIVAL: Arrival = { phase: 'beforeStart', arrivedAt: null };

export interface TrailEnds {
  start: Position | null;
  /** The hare's On Inn mark, for a trail that does not return to `start`. */
  onInn: Position | null;
  startAt: number;
}

export function isAtFinish(
  { start, onInn }: Pick<TrailEnds, 'start' | 'onInn'>,
  position: Position,
): boolean {
  return [start, onInn].some((finish) => finish && getDistanceM(finish, position) <= ARRIVAL_RADIUS_M);
}

export function updateArrival(arrival: Arrival, { start, onInn, startAt }: TrailEnds, point: Fix): Arrival {
  if (!start) return arrival;
  if (arrival.phase === 'onTrail') {
    const arrivedAt = isAtFinish({ start, onInn }, point) ? (arrival.arrivedAt ?? point.t) : null;
    return { phase: 'onTrail', arrivedAt };
  }
  const distanceM = getDistanceM(start, point);
  if (distanceM <= ARRIVAL_RADIUS_M) return { phase: 'atStart', arrivedAt: null };
  const hasDeparted = arrival.phase === 'atStart' && distanceM > DEPARTURE_RADIUS_M && point.t >= startAt;
  return hasDeparted ? { phase: 'onTrail', arrivedAt: null } : arrival;
}

export function hasReachedOnInn({ arrivedAt }: Arrival, time: number): boolean {
  return arrivedAt !== null && time - arrivedAt >= MIN_STAY_MS;
}
