import { StyleSheet, View, type ViewProps } from 'react-native';
import { palette, type PaletteColor, radii, sizes, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends ViewProps {
  title?: string;
  icon?: IconName;
  stripeColor?: PaletteColor;
}

export function Card({ title, icon, stripeColor, style, children, ...props }: Props) {
  return (
    <View {...props} style={[styles.card, style]}>
      {stripeColor && <View style={[styles.stripe, { backgroundColor: palette[stripeColor] }]} />}
      {title !== undefined && (
        <View style={styles.titleRow}>
          {icon && <Icon name={icon} size={sizes.smallIcon} color="actionText" />}
          <Text role="heading" variant="label" style={styles.title}>
            {title}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radii.standard,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: sizes.stripe },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flexShrink: 1 },
});
