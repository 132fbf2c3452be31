import simplify from 'simplify-js';
import { splitIntoBatches } from '../collections';
import type { Position } from '../geo/position';
import { getDistanceM } from '../geo/sphere';
import { UserError } from '../user-error';
import { createPlaneProjection } from './plane-projection';
import { countPoints, MAX_POINTS_PER_LINE, type Segments } from './trail-line';

const TOLERANCES_M = [2, 4, 8, 16, 32];
/** Bounds the recursion depth and the quadratic worst case of Douglas-Peucker. */
const SIMPLIFY_BATCH_SIZE = 1_000;
/** A device starts a new segment after every pause; a gap this short is not a break in the trail. */
const MAX_JOINED_GAP_M = 30;

/** Devices write 0,0 when they have no fix. */
const hasFix = ({ lat, lng }: Position) => lat !== 0 || lng !== 0;

function joinAdjacentSegments(segments: Segments): Segments {
  const joinedSegments: Position[][] = [];
  for (const segment of segments) {
    segment.filter(hasFix).forEach(({ lat, lng }, index) => {
      const previous = joinedSegments.at(-1)?.at(-1);
      const startsSegment =
        !previous || (index === 0 && getDistanceM(previous, { lat, lng }) > MAX_JOINED_GAP_M);
      if (startsSegment) joinedSegments.push([]);
      joinedSegments.at(-1)?.push({ lat, lng });
    });
  }
  return joinedSegments.filter((segment) => segment.length > 1);
}

function simplifyPositions(positions: Position[], toleranceM: number): Position[] {
  if (!positions[0]) return [];
  const projectToPlane = createPlaneProjection(positions[0]);
  const positionsByPoint = new Map(positions.map((position) => [projectToPlane(position), position]));
  return simplify([...positionsByPoint.keys()], toleranceM).flatMap(
    (point) => positionsByPoint.get(point) ?? [],
  );
}

/** Reduces a recorded or imported path to the finest shape that fits in a trail line. */
export function simplifySegments(segments: Segments): Segments {
  let simplified = joinAdjacentSegments(segments);
  for (const toleranceM of TOLERANCES_M) {
    simplified = simplified.map((segment) =>
      splitIntoBatches(segment, SIMPLIFY_BATCH_SIZE).flatMap((batch) => simplifyPositions(batch, toleranceM)),
    );
    if (countPoints(simplified) <= MAX_POINTS_PER_LINE) return simplified;
  }
  throw new UserError('This track is too long for one trail. Trim it to the part that the pack will run.');
}
