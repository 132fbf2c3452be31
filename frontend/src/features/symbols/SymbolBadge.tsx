import { LIBRARY_PATHS } from '@packhorn/domain/symbols/library-paths';
import { buildStrokesPath } from '@packhorn/domain/symbols/strokes';
import { type Glyph, SYMBOL_BOX_SIZE, type SymbolDesign } from '@packhorn/domain/symbols/symbol';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { palette } from '@/theme';
import { CHALK_COLOR_VALUES } from './chalk-colors';

const CHALK_WIDTH = 9;
/** Fractions of the glyph's size, by the number of letters. */
const FONT_SCALES = [0.95, 0.95, 0.66, 0.46, 0.36];

interface GlyphProps {
  glyph: Glyph;
  color: string;
  size: number;
}

export function GlyphView({ glyph, color, size }: GlyphProps) {
  if (glyph.kind === 'text') {
    const fontSize = size * (FONT_SCALES[[...glyph.text].length] ?? Math.min(...FONT_SCALES));
    return (
      <Text variant="figure" allowFontScaling={false} isCentered style={{ color, fontSize, width: size * 2 }}>
        {glyph.text}
      </Text>
    );
  }
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${SYMBOL_BOX_SIZE} ${SYMBOL_BOX_SIZE}`}>
      <Path
        testID="glyph-path"
        d={glyph.kind === 'library' ? LIBRARY_PATHS[glyph.name] : buildStrokesPath(glyph.strokes)}
        fill="none"
        stroke={color}
        strokeWidth={CHALK_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface Props {
  symbol: Pick<SymbolDesign, 'glyph' | 'color'>;
  size: number;
  /** A hare's mark is a solid square; the pack's is chalk on a dark disc. */
  isOfficial?: boolean;
}

/** Draws a symbol wherever one appears, native map markers included. */
export function SymbolBadge({ symbol, size, isOfficial = false }: Props) {
  const chalkColor = CHALK_COLOR_VALUES[symbol.color];
  const shape = isOfficial
    ? { borderRadius: size / 4, borderColor: palette.page, backgroundColor: chalkColor }
    : { borderRadius: size / 2, borderColor: palette.outline, backgroundColor: palette.page };
  return (
    <View aria-hidden style={[styles.badge, shape, { width: size, height: size }]}>
      <GlyphView glyph={symbol.glyph} color={isOfficial ? palette.page : chalkColor} size={size * 0.7} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5, overflow: 'hidden' },
});
