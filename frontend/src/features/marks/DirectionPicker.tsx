import { getCompassPoint } from '@packhorn/domain/pack/direction';
import { toRadians } from '@packhorn/domain/geo/sphere';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, sizes } from '@/theme';

const DIRECTION_BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];
const RING_RADIUS = 66;
const PICKER_SIZE = 2 * RING_RADIUS + sizes.target;

interface Props {
  selectedBearingDeg?: number | null;
  onPress: (bearingDeg: number) => void;
}

/** A compass rose with north at the top, as on the map. */
export function DirectionPicker({ selectedBearingDeg, onPress }: Props) {
  return (
    <View role="radiogroup" aria-label="Direction" style={styles.rose}>
      <Text variant="caption" isCentered maxFontSizeMultiplier={1.2}>
        {'North\nis up'}
      </Text>
      {DIRECTION_BEARINGS_DEG.map((bearingDeg) => {
        const isSelected = bearingDeg === selectedBearingDeg;
        const left = RING_RADIUS * (1 + Math.sin(toRadians(bearingDeg)));
        const top = RING_RADIUS * (1 - Math.cos(toRadians(bearingDeg)));
        return (
          <Touchable
            key={bearingDeg}
            role="radio"
            aria-label={getCompassPoint(bearingDeg).name}
            aria-checked={isSelected}
            onPress={() => onPress(bearingDeg)}
            style={[styles.button, { left, top }, isSelected && styles.selected]}
          >
            <View style={{ transform: [{ rotate: `${bearingDeg}deg` }] }}>
              <Icon name="arrow-up" color={isSelected ? 'textOnBright' : 'textStrong'} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rose: { width: PICKER_SIZE, height: PICKER_SIZE, alignSelf: 'center', justifyContent: 'center' },
  button: {
    position: 'absolute',
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.inset,
  },
  selected: { borderColor: palette.action, backgroundColor: palette.action },
});
