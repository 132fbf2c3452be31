import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { palette, radii, space } from '@/theme';
import { CHALK_COLOR_VALUES } from '../symbols/chalk-colors';
import { SymbolBadge } from '../symbols/SymbolBadge';
import { MARK_PIN_SIZE, type MarkAppearance } from './marks-scene';

const MAX_SHOWN_COUNT = 99;
const PIN_RADIUS = MARK_PIN_SIZE.width / 2;
const POINTER_LENGTH = 10;

export function MarkPin({
  glyph,
  color,
  isOfficial,
  badgeSize,
  bearingDeg,
  isCalled,
  coveredCount,
}: MarkAppearance) {
  const badgeMargin = PIN_RADIUS - badgeSize / 2;
  return (
    <View style={styles.pin}>
      {bearingDeg !== null && (
        <Svg {...MARK_PIN_SIZE} style={styles.pointer}>
          <Path
            d={`M${PIN_RADIUS} ${badgeMargin - POINTER_LENGTH}l13 16h-26z`}
            transform={`rotate(${bearingDeg} ${PIN_RADIUS} ${PIN_RADIUS})`}
            fill={isCalled ? palette.good : CHALK_COLOR_VALUES[color]}
            stroke={palette.page}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        </Svg>
      )}
      <SymbolBadge symbol={{ glyph, color }} size={badgeSize} isOfficial={isOfficial} />
      {coveredCount > 0 && (
        <View style={[styles.count, { top: badgeMargin - POINTER_LENGTH }]}>
          <Text variant="tag" allowFontScaling={false}>
            +{Math.min(coveredCount, MAX_SHOWN_COUNT)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { ...MARK_PIN_SIZE, alignItems: 'center', justifyContent: 'center' },
  pointer: { position: 'absolute' },
  count: {
    position: 'absolute',
    right: 0,
    paddingHorizontal: space.xs,
    borderRadius: radii.full,
    backgroundColor: palette.inset,
  },
});
