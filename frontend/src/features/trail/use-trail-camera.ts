import { getBounds } from '@packhorn/domain/geo/bounds';
import type { Position } from '@packhorn/domain/geo/position';
import type { Run } from '@packhorn/domain/runs/run';
import { decodeSegments } from '@packhorn/domain/trail/segment-codec';
import { useMemo, useState } from 'react';
import type { MapCamera } from '@/components/map/SceneMap';
import { useKennel } from '../kennels/use-kennels';
import type { TrailView } from './use-visible-trail';

const WORLD_CAMERA = { center: { lat: 0, lng: 0 }, zoom: 1 };
const MAX_FIT_ZOOM = 16;
const FOLLOW_ZOOM = 16.5;

function createFitCamera(positions: readonly Position[]): MapCamera | null {
  const bounds = getBounds(positions);
  return bounds && { bounds, maxZoom: MAX_FIT_ZOOM };
}

/** Frames the trail once it has loaded, and follows the hare from the moment that a recording runs. */
export function useTrailCamera(
  run: Run,
  { lines, linesStatus }: TrailView,
  ownPosition: Position | null,
  isRecording: boolean,
) {
  const kennel = useKennel(run.start ? null : run.kennelId).data;
  const [startCamera] = useState(() => (run.start && createFitCamera([run.start])) ?? WORLD_CAMERA);
  const [fixedCamera, setFixedCamera] = useState<MapCamera | null>(null);
  const [following, setFollowing] = useState({ isRecording, isEnabled: isRecording });

  if (following.isRecording !== isRecording)
    setFollowing({ isRecording, isEnabled: isRecording || following.isEnabled });
  if (!fixedCamera && linesStatus !== 'loading') {
    const origin = run.start ?? kennel;
    const initialCamera =
      createFitCamera(lines.flatMap((line) => decodeSegments(line.path).flat())) ??
      (origin && createFitCamera([origin]));
    if (initialCamera) setFixedCamera(initialCamera);
  }

  const followedPosition = following.isEnabled ? ownPosition : null;
  const camera = useMemo(
    () => (followedPosition ? { center: followedPosition, zoom: FOLLOW_ZOOM } : (fixedCamera ?? startCamera)),
    [followedPosition, fixedCamera, startCamera],
  );

  function stopFollowing(nextCamera: MapCamera): void {
    setFixedCamera(nextCamera);
    if (following.isEnabled) setFollowing({ isRecording: following.isRecording, isEnabled: false });
  }

  return {
    camera,
    isFollowing: following.isEnabled,
    followUser: () => setFollowing({ isRecording, isEnabled: true }),
    handleUserPan: () => stopFollowing(camera),
    fitPositions: (positions: readonly Position[]) => stopFollowing(createFitCamera(positions) ?? camera),
  };
}

export type TrailCamera = ReturnType<typeof useTrailCamera>;
