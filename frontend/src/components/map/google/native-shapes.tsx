import { memo } from 'react';
import { Circle, Polyline } from 'react-native-maps';
import type { SceneCircle, SceneLine } from '@/platform/map-scene';
import { palette } from '@/theme';
import { areCirclePropsEqual, areLinePropsEqual } from '../scene-equality';
import { toLatLng } from './lat-lng';

export const NativeLine = memo(function NativeLine({ line, zIndex }: { line: SceneLine; zIndex: number }) {
  return (
    <Polyline
      coordinates={line.path.map(toLatLng)}
      strokeColor={line.color}
      strokeWidth={line.width}
      lineDashPattern={line.isDashed ? [line.width * 2, line.width * 2] : undefined}
      zIndex={zIndex}
    />
  );
}, areLinePropsEqual);

export const NativeCircle = memo(function NativeCircle({ circle }: { circle: SceneCircle }) {
  return (
    <Circle
      center={toLatLng(circle.center)}
      radius={circle.radiusM}
      strokeColor={circle.strokeColor}
      fillColor={circle.fillColor ?? palette.transparent}
    />
  );
}, areCirclePropsEqual);
