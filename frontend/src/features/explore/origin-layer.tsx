import type { Position } from '@packhorn/domain/geo/position';
import { StyleSheet, View } from 'react-native';
import { createMapLayer, type MapLayer } from '@/components/map/map-layer';
import { palette, radii } from '@/theme';

const DOT_SIZE = { width: 16, height: 16 };

const OriginDot = () => <View style={styles.dot} />;

/** The point that distances are measured from, with the circle of the distance filter. */
export function createOriginLayer(origin: Position, label: string, radiusM: number | null): MapLayer {
  const position = { lat: origin.lat, lng: origin.lng };
  const scene = {
    pins: [{ id: 'pin', position, accessibilityLabel: label, appearance: {}, size: DOT_SIZE }],
    circles: radiusM ? [{ id: 'radius', center: position, radiusM, strokeColor: palette.page }] : [],
  };
  return createMapLayer({ name: 'origin', scene, PinView: OriginDot });
}

const styles = StyleSheet.create({
  dot: {
    ...DOT_SIZE,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: palette.page,
    backgroundColor: palette.information,
  },
});
