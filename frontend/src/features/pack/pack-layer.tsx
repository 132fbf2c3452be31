import { createMapLayer, type MapLayer } from '@/components/map/map-layer';
import { buildPackScene, type PackSceneOptions } from './pack-scene';
import { RunnerPin } from './RunnerPin';

export interface PackLayerOptions extends PackSceneOptions {
  onRunnerPress?: (runnerId: string) => void;
}

export function createPackLayer({ onRunnerPress, ...options }: PackLayerOptions): MapLayer {
  return createMapLayer({
    name: 'runner',
    scene: buildPackScene(options),
    PinView: RunnerPin,
    onPinPress: onRunnerPress && ((pin: { id: string }) => onRunnerPress(pin.id)),
  });
}
