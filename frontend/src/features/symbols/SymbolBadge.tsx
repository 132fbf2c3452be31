import { LIBRARY_PATHS } from '@packhorn/domain/symbols/library-paths';
import { buildStrokesPath, fitStrokes } from '@packhorn/domain/symbols/strokes';
import type { Glyph, SymbolDesign } from '@packhorn/domain/symbols/symbol';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { palette } from '@/theme';
import { CHALK_COLOR_VALUES } from './chalk-colors';
import { ChalkPath } from './ChalkPath';

const GLYPH_SCALE = 0.7;
const MIN_FONT_SCALE = 0.38;
const FONT_SCALES_BY_LETTER_COUNT: Record<number, number> = { 1: 0.95, 2: 0.68, 3: 0.5 };

function GlyphView({ glyph, color, size }: { glyph: Glyph; color: string; size: number }) {
  if (glyph.kind === 'text') {
    const fontSize = size * (FONT_SCALES_BY_LETTER_COUNT[[...glyph.text].length] ?? MIN_FONT_SCALE);
    // The box is wider than the badge, so that wide letters never wrap.
    return (
      <Text variant="figure" allowFontScaling={false} isCentered style={{ color, fontSize, width: size * 2 }}>
        {glyph.text}
      </Text>
    );
  }
  const pathData =
    glyph.kind === 'library' ? LIBRARY_PATHS[glyph.name] : buildStrokesPath(fitStrokes(glyph.strokes));
  return <ChalkPath pathData={pathData} color={color} size={size} />;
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
      <GlyphView
        glyph={symbol.glyph}
        color={isOfficial ? palette.page : chalkColor}
        size={size * GLYPH_SCALE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5, overflow: 'hidden' },
});
