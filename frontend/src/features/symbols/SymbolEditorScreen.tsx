import { DocumentScreen } from '@/components/ui/DocumentScreen';
import { mapRemote } from '@/platform/firebase/remote';
import { SymbolForm } from './SymbolForm';
import { useSymbols } from './use-symbols';

/** A `symbolId` of "new" creates a symbol. */
export function SymbolEditorScreen({ kennelId, symbolId }: { kennelId: string; symbolId: string }) {
  const symbols = useSymbols(kennelId);
  if (symbolId === 'new') return <SymbolForm kennelId={kennelId} symbol={null} />;
  return (
    <DocumentScreen
      title="Symbol"
      remote={mapRemote(symbols, (list) => list.find(({ id }) => id === symbolId) ?? null)}
    >
      {(symbol) => <SymbolForm kennelId={kennelId} symbol={symbol} />}
    </DocumentScreen>
  );
}
