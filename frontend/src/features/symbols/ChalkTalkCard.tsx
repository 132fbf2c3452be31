import type { Kennel } from '@packhorn/domain/kennels/kennel';
import { listActiveSymbols } from '@packhorn/domain/symbols/legend';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RemoteView } from '@/components/ui/RemoteView';
import { mapRemote } from '@/platform/firebase/remote';
import { useHasRole } from '../memberships/use-memberships';
import { ChalkTalkSheet } from './ChalkTalkSheet';
import { SymbolRow } from './SymbolRow';
import { useSymbols } from './use-symbols';

const PREVIEW_ROW_COUNT = 4;

export function ChalkTalkCard({ kennel }: { kennel: Kennel }) {
  const symbols = mapRemote(useSymbols(kennel.id), listActiveSymbols);
  const isAdmin = useHasRole(kennel.id, 'admin');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card title="Chalk talk" icon="easel" testID="chalk-talk">
      <RemoteView remote={symbols} subject="this kennel's marks">
        {(list) => (
          <>
            {list.slice(0, PREVIEW_ROW_COUNT).map((symbol) => (
              <SymbolRow key={symbol.id} symbol={symbol} />
            ))}
            {list.length > PREVIEW_ROW_COUNT && (
              <Button
                variant="link"
                label={`See all ${list.length} marks`}
                onPress={() => setIsSheetOpen(true)}
              />
            )}
          </>
        )}
      </RemoteView>
      {isAdmin && (
        <Button
          variant="secondary"
          icon="brush"
          label="Edit symbols"
          onPress={() => router.push(`/kennel/${kennel.id}/symbols`)}
        />
      )}
      {isSheetOpen && <ChalkTalkSheet kennelId={kennel.id} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
