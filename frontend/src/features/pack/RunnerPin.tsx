import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { palette, radii } from '@/theme';
import { LABEL_HEIGHT_PX, LABEL_PADDING_PX, type LabelSide } from './label-layout';
import { DOT_SIZES_PX, type RunnerAppearance, type RunnerLabel } from './runner-appearance';

const GLYPH_SIZE = 13;

/** The dot comes first and the label second. */
const LAYOUTS_BY_SIDE: Record<LabelSide, ViewStyle> = {
  top: { flexDirection: 'column-reverse' },
  bottom: { flexDirection: 'column' },
  right: { flexDirection: 'row' },
  left: { flexDirection: 'row-reverse' },
  topLeft: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  topRight: { flexDirection: 'column-reverse', alignItems: 'flex-start' },
  bottomLeft: { flexDirection: 'column', alignItems: 'flex-end' },
  bottomRight: { flexDirection: 'column', alignItems: 'flex-start' },
};

function DotShape({ kind, color, isFrontRunner }: RunnerAppearance) {
  const fill = { backgroundColor: color };
  const trophy = isFrontRunner && <Icon name="trophy" size={GLYPH_SIZE} color="textOnBright" />;
  switch (kind) {
    case 'own':
      return (
        <View style={[styles.circle, styles.ownRing]}>
          <View style={[styles.ownCore, fill]}>{trophy}</View>
        </View>
      );
    case 'hare':
      return (
        <>
          <View style={[styles.diamond, fill]} />
          <View>{trophy || <Icon name="paw" size={GLYPH_SIZE} color="textOnBright" />}</View>
        </>
      );
    case 'compact':
      return <View style={[styles.circle, styles.thinCasing, fill]} />;
    default:
      return <View style={[styles.circle, fill]}>{trophy}</View>;
  }
}

function NameLabel({ label, isSelected }: { label: RunnerLabel; isSelected: boolean }) {
  return (
    <View style={[styles.label, { maxWidth: label.width }, isSelected && styles.selectedLabel]}>
      <Text
        variant="tag"
        color={isSelected ? 'textOnBright' : 'textStrong'}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.name}
      >
        {label.name}
      </Text>
      {label.note !== null && (
        <Text variant="tag" color={isSelected ? 'textOnBright' : 'textStrong'} allowFontScaling={false}>
          {` · ${label.note}`}
        </Text>
      )}
    </View>
  );
}

export function RunnerPin(appearance: RunnerAppearance) {
  const { kind, label, isSelected } = appearance;
  const dotSize = DOT_SIZES_PX[kind];
  return (
    <View style={[styles.pin, label && LAYOUTS_BY_SIDE[label.side]]}>
      <View style={[styles.dot, { width: dotSize, height: dotSize }]}>
        <DotShape {...appearance} />
      </View>
      {label && <NameLabel label={label} isSelected={isSelected} />}
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;
const casing = { borderWidth: 2, borderColor: palette.page };

const styles = StyleSheet.create({
  pin: { width: '100%', height: '100%', alignItems: 'center' },
  dot: { ...centered, padding: 1 },
  circle: { ...centered, ...casing, width: '100%', height: '100%', borderRadius: radii.full },
  thinCasing: { borderWidth: 1 },
  ownRing: { backgroundColor: palette.textStrong },
  ownCore: { ...centered, width: 19, height: 19, borderRadius: radii.full },
  diamond: {
    ...casing,
    position: 'absolute',
    width: 24,
    height: 24,
    borderRadius: 5,
    transform: [{ rotate: '45deg' }],
  },
  label: {
    height: LABEL_HEIGHT_PX,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: LABEL_PADDING_PX,
    borderRadius: radii.segment,
    backgroundColor: palette.page,
  },
  selectedLabel: { ...casing, paddingHorizontal: LABEL_PADDING_PX - 2, backgroundColor: palette.textStrong },
  name: { flexShrink: 1 },
});
