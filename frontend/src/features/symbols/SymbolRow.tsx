import type { SymbolDesign } from '@packhorn/domain/symbols/symbol';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { sizes } from '@/theme';
import { MEANING_TEXTS } from './meaning-texts';
import { SymbolBadge } from './SymbolBadge';

interface Props extends Partial<Omit<ListRowProps, 'leading'>> {
  symbol: SymbolDesign;
  isOfficial?: boolean;
}

export function SymbolRow({ symbol, isOfficial, ...props }: Props) {
  return (
    <ListRow
      title={symbol.label}
      subtitle={symbol.explanation || MEANING_TEXTS[symbol.meaning].label}
      {...props}
      leading={<SymbolBadge symbol={symbol} size={sizes.tile} isOfficial={isOfficial} />}
    />
  );
}
