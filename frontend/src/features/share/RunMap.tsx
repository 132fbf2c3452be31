import type { Position } from '@packhorn/domain/geo/position';
import type { TrackedRunner } from '@packhorn/domain/replay/timeline';
import type { VisibleTrail } from '@packhorn/domain/trail/reveal';
import { type ComponentProps, useMemo, useState } from 'react';
import { createMapLayer, type MapLayer } from '@/components/map/map-layer';
import { SceneMap } from '@/components/map/SceneMap';
import { createStartLayer } from '@/components/map/start-layer';
import { getUserColor } from '@/components/user-color';
import type { Viewport } from '@/platform/map-scene';
import { createMarksLayer } from '../marks/marks-layer';
import { createPackLayer } from '../pack/pack-layer';
import type { DisplayedPhoto } from '../photos/displayed-photo';
import { usePhotoLayer } from '../photos/use-photo-layer';
import { createTrailLayer } from '../trail/trail-layer';

const TRACK_WIDTH_PX = 2;

/** A run at the moment `time`. */
export interface RunFrame {
  time: number;
  start: Position | null;
  runners: TrackedRunner[];
  trail: VisibleTrail;
  /** Newest first. */
  photos: DisplayedPhoto[];
}

interface Props extends Omit<ComponentProps<typeof SceneMap>, 'layers' | 'onViewportChange'> {
  frame: RunFrame;
  selectedRunnerId?: string | null;
  isGliding?: boolean;
  onPhotoPress?: (photoId: string) => void;
}

function createTracksLayer(runners: TrackedRunner[]): MapLayer {
  const lines = runners.flatMap(({ id, segments }) =>
    segments.map((path, index) => ({
      id: `${id}-${index}`,
      path,
      color: getUserColor(id),
      width: TRACK_WIDTH_PX,
    })),
  );
  return createMapLayer({ name: 'track', scene: { lines: lines.filter(({ path }) => path.length > 1) } });
}

/** The pack map's layers with every runner's whole track, for the replay, the share page and the TV view. */
export function RunMap({ frame, selectedRunnerId, isGliding, onPhotoPress, ...mapProps }: Props) {
  const { time, start, runners, photos } = frame;
  const { marks, symbols, lines } = frame.trail;
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const layers = [
    useMemo(() => createTrailLayer(lines), [lines]),
    useMemo(() => createTracksLayer(runners), [runners]),
    usePhotoLayer(photos, onPhotoPress),
    useMemo(() => createMarksLayer({ marks, symbols, viewport }), [marks, symbols, viewport]),
    createStartLayer(start),
    createPackLayer({ runners, start, now: time, viewport, selectedRunnerId, isGliding }),
  ];
  return <SceneMap {...mapProps} layers={layers} onViewportChange={setViewport} />;
}
