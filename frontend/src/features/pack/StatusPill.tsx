import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { palette, radii, sizes, space } from '@/theme';

interface Props {
  icon: IconName;
  text: string;
  isWarning?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A one-line notice that needs no action. */
export function StatusPill({ icon, text, isWarning = false, style }: Props) {
  const color = isWarning ? 'textOnBright' : 'textStrong';
  return (
    <View role="status" style={[styles.pill, isWarning && styles.warning, style]}>
      <Icon name={icon} size={sizes.smallIcon} color={color} />
      <Text variant="tag" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  warning: { borderColor: palette.page, backgroundColor: palette.caution },
  text: { flexShrink: 1 },
});
