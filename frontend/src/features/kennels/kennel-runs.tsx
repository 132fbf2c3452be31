import type { Run } from '@packhorn/domain/runs/run';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { RemoteView } from '@/components/ui/RemoteView';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/platform/clock';
import type { Remote } from '@/platform/firebase/remote';
import { space } from '@/theme';
import { PastRunRow } from './PastRunRow';

const COLLAPSED_RUN_COUNT = 3;

export function UpcomingRuns<T>({
  runs,
  renderRun,
}: {
  runs: Remote<T[]>;
  renderRun: (run: T) => ReactNode;
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Text role="heading" variant="label" style={styles.heading}>
        Upcoming runs
      </Text>
      <RemoteView remote={runs} subject="runs">
        {(list) => (
          <>
            {list.length === 0 && <Text color="textMuted">No run is posted yet.</Text>}
            {(isExpanded ? list : list.slice(0, COLLAPSED_RUN_COUNT)).map(renderRun)}
            {!isExpanded && list.length > COLLAPSED_RUN_COUNT && (
              <Button
                variant="link"
                label={`Show all ${list.length} runs`}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </>
        )}
      </RemoteView>
    </>
  );
}

export function PastRunsCard({ kennelId, runs }: { kennelId: string; runs: Remote<Run[]> }) {
  const now = useNow();
  return (
    <Card title="Past runs" icon="footsteps">
      <RemoteView remote={runs} subject="past runs">
        {(list) =>
          list.length === 0 ? (
            <Text color="textMuted">None on Packhorn yet.</Text>
          ) : (
            <>
              {list.slice(0, COLLAPSED_RUN_COUNT).map((run) => (
                <PastRunRow key={run.id} run={run} now={now} />
              ))}
              <MenuRow
                icon="map"
                title="Trail map"
                subtitle="Every past run, and where it started"
                onPress={() => router.push(`/kennel/${kennelId}/trail-map`)}
              />
            </>
          )
        }
      </RemoteView>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.sm },
});
