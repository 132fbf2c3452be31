import type { Position } from '@packhorn/domain/geo/position';
import { isLocated } from '@packhorn/domain/pack/pack-list';
import type { Run } from '@packhorn/domain/runs/run';
import type { Track } from '@packhorn/domain/tracking/track';
import { SceneMap } from '@/components/map/SceneMap';
import { createStartLayer } from '@/components/map/start-layer';
import { createViewportProjection } from '@/components/map/viewport-projection';
import { getUserColor } from '@/components/user-color';
import type { RenderedPin, Viewport } from '@/platform/map-scene';
import { useStoredValue } from '@/platform/storage/stored-value';
import { palette, sizes } from '@/theme';
import { createLostLayer } from '../lost/lost-layer';
import { useRunnerTrack } from '../tracking/use-runner-track';
import { storedMapTheme } from './map-preferences';
import { createPackLayer } from './pack-layer';
import { createTrackLayer } from './track-layer';
import type { LivePack } from './use-live-pack';
import type { PackCamera } from './use-pack-camera';
import type { PackExtensions } from './use-pack-extensions';

/** Dots are drawn small, but each takes presses from a whole map target around it. */
const PRESS_RADIUS_PX = sizes.mapTarget / 2;
/** A mark's or photo's pin includes a transparent press area, so names avoid only its middle. */
const EXTENSION_OBSTACLE_SIZE = { width: 20, height: 20 };

interface Props {
  run: Run;
  pack: LivePack;
  packCamera: PackCamera;
  viewport: Viewport | null;
  extensions: PackExtensions;
  selectedRunnerId: string | null;
  selectedTrack: Track | undefined;
  onSelectRunner: (runnerId: string | null) => void;
  onViewportChange: (viewport: Viewport) => void;
}

function findPressedPin(
  pins: RenderedPin[],
  position: Position,
  viewport: Viewport,
): RenderedPin | undefined {
  const { getDistancePx } = createViewportProjection(viewport);
  const distancesPx = pins.map((pin) => getDistancePx(pin.position, position));
  const minDistancePx = Math.min(...distancesPx);
  return minDistancePx <= PRESS_RADIUS_PX ? pins[distancesPx.indexOf(minDistancePx)] : undefined;
}

export function PackMap({
  run,
  pack,
  packCamera,
  viewport,
  extensions,
  selectedRunnerId,
  onSelectRunner,
  ...props
}: Props) {
  const { ownUserId } = pack;
  const lostEntries = pack.lostEntries.filter(isLocated);
  const theme = useStoredValue(storedMapTheme);
  const ownTrack = useRunnerTrack(run.id, ownUserId).data;

  const trackLayers = [createTrackLayer('own-track', ownTrack, palette.information)];
  if (selectedRunnerId && selectedRunnerId !== ownUserId)
    trackLayers.push(createTrackLayer('selected-track', props.selectedTrack, getUserColor(selectedRunnerId)));
  const startLayer = createStartLayer(run.start);
  const lostLayer = createLostLayer({ lostEntries, ownUserId, onPress: onSelectRunner });
  const extensionPins = extensions.layers.flatMap(({ pins }) =>
    pins.map(({ position, anchor }) => ({ position, anchor, size: EXTENSION_OBSTACLE_SIZE })),
  );
  const packLayer = createPackLayer({
    runners: packCamera.isMeMode ? pack.runners.filter((runner) => runner.id === ownUserId) : pack.runners,
    start: run.start,
    now: pack.now,
    viewport,
    ownUserId,
    ownFix: pack.fix,
    selectedRunnerId,
    unlabelledIds: lostEntries.map((entry) => entry.userId),
    obstacles: [...extensionPins, ...startLayer.pins, ...lostLayer.pins],
    onRunnerPress: onSelectRunner,
  });

  function handleMapPress(position: Position): void {
    const pin = viewport && findPressedPin(packLayer.pins, position, viewport);
    if (pin) pin.onPress?.();
    else onSelectRunner(null);
  }

  return (
    <SceneMap
      camera={packCamera.camera}
      theme={theme}
      layers={[...extensions.layers, ...trackLayers, startLayer, packLayer, lostLayer]}
      onPress={extensions.onMapPress ?? handleMapPress}
      onUserPan={packCamera.handleUserPan}
      onViewportChange={props.onViewportChange}
    />
  );
}
