import type { Position } from '../geo/position';
import { getDistanceM, interpolatePosition } from '../geo/sphere';
import { createPlaneProjection } from './plane-projection';
import type { Segments } from './trail-line';

interface Edge {
  from: Position;
  to: Position;
  /** The distance along the path to `from`. */
  offsetM: number;
  lengthM: number;
}

/** A path whose positions are addressed by their offset: the distance along it from its first point. */
export interface MeasuredPath {
  edges: Edge[];
  lengthM: number;
}

export function measurePath(segments: Segments): MeasuredPath {
  const edges: Edge[] = [];
  let offsetM = 0;
  for (const segment of segments) {
    segment.forEach((to, index) => {
      const from = segment[index - 1];
      if (!from) return;
      const lengthM = getDistanceM(from, to);
      edges.push({ from, to, offsetM, lengthM });
      offsetM += lengthM;
    });
  }
  return { edges, lengthM: offsetM };
}

interface OffsetSearch {
  radiusM: number;
  minOffsetM?: number;
  maxOffsetM?: number;
}

/** The offset in the given range that is nearest to `position`, or null if none lies within `radiusM`. */
export function findNearestOffsetM(
  path: MeasuredPath,
  position: Position,
  { radiusM, minOffsetM = 0, maxOffsetM = Infinity }: OffsetSearch,
): number | null {
  const projectToPlane = createPlaneProjection(position);
  let nearestOffsetM: number | null = null;
  let nearestDistanceM = radiusM;
  for (const { from, to, offsetM, lengthM } of path.edges) {
    if (lengthM === 0 || offsetM + lengthM < minOffsetM || offsetM > maxOffsetM) continue;
    const start = projectToPlane(from);
    const end = projectToPlane(to);
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const perpendicularFraction = -(start.x * deltaX + start.y * deltaY) / (deltaX ** 2 + deltaY ** 2);
    const minFraction = Math.max(0, (minOffsetM - offsetM) / lengthM);
    const maxFraction = Math.min(1, (maxOffsetM - offsetM) / lengthM);
    const fraction = Math.max(minFraction, Math.min(maxFraction, perpendicularFraction));
    const distanceM = Math.sqrt((start.x + deltaX * fraction) ** 2 + (start.y + deltaY * fraction) ** 2);
    if (distanceM < nearestDistanceM) {
      nearestDistanceM = distanceM;
      nearestOffsetM = offsetM + lengthM * fraction;
    }
  }
  return nearestOffsetM;
}

/** The part of a path between two offsets. */
export interface OffsetRange {
  startM: number;
  endM: number;
}

function getEdgePosition({ from, to, offsetM, lengthM }: Edge, targetOffsetM: number): Position {
  if (targetOffsetM <= offsetM) return from;
  if (targetOffsetM >= offsetM + lengthM) return to;
  return interpolatePosition(from, to, (targetOffsetM - offsetM) / lengthM);
}

export function slicePath(path: MeasuredPath, { startM, endM }: OffsetRange): Segments {
  const segments: Position[][] = [];
  for (const edge of path.edges) {
    if (edge.offsetM + edge.lengthM <= startM) continue;
    if (edge.offsetM >= endM) break;
    if (segments.at(-1)?.at(-1) !== edge.from) segments.push([getEdgePosition(edge, startM)]);
    segments.at(-1)?.push(getEdgePosition(edge, endM));
  }
  return segments;
}

/** The path's points, with more between them wherever they are over `maxSpacingM` apart. */
export function samplePath(path: MeasuredPath, maxSpacingM: number): Position[] {
  const positions: Position[] = [];
  for (const edge of path.edges) {
    if (positions.at(-1) !== edge.from) positions.push(edge.from);
    for (let distanceM = maxSpacingM; distanceM < edge.lengthM; distanceM += maxSpacingM) {
      positions.push(getEdgePosition(edge, edge.offsetM + distanceM));
    }
    positions.push(edge.to);
  }
  return positions;
}
