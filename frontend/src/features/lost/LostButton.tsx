import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, sizes, space } from '@/theme';

/** The only square, worded control on the map, because its red is close to the action colour. */
export function LostButton({ onPress }: { onPress: () => void }) {
  return (
    <Touchable aria-label="I'm Lost" onPress={() => onPress()} style={styles.button}>
      <Icon name="help-buoy" />
      <Text variant="rowTitle" maxFontSizeMultiplier={1.4}>
        {"I'm Lost"}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: sizes.mapTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.standard,
    borderWidth: 2,
    borderColor: palette.textStrong,
    backgroundColor: palette.danger,
  },
});
