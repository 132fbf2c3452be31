import type { Position } from '@packhorn/domain/geo/position';
import { StyleSheet, View } from 'react-native';
import { palette, radii, sizes } from '@/theme';
import { Icon } from '../ui/Icon';
import { createMapLayer, type MapLayer } from './map-layer';

const PIN_SIZE = { width: 32, height: 32 };
/** Above marks and photos, below runners. */
const Z_INDEX = 15;

function StartPin() {
  return (
    <View style={styles.pin}>
      <Icon name="flag" size={sizes.smallIcon} color="textOnBright" />
    </View>
  );
}

export function createStartLayer(start: Position | null): MapLayer {
  const pins = start
    ? [
        {
          id: 'pin',
          position: start,
          accessibilityLabel: 'Start',
          appearance: {},
          size: PIN_SIZE,
          zIndex: Z_INDEX,
        },
      ]
    : [];
  return createMapLayer({ name: 'start', scene: { pins }, PinView: StartPin });
}

const styles = StyleSheet.create({
  pin: {
    ...PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.standard,
    borderWidth: 2,
    borderColor: palette.page,
    backgroundColor: palette.action,
  },
});
