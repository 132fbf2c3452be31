import { getRunnersAt, type Timeline, type TimeRange } from '@packhorn/domain/replay/timeline';
import { formatRunTitle, type Run } from '@packhorn/domain/runs/run';
import type { VisibleTrail } from '@packhorn/domain/trail/reveal';
import { useMemo, useState } from 'react';
import { Screen } from '@/components/ui/Screen';
import { PhotoViewer } from '../photos/PhotoViewer';
import type { GalleryPhoto } from '../photos/use-photos';
import { type RunFrame, RunMap } from '../share/RunMap';
import { useOverviewCamera } from '../share/use-overview-camera';
import { ReplayControls } from './ReplayControls';
import { usePlayback } from './use-playback';

interface Props {
  run: Run;
  timelines: Timeline[];
  range: TimeRange;
  trail: VisibleTrail;
  photos: GalleryPhoto[];
}

const getMarkTime = ({ at }: { at: number }) => at;
const getPhotoTime = ({ takenAt }: GalleryPhoto) => takenAt;

/** The items up to `time`, as an array that keeps its identity until another item appears. */
function useItemsUntil<T>(items: T[], getTime: (item: T) => number, time: number): T[] {
  const latestTime = Math.max(...items.map(getTime).filter((itemTime) => itemTime <= time));
  return useMemo(() => items.filter((item) => getTime(item) <= latestTime), [items, getTime, latestTime]);
}

export function ReplayPlayer({ run, timelines, range, trail, photos }: Props) {
  const playback = usePlayback(range);
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);
  const finalFrame = useMemo(
    (): RunFrame => ({
      time: range.endAt,
      start: run.start,
      runners: getRunnersAt(timelines, range.endAt),
      trail,
      photos,
    }),
    [range.endAt, run.start, timelines, trail, photos],
  );
  const camera = useOverviewCamera(finalFrame);

  const { time } = playback;
  // The last frame also shows what was added after the last track point.
  const until = time < range.endAt ? time : Infinity;
  const frame: RunFrame = {
    time,
    start: run.start,
    runners: getRunnersAt(timelines, time),
    trail: { ...trail, marks: useItemsUntil(trail.marks, getMarkTime, until) },
    photos: useItemsUntil(photos, getPhotoTime, until),
  };

  return (
    <Screen
      title={`Replay: ${formatRunTitle(run)}`}
      isScrollable={false}
      footer={<ReplayControls playback={playback} range={range} timeZone={run.tz} />}
    >
      <RunMap frame={frame} camera={camera} isGliding={false} onPhotoPress={setViewedPhotoId} />
      <PhotoViewer run={run} photos={photos} photoId={viewedPhotoId} onPhotoChange={setViewedPhotoId} />
    </Screen>
  );
}
