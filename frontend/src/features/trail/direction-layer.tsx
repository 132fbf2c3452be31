import { getBearingDeg, interpolatePosition } from '@packhorn/domain/geo/sphere';
import { measurePath } from '@packhorn/domain/trail/measured-path';
import { getMetresPerPixel } from '@packhorn/domain/trail/plane-projection';
import { decodeSegments } from '@packhorn/domain/trail/segment-codec';
import type { MapLine } from '@packhorn/domain/trail/trail-line';
import Svg, { Path } from 'react-native-svg';
import { createMapLayer, type MapLayer } from '@/components/map/map-layer';
import type { ScenePin, Viewport } from '@/platform/map-scene';
import { palette } from '@/theme';
import { isNearViewport } from '../marks/marks-scene';
import { CHALK_COLOR_VALUES } from '../symbols/chalk-colors';

const ARROW_SIZE = { width: 16, height: 16 };
const MIN_ARROW_SPACING_PX = 110;
const MAX_ARROWS_PER_LINE = 256;

interface ArrowAppearance {
  color: string;
  bearingDeg: number;
}

function ArrowPin({ color, bearingDeg }: ArrowAppearance) {
  return (
    <Svg {...ARROW_SIZE} viewBox="-8 -8 16 16">
      <Path
        d="M0 -7L5.5 4.5L0 2L-5.5 4.5Z"
        transform={`rotate(${bearingDeg})`}
        fill={color}
        stroke={palette.page}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

function listArrows(line: MapLine, viewport: Viewport): ScenePin<ArrowAppearance>[] {
  const path = measurePath(decodeSegments(line.path));
  const minSpacingM = Math.max(
    MIN_ARROW_SPACING_PX * getMetresPerPixel(viewport.center, viewport.zoom),
    path.lengthM / MAX_ARROWS_PER_LINE,
  );
  // With a power of two, zooming in adds arrows and moves none.
  const spacingM = 2 ** Math.ceil(Math.log2(minSpacingM));

  const arrows: ScenePin<ArrowAppearance>[] = [];
  let arrowOffsetM = spacingM;
  for (const { from, to, offsetM, lengthM } of path.edges) {
    for (; arrowOffsetM < offsetM + lengthM; arrowOffsetM += spacingM) {
      arrows.push({
        id: `${line.id}-${arrowOffsetM}`,
        position: interpolatePosition(from, to, (arrowOffsetM - offsetM) / lengthM),
        accessibilityLabel: `Direction of ${line.name}`,
        appearance: {
          color: CHALK_COLOR_VALUES[line.color],
          bearingDeg: Math.round(getBearingDeg(from, to)),
        },
        size: ARROW_SIZE,
      });
    }
  }
  return arrows.filter(({ position }) => isNearViewport(viewport, position));
}

/** Arrowheads that show which way round each line runs. */
export function createDirectionLayer(lines: readonly MapLine[], viewport: Viewport | null): MapLayer {
  const pins = viewport ? lines.flatMap((line) => listArrows(line, viewport)) : [];
  return createMapLayer({ name: 'direction', scene: { pins }, PinView: ArrowPin });
}
