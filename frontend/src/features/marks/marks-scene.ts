import { containsPosition } from '@packhorn/domain/geo/bounds';
import { projectPosition } from '@packhorn/domain/geo/mercator';
import type { Position } from '@packhorn/domain/geo/position';
import { getDestination, interpolatePosition } from '@packhorn/domain/geo/sphere';
import { type Cluster, clusterItems } from '@packhorn/domain/marks/cluster';
import { getCompassPoint } from '@packhorn/domain/pack/direction';
import type { MarkGroup } from '@packhorn/domain/marks/mark-groups';
import type { SymbolDesign } from '@packhorn/domain/symbols/symbol';
import type { SceneLine, ScenePin, Viewport } from '@/platform/map-scene';
import { palette } from '@/theme';

export const MARK_PIN_SIZE = { width: 56, height: 56 };
export const MARK_BADGE_SIZE = 34;
const SMALL_BADGE_SIZE = 26;
const MIN_FULL_SIZE_ZOOM = 15;
const PIN_GAP_PX = 10;
const MARK_Z_INDEX = 8;
/** Above the start pin. */
const HAZARD_Z_INDEX = 16;
/** Above the runners' dots, and below a lost hasher's pin. */
const RAISED_Z_INDEX = 29;
const CALL_LINE_LENGTH_M = 80;
/** Pins are kept this many times the viewport's extent, so that a short pan shows no empty margin. */
const OVERSCAN_FACTOR = 1.4;

export interface MarkAppearance extends Pick<SymbolDesign, 'glyph' | 'color'> {
  isOfficial: boolean;
  badgeSize: number;
  bearingDeg: number | null;
  isCalled: boolean;
  /** How many other groups this pin covers. */
  coveredCount: number;
}

export interface MarksScene {
  pins: ScenePin<MarkAppearance>[];
  lines: SceneLine[];
  /** The groups of each pin; the pin's id is that of the first group's anchor. */
  clusters: Cluster<MarkGroup>[];
}

export function isNearViewport({ center, bounds }: Viewport, position: Position): boolean {
  return containsPosition(bounds, interpolatePosition(center, position, 1 / OVERSCAN_FACTOR));
}

function buildPin(
  cluster: Cluster<MarkGroup>,
  badgeSize: number,
  isRaised: boolean,
): ScenePin<MarkAppearance> {
  const [{ anchor, symbol, marks, call }] = cluster;
  const bearingDeg = (call ?? marks.find((mark) => mark.bearingDeg !== null))?.bearingDeg ?? null;
  const coveredCount = cluster.length - 1;
  const zIndex = anchor.meaning === 'hazard' ? HAZARD_Z_INDEX : MARK_Z_INDEX;
  const descriptions = [
    symbol.label,
    anchor.official && 'official',
    bearingDeg !== null && `${call ? 'on on to the' : 'pointing'} ${getCompassPoint(bearingDeg).name}`,
    coveredCount > 0 && `and ${coveredCount} more`,
  ];
  return {
    id: anchor.id,
    position: { lat: anchor.lat, lng: anchor.lng },
    accessibilityLabel: descriptions.filter(Boolean).join(', '),
    size: MARK_PIN_SIZE,
    zIndex: isRaised ? RAISED_Z_INDEX : zIndex,
    appearance: {
      glyph: symbol.glyph,
      color: symbol.color,
      isOfficial: anchor.official,
      badgeSize,
      bearingDeg,
      isCalled: call !== null,
      coveredCount,
    },
  };
}

function buildCallLines([{ anchor, call }]: Cluster<MarkGroup>): SceneLine[] {
  if (!call || call.bearingDeg === null) return [];
  const path = [
    { lat: anchor.lat, lng: anchor.lng },
    getDestination(anchor, call.bearingDeg, CALL_LINE_LENGTH_M),
  ];
  return [{ id: `call-${anchor.id}`, path, color: palette.good, width: 3 }];
}

/** Hazards still come before `raisedGroup`. */
function moveGroupToFront(groups: readonly MarkGroup[], raisedGroup: MarkGroup): MarkGroup[] {
  const hazards = groups.filter(({ anchor }) => anchor.meaning === 'hazard');
  return [...new Set([...hazards, raisedGroup, ...groups])];
}

/**
 * Where pins would overlap, the most important one stands for the rest. `groups` is the output of `groupMarks`.
 * `raisedGroup` is the one that the user stands at, which their own dot would otherwise cover.
 */
export function buildMarksScene(
  groups: readonly MarkGroup[],
  viewport: Viewport | null,
  raisedGroup: MarkGroup | null = null,
): MarksScene {
  // Clustering every group at half zoom steps keeps the pins the same while the map pans.
  const zoom = Math.floor((viewport?.zoom ?? MIN_FULL_SIZE_ZOOM - 1) * 2) / 2;
  const badgeSize = zoom >= MIN_FULL_SIZE_ZOOM ? MARK_BADGE_SIZE : SMALL_BADGE_SIZE;
  const clusters = clusterItems(raisedGroup ? moveGroupToFront(groups, raisedGroup) : groups, {
    radius: badgeSize + PIN_GAP_PX,
    getPoint: (group) => projectPosition(group.anchor, zoom),
  }).filter(([group]) => !viewport || isNearViewport(viewport, group.anchor));

  return {
    pins: clusters.map((cluster) =>
      buildPin(
        cluster,
        badgeSize,
        cluster.some((group) => group === raisedGroup),
      ),
    ),
    lines: clusters.flatMap(buildCallLines),
    clusters,
  };
}
