import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { palette, type PaletteColor, radii, space } from '@/theme';

export interface StatusBadgeProps {
  label: string;
  color: PaletteColor;
}

export function StatusBadge({ label, color }: StatusBadgeProps) {
  return (
    <View role="status" style={styles.badge}>
      <View style={[styles.dot, { backgroundColor: palette[color] }]} />
      <Text variant="tag">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.full,
    backgroundColor: palette.inset,
  },
  dot: { width: space.sm, height: space.sm, borderRadius: radii.full },
});
