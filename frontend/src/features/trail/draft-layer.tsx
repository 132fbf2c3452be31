import { projectPosition } from '@packhorn/domain/geo/mercator';
import type { Position } from '@packhorn/domain/geo/position';
import { interpolatePosition } from '@packhorn/domain/geo/sphere';
import { clusterItems } from '@packhorn/domain/marks/cluster';
import type { ChalkColor } from '@packhorn/domain/symbols/symbol';
import { type DraftAction, getDraftSegments, type LineDraft } from '@packhorn/domain/trail/line-draft';
import { StyleSheet, View } from 'react-native';
import { createMapLayer, type MapLayer } from '@/components/map/map-layer';
import { Icon } from '@/components/ui/Icon';
import type { ScenePin, Viewport } from '@/platform/map-scene';
import { palette, radii } from '@/theme';
import { isNearViewport } from '../marks/marks-scene';
import { buildSceneLines } from './trail-layer';

const HANDLE_SIZE = { width: 36, height: 36 };
const HANDLE_SPACING_PX = 44;
/** Above the start and the user's dot, which would otherwise take a handle's taps. */
const HANDLE_Z_INDEX = 40;

interface HandleAppearance {
  kind: 'point' | 'selected' | 'midpoint';
  /** The point's index, or the index at which a midpoint inserts one. */
  index: number;
}

function HandlePin({ kind }: HandleAppearance) {
  return (
    <View style={[styles.handle, styles[kind]]}>{kind === 'midpoint' && <Icon name="add" size={12} />}</View>
  );
}

function createHandle(
  kind: HandleAppearance['kind'],
  index: number,
  position: Position,
): ScenePin<HandleAppearance> {
  const isMidpoint = kind === 'midpoint';
  return {
    id: `${isMidpoint ? 'midpoint' : 'point'}-${index}`,
    position,
    accessibilityLabel: isMidpoint ? `Add a point after point ${index}` : `Point ${index + 1}`,
    appearance: { kind, index },
    size: HANDLE_SIZE,
    zIndex: HANDLE_Z_INDEX,
  };
}

/** Only handles with room for a finger are shown; zooming in shows more. */
function listHandles({ points, selectedIndex }: LineDraft, viewport: Viewport): ScenePin<HandleAppearance>[] {
  const pointHandles = points.map(({ position }, index) =>
    createHandle(index === selectedIndex ? 'selected' : 'point', index, position),
  );
  const midpointHandles = points.flatMap(({ position }, index) => {
    const previous = points[index - 1];
    return previous
      ? createHandle('midpoint', index, interpolatePosition(previous.position, position, 0.5))
      : [];
  });
  const selectedHandles = pointHandles.filter(({ appearance }) => appearance.kind === 'selected');
  const handles = [...selectedHandles, ...pointHandles.slice(-1), ...pointHandles, ...midpointHandles];
  return clusterItems(
    handles.filter(({ position }) => isNearViewport(viewport, position)),
    { radius: HANDLE_SPACING_PX, getPoint: ({ position }) => projectPosition(position, viewport.zoom) },
  ).map(([handle]) => handle);
}

export function createDraftLayer(
  draft: LineDraft,
  color: ChalkColor,
  viewport: Viewport | null,
  onAction: (action: DraftAction) => void,
): MapLayer {
  return createMapLayer({
    name: 'draft',
    scene: {
      pins: viewport ? listHandles(draft, viewport) : [],
      lines: buildSceneLines('line', getDraftSegments(draft), color),
    },
    PinView: HandlePin,
    onPinPress: ({ appearance: { kind, index }, position }) =>
      onAction(
        kind === 'midpoint' ? { type: 'insertPoint', index, position } : { type: 'pressPoint', index },
      ),
  });
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: palette.page,
  },
  point: { width: 16, height: 16, backgroundColor: palette.textStrong },
  selected: { width: 26, height: 26, backgroundColor: palette.action },
  midpoint: { width: 16, height: 16, backgroundColor: palette.page },
});
