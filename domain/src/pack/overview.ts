import { PACK_JOIN_RADIUS_M } from '../constants';
import { type Bounds, containsPosition, getBounds } from '../geo/bounds';
import type { Position } from '../geo/position';
import { getDestination, getDistanceM } from '../geo/sphere';
import { isLocated, isStillOut, type PackEntry } from './pack-list';

const MIN_MARGIN_M = 80;
const MARGIN_FRACTION = 0.08;
/** The overview zooms in again once the pack fits in this fraction of it. */
const SHRINK_FRACTION = 0.6;

interface OverviewSources {
  others: readonly PackEntry[];
  ownPosition: Position | null;
  start: Position | null;
}

/** Leaves out a user who is watching from home, because fitting them in would shrink the pack to a point. */
export function addNearbyOwnPosition(positions: Position[], ownPosition: Position | null): Position[] {
  if (!ownPosition) return positions;
  const isNear = positions.some((position) => getDistanceM(position, ownPosition) <= PACK_JOIN_RADIUS_M);
  return isNear || positions.length === 0 ? [...positions, ownPosition] : positions;
}

/** Everyone still out, or else the start and those who are in. */
export function listOverviewPositions({ others, ownPosition, start }: OverviewSources): Position[] {
  const located = others.filter(isLocated);
  const stillOut = located.filter(isStillOut);
  const positions: Position[] = (stillOut.length > 0 ? stillOut : located).map(({ position }) => position);
  if (start && stillOut.length === 0) positions.push(start);
  return addNearbyOwnPosition(positions, ownPosition);
}

function getDiagonalM({ south, west, north, east }: Bounds): number {
  return getDistanceM({ lat: south, lng: west }, { lat: north, lng: east });
}

function getPaddedBounds(positions: readonly Position[]): Bounds | null {
  const bounds = getBounds(positions);
  if (!bounds) return null;
  const marginM = Math.max(MIN_MARGIN_M, MARGIN_FRACTION * getDiagonalM(bounds));
  return getBounds([
    ...positions,
    getDestination({ lat: bounds.south, lng: bounds.west }, 225, marginM),
    getDestination({ lat: bounds.north, lng: bounds.east }, 45, marginM),
  ]);
}

/** Returns `current` itself while it still frames `positions` well, so that the map is not always moving. */
export function updateOverviewBounds(current: Bounds | null, positions: readonly Position[]): Bounds | null {
  const next = getPaddedBounds(positions);
  if (!next) return current;
  const isFramed =
    current &&
    positions.every((position) => containsPosition(current, position)) &&
    getDiagonalM(next) >= SHRINK_FRACTION * getDiagonalM(current);
  return isFramed ? current : next;
}
