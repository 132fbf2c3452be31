import { formatLostTitle } from '@packhorn/domain/lost/lost-alert';
import type { LocatedPackEntry } from '@packhorn/domain/pack/pack-list';
import { StyleSheet, View } from 'react-native';
import { createMapLayer, type MapLayer } from '@/components/map/map-layer';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { palette, radii, sizes, space } from '@/theme';
import { estimateNameWidth } from '../pack/label-layout';
import { GLIDE_DURATION_MS } from '../pack/pack-scene';

const FLAG_HEIGHT = 32;
const POLE_HEIGHT = 20;
const BORDER_WIDTH = 2;
const FLAG_PADDING_WIDTH = sizes.smallIcon + space.xs + 2 * (space.sm + BORDER_WIDTH);
/** Above every runner. */
const Z_INDEX = 30;

function LostPin({ name }: { name: string }) {
  return (
    <>
      <View style={styles.flag}>
        <Icon name="help-buoy" size={sizes.smallIcon} />
        <Text variant="tag" numberOfLines={1} allowFontScaling={false} style={styles.name}>
          {name}
        </Text>
      </View>
      <View style={styles.pole} />
    </>
  );
}

interface LostLayerOptions {
  lostEntries: readonly LocatedPackEntry[];
  ownUserId: string;
  onPress: (userId: string) => void;
}

export function createLostLayer({ lostEntries, ownUserId, onPress }: LostLayerOptions): MapLayer {
  const pins = lostEntries.map(({ userId, hashName, position }) => {
    const name = userId === ownUserId ? 'Your alert' : hashName;
    return {
      id: userId,
      position,
      accessibilityLabel: userId === ownUserId ? name : formatLostTitle([hashName]),
      appearance: { name },
      size: { width: estimateNameWidth(name) + FLAG_PADDING_WIDTH, height: FLAG_HEIGHT + POLE_HEIGHT },
      anchor: { x: 0.5, y: 1 },
      zIndex: Z_INDEX,
      glideDurationMs: GLIDE_DURATION_MS,
    };
  });
  return createMapLayer({
    name: 'lost',
    scene: { pins },
    PinView: LostPin,
    onPinPress: (pin) => onPress(pin.id),
  });
}

const styles = StyleSheet.create({
  flag: {
    height: FLAG_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radii.segment,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.textStrong,
    backgroundColor: palette.danger,
  },
  name: { flexShrink: 1 },
  pole: {
    width: 4,
    height: POLE_HEIGHT,
    borderBottomLeftRadius: 2,
    borderBottomRightRadius: 2,
    backgroundColor: palette.danger,
  },
});
