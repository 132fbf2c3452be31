import { indexById } from '../collections';
import { ON_ON_CALL_SYMBOL } from '../symbols/legend';
import type { MarkSymbol, Meaning } from '../symbols/symbol';
import { createPlaneProjection } from '../trail/plane-projection';
import { type Cluster, clusterItems } from './cluster';
import type { MapMark } from './mark';

/** Two phones at one chalk mark disagree by up to about this much. */
export const SAME_MARK_RADIUS_M = 25;

/** Which mark stays on the map when several overlap; lowest first. */
const PRIORITY_BY_MEANING: Record<Meaning, number> = {
  hazard: 0,
  stop: 1,
  finish: 2,
  check: 3,
  falseTrail: 4,
  other: 5,
  onTrail: 6,
};

/** The marks that record one chalk mark on the ground. */
export interface MarkGroup<T extends MapMark = MapMark> {
  /** The official mark, or else the earliest. It gives the group its id and position. */
  anchor: T;
  symbol: MarkSymbol;
  /** Includes `anchor` and any calls. */
  marks: Cluster<T>;
  /** The latest "on on" call at a check. */
  call: T | null;
}

export const isCall = (mark: MapMark): boolean => mark.typeId === ON_ON_CALL_SYMBOL.id;

function isSameChalkMark(anchor: MapMark, mark: MapMark): boolean {
  if (isCall(mark)) return anchor.meaning === 'check' || isCall(anchor);
  // A hare who lays two marks close together means two marks.
  if (anchor.official && mark.official) return false;
  return anchor.typeId === mark.typeId || (anchor.meaning === 'check' && mark.meaning === 'check');
}

function comparePriority(a: MapMark, b: MapMark): number {
  return (
    PRIORITY_BY_MEANING[a.meaning] - PRIORITY_BY_MEANING[b.meaning] ||
    Number(b.official) - Number(a.official) ||
    a.at - b.at
  );
}

function findLatestCall<T extends MapMark>(marks: readonly T[]): T | null {
  return marks.reduce<T | null>(
    (latest, mark) => (isCall(mark) && mark.at >= (latest?.at ?? 0) ? mark : latest),
    null,
  );
}

/** Merges marks of the same thing, most important group first. A mark whose symbol is not loaded is left out. */
export function groupMarks<T extends MapMark>(
  marks: readonly T[],
  symbols: readonly MarkSymbol[],
): MarkGroup<T>[] {
  const symbolsById = indexById(symbols);
  const sortedMarks = marks.filter((mark) => symbolsById.has(mark.typeId)).sort(comparePriority);
  if (!sortedMarks[0]) return [];

  const clusters = clusterItems<T>(sortedMarks, {
    radius: SAME_MARK_RADIUS_M,
    getPoint: createPlaneProjection(sortedMarks[0]),
    canJoin: isSameChalkMark,
  });
  return clusters.flatMap((cluster) => {
    const symbol = symbolsById.get(cluster[0].typeId);
    return symbol ? { anchor: cluster[0], symbol, marks: cluster, call: findLatestCall(cluster) } : [];
  });
}
