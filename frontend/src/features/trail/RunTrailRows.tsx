import type { Run } from '@packhorn/domain/runs/run';
import { formatCount } from '@packhorn/domain/text/count';
import { formatDistance } from '@packhorn/domain/text/distance';
import { ErrorText } from '@/components/ui/ErrorText';
import { MenuRow } from '@/components/ui/MenuRow';
import { useUserId } from '@/platform/session';
import { useAction } from '@/platform/use-action';
import { useDistanceUnit } from '../people/use-profiles';
import { useRunnerTrack } from '../tracking/use-runner-track';
import { exportOwnTrack, exportTrail } from './gpx-files';
import { TrailSummaryRows } from './TrailSummaryRows';
import { useVisibleTrail } from './use-visible-trail';

export function RunTrailRows({ run }: { run: Run }) {
  const unit = useDistanceUnit();
  const trail = useVisibleTrail(run);
  const ownTrack = useRunnerTrack(run.id, useUserId()).data;
  const share = useAction((exportFile: () => Promise<void>) => exportFile());
  return (
    <>
      <TrailSummaryRows run={run} trail={trail} />
      {trail.lines.length + trail.groups.length > 0 && (
        <MenuRow
          icon="download"
          title="Export the trail"
          subtitle={`GPX, with ${formatCount(trail.groups.length, 'mark')}`}
          onPress={() => share.run(() => exportTrail(run, trail))}
        />
      )}
      {ownTrack && ownTrack.segments.length > 0 && (
        <MenuRow
          icon="footsteps"
          title="Export my track"
          subtitle={`GPX, ${formatDistance(ownTrack.distanceM, unit)}`}
          onPress={() => share.run(() => exportOwnTrack(run, ownTrack))}
        />
      )}
      <ErrorText message={share.errorMessage} />
    </>
  );
}
