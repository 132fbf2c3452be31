import type { ChalkColor } from '@packhorn/domain/symbols/symbol';
import { decodeSegments } from '@packhorn/domain/trail/segment-codec';
import type { MapLine, Segments } from '@packhorn/domain/trail/trail-line';
import { createMapLayer, type MapLayer } from '@/components/map/map-layer';
import type { SceneLine } from '@/platform/map-scene';
import { CHALK_COLOR_VALUES } from '../symbols/chalk-colors';

const LINE_WIDTH = 4;

export function buildSceneLines(lineId: string, segments: Segments, color: ChalkColor): SceneLine[] {
  return segments
    .filter((path) => path.length > 1)
    .map((path, index) => ({
      id: `${lineId}-${index}`,
      path,
      color: CHALK_COLOR_VALUES[color],
      width: LINE_WIDTH,
    }));
}

export function createTrailLayer(lines: readonly MapLine[]): MapLayer {
  const sceneLines = lines.flatMap(({ id, path, color }) => buildSceneLines(id, decodeSegments(path), color));
  return createMapLayer({ name: 'trail', scene: { lines: sceneLines } });
}
