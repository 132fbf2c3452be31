import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, sizes, space } from '@/theme';

interface Props {
  title: string;
  message: string;
  onPress: () => void;
  /** A control of its own, in place of the chevron. */
  trailing?: ReactNode;
}

/** Announces that someone else is lost. */
export function LostBanner({ title, message, onPress, trailing }: Props) {
  return (
    <View testID="lost-banner" role="alert" style={styles.banner}>
      <Touchable onPress={() => onPress()} style={styles.main}>
        <Icon name="help-buoy" />
        <View style={styles.texts}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="textStrong">
            {message}
          </Text>
        </View>
        {!trailing && <Icon name="chevron-forward" />}
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.standard,
    borderWidth: 1,
    borderColor: palette.textStrong,
    backgroundColor: palette.danger,
  },
  main: {
    flex: 1,
    minHeight: sizes.mapTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
  },
  texts: { flex: 1, paddingVertical: space.sm },
});
