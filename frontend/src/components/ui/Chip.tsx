import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, radii, sizes, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: IconName;
  /** Makes a pressable chip a toggle. */
  isSelected?: boolean;
  /** Without it, the chip states a fact. */
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function Chip({ label, icon, isSelected, onPress, accessibilityLabel }: Props) {
  const color = isSelected ? 'textOnBright' : 'textBody';
  const pill = (
    <View style={[styles.pill, onPress && styles.pressablePill, isSelected && styles.selectedPill]}>
      {icon && <Icon name={icon} size={sizes.smallIcon} color={color} />}
      <Text variant="tag" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

/** Wraps its chips, or scrolls them sideways when `isScrollable`. */
export function ChipRow({ isScrollable = false, children }: { isScrollable?: boolean; children: ReactNode }) {
  if (!isScrollable) return <View style={[styles.row, styles.wrappingRow]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 30,
    marginVertical: 3,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radii.full,
    backgroundColor: palette.inset,
  },
  pressablePill: {
    minHeight: 36,
    minWidth: sizes.target,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  selectedPill: { borderColor: palette.action, backgroundColor: palette.action },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrappingRow: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
