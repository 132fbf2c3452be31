import type { PixelPoint, PixelSize } from '@packhorn/domain/geo/mercator';

export const LABEL_HEIGHT_PX = 20;
export const LABEL_PADDING_PX = 6;
export const MAX_LABEL_COUNT = 24;

const MAX_NAME_WIDTH_PX = 124;
/** A label may cover this much of a dot's edge. Otherwise runners in single file would get no names. */
const DOT_RIM_PX = 4;

/** In order of preference. A `topLeft` label sits above the dot and extends to the left. */
const LABEL_SIDES = [
  'top',
  'bottom',
  'right',
  'left',
  'topLeft',
  'topRight',
  'bottomLeft',
  'bottomRight',
] as const;
export type LabelSide = (typeof LABEL_SIDES)[number];

export interface Rectangle extends PixelPoint, PixelSize {}

export interface LabelRequest {
  id: string;
  /** The dot's centre in the map's pixels. */
  center: PixelPoint;
  dotSize: number;
  labelWidth: number;
  /** An essential label may cover an obstacle when no side is free. It never covers another label. */
  isEssential: boolean;
}

function estimateCharacterWidth(character: string): number {
  if (/[ .,:;'!·fijlrtI]/.test(character)) return 4.5;
  if (/[mwMW]|[^\u0020-\u052f]/.test(character)) return 12.5;
  return character === character.toLowerCase() ? 7.4 : 9;
}

/** An upper estimate for the `tag` text style, because a native marker needs its size before it is drawn. */
export function estimateTextWidth(text: string): number {
  return Math.ceil([...text].reduce((width, character) => width + estimateCharacterWidth(character), 0));
}

/** A longer name is cut short with an ellipsis. */
export const estimateNameWidth = (name: string): number =>
  Math.min(MAX_NAME_WIDTH_PX, estimateTextWidth(name));

/** The part of a dot that a label must not cover. */
export function getDotRectangle({ center, dotSize }: Pick<LabelRequest, 'center' | 'dotSize'>): Rectangle {
  const side = dotSize - 2 * DOT_RIM_PX;
  return { x: center.x - side / 2, y: center.y - side / 2, width: side, height: side };
}

/** The label's top left corner, relative to the dot's centre. */
function getLabelOffset(side: LabelSide, dotSize: number, labelWidth: number): PixelPoint {
  const radius = dotSize / 2;
  const above = -radius - LABEL_HEIGHT_PX;
  switch (side) {
    case 'top':
      return { x: -labelWidth / 2, y: above };
    case 'bottom':
      return { x: -labelWidth / 2, y: radius };
    case 'right':
      return { x: radius, y: -LABEL_HEIGHT_PX / 2 };
    case 'left':
      return { x: -radius - labelWidth, y: -LABEL_HEIGHT_PX / 2 };
    case 'topLeft':
      return { x: radius - labelWidth, y: above };
    case 'topRight':
      return { x: -radius, y: above };
    case 'bottomLeft':
      return { x: radius - labelWidth, y: radius };
    case 'bottomRight':
      return { x: -radius, y: radius };
  }
}

export function getLabelRectangle({ center, dotSize, labelWidth }: LabelRequest, side: LabelSide): Rectangle {
  const offset = getLabelOffset(side, dotSize, labelWidth);
  return { x: center.x + offset.x, y: center.y + offset.y, width: labelWidth, height: LABEL_HEIGHT_PX };
}

/** Rectangles that only touch, to within rounding, do not overlap. */
export function hasOverlap(a: Rectangle, b: Rectangle): boolean {
  const overlapX = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const overlapY = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return overlapX > 0.5 && overlapY > 0.5;
}

function isInside({ x, y, width, height }: Rectangle, mapSize: PixelSize): boolean {
  return x >= 0 && y >= 0 && x + width <= mapSize.width && y + height <= mapSize.height;
}

/** Places labels greedily in the order of `requests`. A label with no free side has no entry. */
export function placeLabels(
  requests: readonly LabelRequest[],
  obstacles: readonly Rectangle[],
  mapSize: PixelSize,
): Map<string, LabelSide> {
  const sidesById = new Map<string, LabelSide>();
  const labels: Rectangle[] = [];

  for (const request of requests) {
    if (labels.length === MAX_LABEL_COUNT) break;
    const candidates = LABEL_SIDES.map((side) => ({ side, area: getLabelRectangle(request, side) })).filter(
      ({ area }) => isInside(area, mapSize) && !labels.some((label) => hasOverlap(area, label)),
    );
    const freeCandidate = candidates.find(
      ({ area }) => !obstacles.some((obstacle) => hasOverlap(area, obstacle)),
    );
    const placement = freeCandidate ?? (request.isEssential ? candidates[0] : undefined);
    if (!placement) continue;
    sidesById.set(request.id, placement.side);
    labels.push(placement.area);
  }
  return sidesById;
}

/** The size of a pin that holds a dot and its label, and the anchor that puts the dot on the position. */
export function getPinGeometry(
  dotSize: number,
  label: { side: LabelSide; width: number } | null,
): { size: PixelSize; anchor: PixelPoint } {
  if (!label) return { size: { width: dotSize, height: dotSize }, anchor: { x: 0.5, y: 0.5 } };
  const radius = dotSize / 2;
  const { x, y } = getLabelOffset(label.side, dotSize, label.width);
  const left = Math.min(x, -radius);
  const top = Math.min(y, -radius);
  const size = {
    width: Math.max(x + label.width, radius) - left,
    height: Math.max(y + LABEL_HEIGHT_PX, radius) - top,
  };
  return { size, anchor: { x: -left / size.width, y: -top / size.height } };
}
