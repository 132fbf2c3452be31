import { UNKNOWN_KENNEL_NAME } from '@packhorn/domain/history/history';
import { formatCount } from '@packhorn/domain/text/count';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useKennels } from '../kennels/use-kennels';
import { usePriorRuns } from './prior-runs';
import { PriorRunsSheet } from './PriorRunsSheet';

export function PriorRunsCard({ recordedRunCount }: { recordedRunCount: number }) {
  const priorRuns = usePriorRuns().data ?? [];
  const kennels = useKennels(priorRuns.map(({ kennelId }) => kennelId));
  const [selectedKennelId, setSelectedKennelId] = useState<string | null>(null);
  const lifetimeRunCount = priorRuns.reduce((total, { runCount }) => total + runCount, recordedRunCount);
  return (
    <Card title="Before Packhorn" icon="hourglass" testID="prior-runs">
      {priorRuns.map(({ kennelId, runCount }) => (
        <ListRow
          key={kennelId}
          title={kennels.get(kennelId)?.name ?? UNKNOWN_KENNEL_NAME}
          subtitle={formatCount(runCount, 'run')}
          onPress={() => setSelectedKennelId(kennelId)}
        />
      ))}
      <Text color="textMuted">
        {priorRuns.length > 0
          ? `That makes ${formatCount(lifetimeRunCount, 'run')} in all.`
          : 'Been hashing for years? Bring your count along.'}
      </Text>
      <Button
        variant="create"
        icon="add"
        label="Add earlier runs"
        onPress={() => router.push('/prior-runs')}
      />
      {selectedKennelId !== null && (
        <PriorRunsSheet kennelId={selectedKennelId} onClose={() => setSelectedKennelId(null)} />
      )}
    </Card>
  );
}
