import { SECOND_MS } from '@packhorn/domain/constants';
import { type Bounds, getBounds } from '@packhorn/domain/geo/bounds';
import type { Position } from '@packhorn/domain/geo/position';
import { updateOverviewBounds } from '@packhorn/domain/pack/overview';
import { useEffect, useMemo, useState } from 'react';
import type { MapCamera } from '@/components/map/SceneMap';
import type { Viewport } from '@/platform/map-scene';

const WORLD_CAMERA = { center: { lat: 0, lng: 0 }, zoom: 1 };
/** Keeps dots clear of one notice and the row of controls. */
const OVERVIEW_PADDING = { x: 40, y: 64, bottom: 100 };
const SELECTION_PADDING = { x: 72, y: 64, bottom: 44 };
const SELECTION_MAX_ZOOM = 16;
const ME_MODE_ZOOM = 16.5;
/** Shorter than the interval between fixes, so that the camera comes to rest and reports its viewport. */
const FOLLOW_DURATION_MS = 900;
const RESUME_FOLLOWING_AFTER_MS = 8 * SECOND_MS;

type CameraMode =
  | { name: 'overview'; bounds: Bounds | null }
  | { name: 'following'; zoom: number }
  | { name: 'selection' | 'panned'; camera: MapCamera };

export interface PackCamera {
  camera: MapCamera;
  /** Whether the camera keeps the whole pack in view by itself. */
  isOverview: boolean;
  isMeMode: boolean;
  fitPack(): void;
  fitPositions(positions: readonly Position[]): void;
  /** Undoes `fitPositions`, unless the user has moved the map since. */
  leaveSelection(): void;
  toggleMeMode(): void;
  handleUserPan(): void;
}

interface CameraInputs {
  overviewPositions: readonly Position[];
  ownPosition: Position | null;
  viewport: Viewport | null;
}

function createCamera(mode: CameraMode, followedPosition: Position | null): MapCamera {
  switch (mode.name) {
    case 'selection':
    case 'panned':
      return mode.camera;
    case 'overview':
      return mode.bounds ? { bounds: mode.bounds, padding: OVERVIEW_PADDING } : WORLD_CAMERA;
    case 'following':
      return followedPosition
        ? { center: followedPosition, zoom: mode.zoom, glideDurationMs: FOLLOW_DURATION_MS }
        : WORLD_CAMERA;
  }
}

export function usePackCamera({ overviewPositions, ownPosition, viewport }: CameraInputs): PackCamera {
  const [mode, setMode] = useState<CameraMode>({ name: 'overview', bounds: null });
  const [isMeMode, setIsMeMode] = useState(false);

  function fitPack(): void {
    setIsMeMode(false);
    setMode({ name: 'overview', bounds: null });
  }

  if (isMeMode && !ownPosition) fitPack();
  if (mode.name === 'overview') {
    const bounds = updateOverviewBounds(mode.bounds, overviewPositions);
    if (bounds !== mode.bounds) setMode({ name: 'overview', bounds });
  }

  const followedPosition = mode.name === 'following' ? ownPosition : null;
  const camera = useMemo(() => createCamera(mode, followedPosition), [mode, followedPosition]);

  // A gesture only pauses Me mode, which then follows again at the zoom that the user chose.
  useEffect(() => {
    if (!isMeMode || mode.name !== 'panned') return;
    const zoom = viewport?.zoom ?? ME_MODE_ZOOM;
    const timer = setTimeout(() => setMode({ name: 'following', zoom }), RESUME_FOLLOWING_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isMeMode, mode, viewport]);

  return {
    camera,
    isOverview: mode.name === 'overview',
    isMeMode,
    fitPack,
    fitPositions(positions) {
      const bounds = getBounds(positions);
      if (!bounds) return;
      setIsMeMode(false);
      setMode({
        name: 'selection',
        camera: { bounds, padding: SELECTION_PADDING, maxZoom: SELECTION_MAX_ZOOM },
      });
    },
    leaveSelection() {
      if (mode.name === 'selection') fitPack();
    },
    toggleMeMode() {
      if (isMeMode) return fitPack();
      setIsMeMode(true);
      setMode({ name: 'following', zoom: ME_MODE_ZOOM });
    },
    handleUserPan: () => setMode({ name: 'panned', camera }),
  };
}
