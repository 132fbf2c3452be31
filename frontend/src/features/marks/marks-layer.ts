import type { MapMark } from '@packhorn/domain/marks/mark';
import { groupMarks } from '@packhorn/domain/marks/mark-groups';
import type { MarkSymbol } from '@packhorn/domain/symbols/symbol';
import { getMetresPerPixel } from '@packhorn/domain/trail/plane-projection';
import { createMapLayer, type MapLayer } from '@/components/map/map-layer';
import type { Viewport } from '@/platform/map-scene';
import { palette } from '@/theme';
import { MarkPin } from './MarkPin';
import { buildMarksScene, type MarksScene } from './marks-scene';

const PICKING_CIRCLE_RADIUS_PX = 7;

/** `onMarksPress` receives the ids of all the marks that the pressed pin stands for. */
export function createMarksSceneLayer(
  scene: MarksScene,
  onMarksPress?: (markIds: string[]) => void,
): MapLayer {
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
export function createPickingLayer({ pins, lines }: MapLayer, viewport: Viewport | null): MapLayer {
  const metresPerPixel = viewport ? getMetresPerPixel(viewport.center, viewport.zoom) : 1;
  const circles = pins.map(({ id, position }) => ({
    id,
    center: position,
    radiusM: PICKING_CIRCLE_RADIUS_PX * metresPerPixel,
    strokeColor: palette.page,
    fillColor: palette.caution,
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
  return createMarksSceneLayer(buildMarksScene(groupMarks(marks, symbols), viewport));
}
