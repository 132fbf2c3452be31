import { AdvancedMarker, type AdvancedMarkerRef, Circle, Polyline } from '@vis.gl/react-google-maps';
import type { Position } from '@packhorn/domain/geo/position';
import { memo, useEffect, useRef, useState } from 'react';
import type { MarkerProps, SceneCircle, SceneLine } from '@/platform/map-scene';
import { PinContent } from '../PinContent';
import { areCirclePropsEqual, areLinePropsEqual, arePinPropsEqual } from '../scene-equality';
import { useGlide } from '../use-glide';

function moveMarker(marker: AdvancedMarkerRef, position: Position | null): void {
  if (marker && position) marker.position = position;
}

export const WebMarker = memo(function WebMarker({ pin, onPinPress }: MarkerProps) {
  const [marker, setMarker] = useState<AdvancedMarkerRef>(null);
  const lastStepRef = useRef<Position | null>(null);
  const position = useGlide(pin, (step) => {
    lastStepRef.current = step;
    moveMarker(marker, step);
  });
  // The marker library loads on demand, so a pin can move before its marker exists.
  useEffect(() => moveMarker(marker, lastStepRef.current), [marker]);

  return (
    <AdvancedMarker
      ref={setMarker}
      position={position}
      title={pin.accessibilityLabel}
      anchorLeft={`${-pin.anchor.x * 100}%`}
      anchorTop={`${-pin.anchor.y * 100}%`}
      zIndex={pin.zIndex}
      style={{ opacity: pin.opacity }}
      onClick={pin.onPress && (() => onPinPress(pin.id))}
    >
      <PinContent pin={pin} />
    </AdvancedMarker>
  );
}, arePinPropsEqual);

export const WebLine = memo(function WebLine({ line, zIndex }: { line: SceneLine; zIndex: number }) {
  const dash = { icon: { path: 'M 0,-1 0,1', strokeOpacity: 1 }, repeat: `${line.width * 4}px` };
  return (
    <Polyline
      path={[...line.path]}
      strokeColor={line.color}
      strokeWeight={line.width}
      strokeOpacity={line.isDashed ? 0 : 1}
      icons={line.isDashed ? [dash] : []}
      zIndex={zIndex}
      clickable={false}
    />
  );
}, areLinePropsEqual);

export const WebCircle = memo(function WebCircle({ circle }: { circle: SceneCircle }) {
  return (
    <Circle
      center={circle.center}
      radius={circle.radiusM}
      strokeColor={circle.strokeColor}
      strokeWeight={1}
      fillColor={circle.fillColor}
      fillOpacity={circle.fillColor ? 1 : 0}
      clickable={false}
    />
  );
}, areCirclePropsEqual);
