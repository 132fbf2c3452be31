import type { Bounds } from '@packhorn/domain/geo/bounds';
import { fitBounds, getVisibleBounds, type PixelSize } from '@packhorn/domain/geo/mercator';
import type { Position } from '@packhorn/domain/geo/position';
import { createContext, createElement, use, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { CameraPosition, MapRenderer, MapTheme, Viewport } from '@/platform/map-scene';
import { mapPalette, space } from '@/theme';
import type { MapLayer } from './map-layer';

/** The strip along the map's bottom edge that holds Google's logo and the credit. Nothing may cover it. */
export const MAP_CREDIT_HEIGHT = 34;

const MAX_FIT_ZOOM = 17;
const DEFAULT_PADDING = { x: space.huge, y: space.huge };

export type MapCamera =
  CameraPosition | { bounds: Bounds; padding?: { x: number; y: number }; maxZoom?: number };

export const MapRendererContext = createContext<MapRenderer | null>(null);

interface Props {
  layers: MapLayer[];
  /** The map moves there whenever it receives a different object, so keep it in state or a memo. */
  camera: MapCamera;
  theme?: MapTheme;
  isInteractive?: boolean;
  onPress?: (position: Position) => void;
  onUserPan?: () => void;
  /** Called after the first layout and after every camera movement. */
  onViewportChange?: (viewport: Viewport) => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function resolveCamera(camera: MapCamera, { width, height }: PixelSize): CameraPosition {
  if (!('bounds' in camera)) return camera;
  const padding = camera.padding ?? DEFAULT_PADDING;
  const innerSize = {
    width: Math.max(width / 4, width - 2 * padding.x),
    height: Math.max(height / 4, height - 2 * padding.y),
  };
  return fitBounds(camera.bounds, innerSize, camera.maxZoom ?? MAX_FIT_ZOOM);
}

function SizedMap({
  layers,
  camera,
  size,
  theme = 'day',
  isInteractive = true,
  ...handlers
}: Props & { size: PixelSize }) {
  const renderer = use(MapRendererContext);
  if (!renderer) throw new Error('SceneMap requires a MapRendererContext provider.');

  // Resolved once per camera object, so that a resize does not undo the user's panning.
  const [resolved, setResolved] = useState(() => ({ camera, position: resolveCamera(camera, size) }));
  if (resolved.camera !== camera) setResolved({ camera, position: resolveCamera(camera, size) });

  return createElement(renderer, {
    pins: layers.flatMap((layer) => layer.pins),
    lines: layers.flatMap((layer) => layer.lines),
    circles: layers.flatMap((layer) => layer.circles),
    camera: resolved.position,
    size,
    theme,
    isInteractive,
    onPress: (position) => handlers.onPress?.(position),
    onUserPan: () => handlers.onUserPan?.(),
    onCameraIdle: ({ center, zoom }) =>
      handlers.onViewportChange?.({ center, zoom, bounds: getVisibleBounds(center, zoom, size) }),
  });
}

export function SceneMap(props: Props) {
  const [size, setSize] = useState<PixelSize | null>(null);
  return (
    <View
      testID={props.testID ?? 'map'}
      style={[
        styles.container,
        { backgroundColor: mapPalette[props.theme ?? 'day'].land },
        props.style ?? styles.fill,
      ]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another one measures zero on web.
        if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  fill: { flex: 1 },
});
