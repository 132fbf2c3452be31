import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/components/ui/TopBar';
import { KennelSearch } from '../explore/KennelSearch';
import { useKennels } from '../kennels/use-kennels';
import { useFollowedKennelIds } from '../memberships/use-memberships';
import { PriorRunsSheet } from './PriorRunsSheet';

export function PriorRunsScreen() {
  const followedKennelIds = useFollowedKennelIds().data ?? [];
  const kennels = useKennels(followedKennelIds);
  const followedKennels = followedKennelIds.flatMap((kennelId) => kennels.get(kennelId) ?? []);
  const [selectedKennelId, setSelectedKennelId] = useState<string | null>(null);
  return (
    <Screen title="Add earlier runs">
      <Text>Which kennel did you run with before Packhorn?</Text>
      <KennelSearch onSelect={setSelectedKennelId} />
      {followedKennels.length > 0 && (
        <Card title="Kennels you follow">
          {followedKennels.map(({ id, name, city }) => (
            <MenuRow
              key={id}
              icon="home"
              title={name}
              subtitle={city}
              onPress={() => setSelectedKennelId(id)}
            />
          ))}
        </Card>
      )}
      {selectedKennelId !== null && (
        <PriorRunsSheet
          kennelId={selectedKennelId}
          onClose={() => setSelectedKennelId(null)}
          onSave={goBack}
        />
      )}
    </Screen>
  );
}
