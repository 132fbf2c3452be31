import type { Position } from '@packhorn/domain/geo/position';
import { createMapLayer, type MapLayer } from '@/components/map/map-layer';
import { PIN_SIZE } from '../explore/explore-scene';
import { ResultPin } from '../explore/ResultPin';

export const KENNEL_ZOOM = 8;

export function createKennelLayer({ lat, lng }: Position): MapLayer {
  const pin = {
    id: 'pin',
    position: { lat, lng },
    accessibilityLabel: 'Where the kennel runs',
    appearance: { count: 1, status: 'listed' as const },
    size: PIN_SIZE,
  };
  return createMapLayer({ name: 'kennel', scene: { pins: [pin] }, PinView: ResultPin });
}
