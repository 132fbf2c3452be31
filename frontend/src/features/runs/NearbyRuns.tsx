import { NEARBY_RUN_RADIUS_M, SECOND_MS } from '@packhorn/domain/constants';
import type { Position } from '@packhorn/domain/geo/position';
import { rankNearbyRuns } from '@packhorn/domain/runs/nearby-runs';
import { formatDistance } from '@packhorn/domain/text/distance';
import { router } from 'expo-router';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { RemoteView } from '@/components/ui/RemoteView';
import { requestLocationPermission, useLocationPermission } from '@/platform/location/permission';
import { useSingleFix } from '@/platform/location/use-live-fix';
import { useIsSustained } from '@/platform/use-is-sustained';
import { useKennels } from '../kennels/use-kennels';
import { useDistanceUnit } from '../people/use-profiles';
import { RunList } from './RunList';
import { useRunsAround } from './use-runs';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;
const EXPLORE_ACTION = { label: 'Explore kennels', onPress: () => router.navigate('/explore') };

function RunsNearPosition({ position }: { position: Position }) {
  const runs = useRunsAround(position);
  const kennels = useKennels(runs.data?.map((run) => run.kennelId) ?? []);
  const unit = useDistanceUnit();
  const emptyState = (
    <EmptyState
      icon="compass"
      title="No runs near you"
      message={`Nothing is posted within ${formatDistance(NEARBY_RUN_RADIUS_M, unit)}.`}
      action={EXPLORE_ACTION}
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
  const hasTimedOut = useIsSustained(permission?.isGranted === true && !fix, FIX_TIMEOUT_MS);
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
  if (hasTimedOut) {
    return (
      <EmptyState
        icon="locate"
        title="Still looking for you"
        message="Check that location is on, or search for a place instead."
        action={EXPLORE_ACTION}
      />
    );
  }
  return fix ? <RunsNearPosition position={fix} /> : <LoadingState message="Finding your position…" />;
}
