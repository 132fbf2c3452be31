import { reorderSymbolsEndpoint, setSymbolStatusEndpoint } from '@packhorn/domain/symbols/endpoints';
import { listActiveSymbols, moveSymbolsToFront } from '@packhorn/domain/symbols/legend';
import {
  type MarkSymbol,
  MAX_SYMBOLS_PER_KENNEL,
  SYMBOL_LIMIT_MESSAGE,
} from '@packhorn/domain/symbols/symbol';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { RemoteView } from '@/components/ui/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { callApi } from '@/platform/firebase/call-api';
import { useAction } from '@/platform/use-action';
import { MEANING_TEXTS } from './meaning-texts';
import { SymbolRow } from './SymbolRow';
import { useSymbols } from './use-symbols';

function ReorderRows({
  symbols,
  onChange,
}: {
  symbols: MarkSymbol[];
  onChange: (symbolIds: string[]) => void;
}) {
  function moveSymbol(symbolId: string, newIndex: number): void {
    const symbolIds = symbols.map(({ id }) => id).filter((id) => id !== symbolId);
    symbolIds.splice(newIndex, 0, symbolId);
    onChange(symbolIds);
  }
  return symbols.map((symbol, index) => (
    <SymbolRow
      key={symbol.id}
      symbol={symbol}
      subtitle={MEANING_TEXTS[symbol.meaning].label}
      trailing={
        <View style={styles.arrows}>
          <IconButton
            icon="arrow-up"
            label={`Move ${symbol.label} up`}
            disabled={index === 0}
            onPress={() => moveSymbol(symbol.id, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move ${symbol.label} down`}
            disabled={index === symbols.length - 1}
            onPress={() => moveSymbol(symbol.id, index + 1)}
          />
        </View>
      }
    />
  ));
}

function RetiredSymbolsCard({ kennelId, symbols }: { kennelId: string; symbols: MarkSymbol[] }) {
  const restore = useAction((symbolId: string) =>
    callApi(setSymbolStatusEndpoint, { kennelId, symbolId, status: 'active' }),
  );
  if (symbols.length === 0) return null;
  return (
    <Card title="Retired">
      <ErrorText message={restore.errorMessage} />
      {symbols.map((symbol) => (
        <SymbolRow
          key={symbol.id}
          symbol={symbol}
          subtitle={MEANING_TEXTS[symbol.meaning].label}
          trailing={
            <Button
              variant="link"
              label="Restore"
              aria-label={`Restore ${symbol.label}`}
              disabled={restore.isPending}
              onPress={() => restore.run(symbol.id)}
            />
          }
        />
      ))}
    </Card>
  );
}

export function SymbolsScreen({ kennelId }: { kennelId: string }) {
  const symbols = useSymbols(kennelId);
  // Null outside reordering, and empty until a symbol has been moved.
  const [orderedIds, setOrderedIds] = useState<string[] | null>(null);
  const activeSymbols = moveSymbolsToFront(listActiveSymbols(symbols.data ?? []), orderedIds ?? []);
  const isFull = activeSymbols.length >= MAX_SYMBOLS_PER_KENNEL;
  const openEditor = (symbolId: string) => router.push(`/kennel/${kennelId}/symbol/${symbolId}`);
  const saveOrder = useAction(async (symbolIds: string[]) => {
    await callApi(reorderSymbolsEndpoint, { kennelId, symbolIds });
    setOrderedIds(null);
  });
  useDiscardGuard(Boolean(orderedIds?.length));

  const action = activeSymbols.length > 1 && (
    <Button
      variant="link"
      label={orderedIds ? 'Cancel' : 'Reorder'}
      onPress={() => setOrderedIds(orderedIds ? null : [])}
    />
  );
  const footer = orderedIds ? (
    <>
      <ErrorText message={saveOrder.errorMessage} />
      <Button label="Save order" isPending={saveOrder.isPending} onPress={() => saveOrder.run(orderedIds)} />
    </>
  ) : (
    <>
      {isFull && <Text variant="caption">{SYMBOL_LIMIT_MESSAGE}</Text>}
      <Button icon="add" label="Add a symbol" disabled={isFull} onPress={() => openEditor('new')} />
    </>
  );
  return (
    <Screen title="Symbols" action={action} footer={footer}>
      <RemoteView remote={symbols} subject="this kennel's symbols">
        {(list) => (
          <>
            <Text color="textMuted">
              What your kennel chalks on trail. Past runs keep their marks as they were.
            </Text>
            <Card title={`In use · ${activeSymbols.length}`}>
              {orderedIds ? (
                <ReorderRows symbols={activeSymbols} onChange={setOrderedIds} />
              ) : (
                activeSymbols.map((symbol) => (
                  <SymbolRow
                    key={symbol.id}
                    testID="symbol-row"
                    symbol={symbol}
                    onPress={() => openEditor(symbol.id)}
                  />
                ))
              )}
            </Card>
            {!orderedIds && (
              <RetiredSymbolsCard
                kennelId={kennelId}
                symbols={list.filter(({ status }) => status === 'retired')}
              />
            )}
          </>
        )}
      </RemoteView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  arrows: { flexDirection: 'row' },
});
