import type { SymbolDesign } from '@packhorn/domain/symbols/symbol';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, sizes, space } from '@/theme';
import { SymbolBadge } from './SymbolBadge';

interface Props<T> {
  symbols: readonly T[];
  onPress: (symbol: T) => void;
  selectedId?: string;
  isOfficial?: boolean;
  disabled?: boolean;
}

export function SymbolTiles<T extends SymbolDesign & { id: string }>({
  symbols,
  onPress,
  selectedId,
  isOfficial,
  disabled,
}: Props<T>) {
  return (
    <View style={styles.grid}>
      {symbols.map((symbol) => (
        <Touchable
          key={symbol.id}
          testID="symbol-tile"
          aria-label={symbol.label}
          disabled={disabled}
          onPress={() => onPress(symbol)}
          style={[styles.tile, symbol.id === selectedId && styles.selected]}
        >
          <SymbolBadge symbol={symbol} size={sizes.mapTarget} isOfficial={isOfficial} />
          <Text variant="tag" color="textBody" isCentered numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {symbol.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    width: '25%',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radii.standard,
    borderWidth: 1,
    borderColor: palette.transparent,
  },
  selected: { borderColor: palette.action, backgroundColor: palette.actionTint },
});
