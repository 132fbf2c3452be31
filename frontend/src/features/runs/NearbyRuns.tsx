import { NEARBY_RUN_RADIUS_M } from '@packhorn/domain/constants';
import type { Position } from '@packhorn/domain/geo/position';
import { rankNearbyRuns } from '@packhorn/domain/runs/nearby-runs';
import { formatDistance } from '@packhorn/domain/text/distance';
import { router } from 'expo-router';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { RemoteView } from '@/components/ui/RemoteView';
import { requestLocationPermission, useLocationPermission } from '@/platform/location/permission';
import { useSingleFix } from '@/platform/location/use-live-fix';
import { useKennels } from '../kennels/use-kennels';
import { useDistanceUnit } from '../people/use-profiles';
import { RunList } from './RunList';
import { useRunsAround } from './use-runs';

function RunsNearPosition({ position }: { position: Position }) {
  const runs = useRunsAround(position);
  const kennels = useKennels(runs.data?.map((run) => run.kennelId) ?? []);
  const unit = useDistanceUnit();
  const emptyState = (
    <EmptyState
      icon="compass"
      title="No runs near you"
      message={`Nothing is posted within ${formatDistance(NEARBY_RUN_RADIUS_M, unit)}.`}
      action={{ label: 'Explore kennels', onPress: () => router.navigate('/explore') }}
    />
  );
  return (
    <RemoteView remote={runs} subject="runs near you">
      {(list) => (
        <RunList
          emptyState={emptyState}
          items={rankNearbyRuns(list, position, kennels).map(({ run, distanceM }) => ({
            run,
            distanceText: run.start ? `${formatDistance(distanceM, unit)} away` : undefined,
          }))}
        />
      )}
    </RemoteView>
  );
}

export function NearbyRuns() {
  const permission = useLocationPermission();
  const fix = useSingleFix();
  if (permission && !permission.isGranted) {
    return (
      <EmptyState
        icon="location"
        title="Where are you?"
        message="Allow location to sort runs by distance. No other hasher sees it."
        action={{ label: 'Allow location', onPress: requestLocationPermission }}
      />
    );
  }
  return fix ? <RunsNearPosition position={fix} /> : <LoadingState message="Finding your position…" />;
}
