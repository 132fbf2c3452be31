import { getVisibleBounds, type PixelSize } from '@packhorn/domain/geo/mercator';
import type { Position } from '@packhorn/domain/geo/position';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { CameraPosition, MapRenderer, MapTheme, RenderedPin, Viewport } from '@/platform/map-scene';
import { mapPalette } from '@/theme';
import type { MapLayer } from './map-layer';
import { ViewportRefContext } from './use-glide';
import { type MapCamera, useMapCamera } from './use-map-camera';

export type { MapCamera };

/** The strip along the map's bottom edge that holds Google's logo and the credit. Nothing may cover it. */
export const MAP_CREDIT_HEIGHT = 34;

export const MapRendererContext = createContext<MapRenderer | null>(null);

interface Props {
  layers: MapLayer[];
  /** The map moves there whenever it receives a different object, so keep it in state or a memo. */
  camera: MapCamera;
  theme?: MapTheme;
  isInteractive?: boolean;
  onPress?: (position: Position) => void;
  /** The user began to drag or zoom the map. */
  onUserPan?: () => void;
  /** Called after the first layout and after every camera movement. */
  onViewportChange?: (viewport: Viewport) => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function usePinPressHandler(pins: RenderedPin[]): (pinId: string) => void {
  const pinsRef = useRef(pins);
  useLayoutEffect(() => {
    pinsRef.current = pins;
  });
  return useCallback((pinId) => pinsRef.current.find((pin) => pin.id === pinId)?.onPress?.(), []);
}

function SizedMap({
  Renderer,
  layers,
  camera,
  size,
  theme = 'day',
  isInteractive = true,
  ...handlers
}: Props & { Renderer: MapRenderer; size: PixelSize }) {
  const { position: cameraPosition, releaseFit } = useMapCamera(camera, size);
  const pins = layers.flatMap((layer) => layer.pins);
  const handlePinPress = usePinPressHandler(pins);
  const viewportRef = useRef<Viewport | null>(null);

  function handleCameraIdle({ center, zoom }: CameraPosition): void {
    const bounds = getVisibleBounds(center, zoom, size);
    viewportRef.current = { center, zoom, bounds, headingDeg: camera.headingDeg };
    handlers.onViewportChange?.(viewportRef.current);
  }

  function handleUserPan(): void {
    releaseFit();
    handlers.onUserPan?.();
  }

  // A resize changes the visible bounds without moving the camera.
  const handleResize = useEffectEvent(() => viewportRef.current && handleCameraIdle(viewportRef.current));
  useEffect(() => void handleResize(), [size]);

  return (
    <ViewportRefContext value={viewportRef}>
      <Renderer
        pins={pins}
        lines={layers.flatMap((layer) => layer.lines)}
        circles={layers.flatMap((layer) => layer.circles)}
        camera={cameraPosition}
        size={size}
        theme={theme}
        isInteractive={isInteractive}
        onPress={(position) => handlers.onPress?.(position)}
        onPinPress={handlePinPress}
        onUserPan={handleUserPan}
        onCameraIdle={handleCameraIdle}
      />
    </ViewportRefContext>
  );
}

export function SceneMap(props: Props) {
  const renderer = use(MapRendererContext);
  const [size, setSize] = useState<PixelSize | null>(null);
  if (!renderer) throw new Error('SceneMap requires a MapRendererContext provider.');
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
      {size && <SizedMap {...props} Renderer={renderer} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  fill: { flex: 1 },
});
