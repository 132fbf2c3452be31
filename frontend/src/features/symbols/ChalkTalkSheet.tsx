import { listActiveSymbols } from '@packhorn/domain/symbols/legend';
import { getLibraryDesign } from '@packhorn/domain/symbols/library';
import { StyleSheet, View } from 'react-native';
import { RemoteView } from '@/components/ui/RemoteView';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { sizes, space } from '@/theme';
import { SymbolBadge } from './SymbolBadge';
import { SymbolRow } from './SymbolRow';
import { useSymbols } from './use-symbols';

const SAMPLE_DESIGN = getLibraryDesign('arrow');

function ShapeKey({ label, isOfficial }: { label: string; isOfficial: boolean }) {
  return (
    <View style={styles.shapeKey}>
      <SymbolBadge symbol={SAMPLE_DESIGN} size={sizes.icon} isOfficial={isOfficial} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}

export function ChalkTalkSheet({ kennelId, onClose }: { kennelId: string; onClose: () => void }) {
  const symbols = useSymbols(kennelId);
  return (
    <Sheet title="Chalk talk" onClose={onClose}>
      <View style={styles.shapeKeys}>
        <ShapeKey label="Laid by a hare" isOfficial />
        <ShapeKey label="Marked by the pack" isOfficial={false} />
      </View>
      <RemoteView remote={symbols} subject="this kennel's marks">
        {(list) => listActiveSymbols(list).map((symbol) => <SymbolRow key={symbol.id} symbol={symbol} />)}
      </RemoteView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shapeKeys: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.sm },
  shapeKey: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
