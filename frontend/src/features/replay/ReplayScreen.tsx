import { getRecordingsEndpoint } from '@packhorn/domain/replay/recording';
import { buildTimeline, getTimeRange } from '@packhorn/domain/replay/timeline';
import type { Run } from '@packhorn/domain/runs/run';
import { useCallback } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { RemoteView } from '@/components/ui/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { callApi } from '@/platform/firebase/call-api';
import { useRequest } from '@/platform/use-request';
import { usePhotos } from '../photos/use-photos';
import { useVisibleTrail } from '../trail/use-visible-trail';
import { ReplayPlayer } from './ReplayPlayer';

const NO_PHOTOS: never[] = [];

/** For a member of the run's pack. */
export function ReplayScreen({ run }: { run: Run }) {
  const loadTimelines = useCallback(async () => {
    const recordings = await callApi(getRecordingsEndpoint, { runId: run.id });
    return recordings.map((recording) => buildTimeline(recording));
  }, [run.id]);
  const timelines = useRequest(loadTimelines);
  const trail = useVisibleTrail(run);
  const photos = usePhotos(run, true).data ?? NO_PHOTOS;

  const range = getTimeRange(timelines.data ?? []);
  if (timelines.data && range) {
    return <ReplayPlayer run={run} timelines={timelines.data} range={range} trail={trail} photos={photos} />;
  }
  return (
    <Screen title="Replay">
      <RemoteView remote={timelines} subject="the replay">
        {() => (
          <EmptyState
            icon="footsteps"
            title="Nothing to replay"
            message="Nobody tracked this run. Next time, press Start in PackTrack."
          />
        )}
      </RemoteView>
    </Screen>
  );
}
