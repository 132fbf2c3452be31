import type { MapMark } from '@packhorn/domain/marks/mark';
import { groupMarks, type MarkGroup } from '@packhorn/domain/marks/mark-groups';
import type { MarkSymbol } from '@packhorn/domain/symbols/symbol';
import { createMapLayer, type MapLayer } from '@/components/map/map-layer';
import type { Viewport } from '@/platform/map-scene';
import { palette } from '@/theme';
import { MarkPin } from './MarkPin';
import { buildMarksScene } from './marks-scene';

const PICKING_CIRCLE_RADIUS_M = 8;

/** `onMarksPress` receives the ids of all the marks that the pressed pin stands for. */
export function createMarkGroupsLayer(
  groups: readonly MarkGroup[],
  viewport: Viewport | null,
  onMarksPress?: (markIds: string[]) => void,
): MapLayer {
  const scene = buildMarksScene(groups, viewport);

  function handlePinPress(pin: { id: string }): void {
    const cluster = scene.clusters.find(([group]) => group.anchor.id === pin.id) ?? [];
    onMarksPress?.(cluster.flatMap((group) => group.marks.map((mark) => mark.id)));
  }

  return createMapLayer({
    name: 'mark',
    scene,
    PinView: MarkPin,
    onPinPress: onMarksPress && handlePinPress,
  });
}

/** Replaces the pins with circles while the user picks a position, because a native marker swallows taps. */
export function createPickingLayer({ pins, lines }: MapLayer): MapLayer {
  const circles = pins.map(({ id, position }) => ({
    id,
    center: position,
    radiusM: PICKING_CIRCLE_RADIUS_M,
    strokeColor: palette.page,
    fillColor: palette.action,
  }));
  return { pins: [], lines, circles };
}

interface MarksLayerOptions {
  marks: readonly MapMark[];
  symbols: readonly MarkSymbol[];
  viewport: Viewport | null;
}

/** Marks that cannot be pressed, for a replay, the TV and share links. */
export function createMarksLayer({ marks, symbols, viewport }: MarksLayerOptions): MapLayer {
  return createMarkGroupsLayer(groupMarks(marks, symbols), viewport);
}
