import simplify from 'simplify-js';
import type { PixelPoint } from '../geo/mercator';
import type { Stroke } from './symbol';

/** The side of the square in which every symbol is drawn. */
export const SYMBOL_BOX_SIZE = 100;
export const MAX_POINTS_PER_STROKE = 48;

/** In symbol box units; removes the tremor of a finger. */
const SIMPLIFY_TOLERANCE = 0.9;
/** A sharper turn than this is an intended corner and is not rounded. */
const CORNER_ANGLE_RAD = Math.PI / 3;

/** The extent of the library's symbols, in symbol box units. */
const FITTED_EXTENT = 80;
const MAX_FIT_SCALE = 4;

const toBoxCoordinate = (value: number) => Math.round(Math.max(0, Math.min(SYMBOL_BOX_SIZE, value)));

/** Reduces touch points in symbol box units to a stroke within the stored bounds. */
export function createStroke(touchPoints: PixelPoint[]): Stroke {
  let points = simplify(touchPoints, SIMPLIFY_TOLERANCE);
  for (let tolerance = SIMPLIFY_TOLERANCE; points.length > MAX_POINTS_PER_STROKE; tolerance *= 1.5) {
    points = simplify(points, tolerance);
  }
  return { points: points.map(({ x, y }) => ({ x: toBoxCoordinate(x), y: toBoxCoordinate(y) })) };
}

/** Centres and scales a drawing to fill the box, so that a small one stays legible at map size. */
export function fitStrokes(strokes: readonly Stroke[]): Stroke[] {
  const allPoints = strokes.flatMap(({ points }) => points);
  const getRange = (values: number[]) => ({ min: Math.min(...values), max: Math.max(...values) });
  const xRange = getRange(allPoints.map(({ x }) => x));
  const yRange = getRange(allPoints.map(({ y }) => y));
  const extent = Math.max(xRange.max - xRange.min, yRange.max - yRange.min);
  const scale = Math.min(MAX_FIT_SCALE, FITTED_EXTENT / extent);
  const fitCoordinate = (value: number, { min, max }: typeof xRange) =>
    toBoxCoordinate(SYMBOL_BOX_SIZE / 2 + (value - (min + max) / 2) * scale);
  return strokes.map(({ points }) => ({
    points: points.map(({ x, y }) => ({ x: fitCoordinate(x, xRange), y: fitCoordinate(y, yRange) })),
  }));
}

function isCorner(previous: PixelPoint, point: PixelPoint, next: PixelPoint): boolean {
  const turn =
    Math.atan2(next.y - point.y, next.x - point.x) - Math.atan2(point.y - previous.y, point.x - previous.x);
  return Math.cos(turn) < Math.cos(CORNER_ANGLE_RAD);
}

const formatPoint = ({ x, y }: PixelPoint) => `${x} ${y}`;
const formatMidpoint = (a: PixelPoint, b: PixelPoint) => `${(a.x + b.x) / 2} ${(a.y + b.y) / 2}`;

function buildStrokePath({ points }: Stroke): string {
  const commands = points.map((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    // The short line makes a single tap draw a dot.
    if (!previous) return `M${formatPoint(point)}l0.01 0`;
    if (!next || isCorner(previous, point, next)) return `L${formatPoint(point)}`;
    return `L${formatMidpoint(previous, point)}Q${formatPoint(point)} ${formatMidpoint(point, next)}`;
  });
  return commands.join('');
}

/** SVG path data that rounds gentle bends and keeps corners. */
export function buildStrokesPath(strokes: readonly Stroke[]): string {
  return strokes.map(buildStrokePath).join('');
}
