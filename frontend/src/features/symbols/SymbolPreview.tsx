import type { SymbolDesign } from '@packhorn/domain/symbols/symbol';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { mapPalette, palette, radii, space } from '@/theme';
import { MARK_BADGE_SIZE } from '../marks/marks-scene';
import { SymbolBadge } from './SymbolBadge';

const MAP_THEMES = ['day', 'night'] as const;
const PREVIEW_HEIGHT = 80;
const STREETS_PATH = 'M-10 62L190 28M62 -10L78 90M132 -10L146 90';

/** The symbol at its size on the map, as the pack and as a hare would drop it. */
export function SymbolPreview({ symbol }: { symbol: Pick<SymbolDesign, 'glyph' | 'color'> }) {
  return (
    <View
      testID="symbol-preview"
      role="img"
      aria-label="Preview on the day and night maps"
      style={styles.row}
    >
      {MAP_THEMES.map((theme) => (
        <View key={theme} style={[styles.map, { backgroundColor: mapPalette[theme].land }]}>
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 180 80"
            preserveAspectRatio="none"
            style={StyleSheet.absoluteFill}
          >
            <Path d={STREETS_PATH} stroke={mapPalette[theme].streetEdge} strokeWidth={9} />
            <Path d={STREETS_PATH} stroke={mapPalette[theme].street} strokeWidth={7} />
          </Svg>
          <Text
            variant="label"
            maxFontSizeMultiplier={1.2}
            style={[styles.label, { color: mapPalette[theme].label }]}
          >
            {theme}
          </Text>
          <SymbolBadge symbol={symbol} size={MARK_BADGE_SIZE} />
          <SymbolBadge symbol={symbol} size={MARK_BADGE_SIZE} isOfficial />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderRadius: radii.standard,
    borderWidth: 1,
    borderColor: palette.hairline,
    overflow: 'hidden',
  },
  map: {
    flex: 1,
    height: PREVIEW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
  },
  label: { position: 'absolute', top: space.xs, left: space.sm },
});
