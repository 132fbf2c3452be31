import type { Track } from '@packhorn/domain/tracking/track';
import { createMapLayer, type MapLayer } from '@/components/map/map-layer';

const TRACK_WIDTH_PX = 3;

export function createTrackLayer(name: string, track: Track | undefined, color: string): MapLayer {
  const lines = track?.segments
    .filter((segment) => segment.length > 1)
    .map((path, index) => ({ id: String(index), path, color, width: TRACK_WIDTH_PX }));
  return createMapLayer({ name, scene: { lines } });
}
