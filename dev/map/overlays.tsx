import type { Position } from '@packhorn/domain/geo/position';
import {
  circle as createCircle,
  divIcon,
  type Map as LeafletMap,
  marker as createMarker,
  polyline,
} from 'leaflet';
import { memo, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { PinContent } from '@/components/map/PinContent';
import { arePinPropsEqual } from '@/components/map/scene-equality';
import { useGlide } from '@/components/map/use-glide';
import type { MarkerProps, SceneCircle, SceneLine } from '@/platform/map-scene';

interface OverlayProps {
  map: LeafletMap;
  /** The unwrapped longitude near the map's centre. */
  centerLng: number;
}

/** Leaflet draws an overlay once, so it is moved to the copy of the world that is on screen. */
function toNearestCopy({ lat, lng }: Position, centerLng: number): Position {
  return { lat, lng: lng + 360 * Math.round((centerLng - lng) / 360) };
}

export const PinOverlay = memo(function PinOverlay({
  map,
  centerLng,
  headingDeg,
  pin,
  onPinPress,
}: OverlayProps & MarkerProps & { headingDeg: number }) {
  const [{ element, marker }] = useState(() => {
    const html = document.createElement('div');
    const icon = divIcon({ html, className: '', iconSize: [0, 0] });
    return { element: html, marker: createMarker(pin.position, { icon, keyboard: false }) };
  });
  const { lat, lng } = useGlide(pin, (step) => marker.setLatLng(toNearestCopy(step, centerLng)));

  useEffect(() => {
    // A marker with a click listener keeps the click from reaching the map.
    marker.on('click', () => {}).addTo(map);
    return () => void marker.off('click').remove();
  }, [map, marker]);
  useEffect(() => void marker.setLatLng({ lat, lng }), [marker, lat, lng]);
  useEffect(
    () => void marker.setLatLng(toNearestCopy(marker.getLatLng(), centerLng)),
    [marker, lat, lng, centerLng],
  );
  // Leaflet adds a marker's y coordinate to its z-index offset.
  useEffect(() => void marker.setZIndexOffset(pin.zIndex * 10_000), [marker, pin.zIndex]);

  return createPortal(
    <div
      role={pin.onPress ? 'button' : 'img'}
      aria-label={pin.accessibilityLabel}
      data-testid={pin.id}
      data-position={`${pin.position.lat},${pin.position.lng}`}
      onClick={() => onPinPress(pin.id)}
      style={{
        position: 'absolute',
        left: -pin.anchor.x * pin.size.width,
        top: -pin.anchor.y * pin.size.height,
        rotate: `${headingDeg}deg`,
        transformOrigin: `${pin.anchor.x * 100}% ${pin.anchor.y * 100}%`,
        opacity: pin.opacity,
        pointerEvents: pin.onPress ? 'auto' : 'none',
      }}
    >
      <PinContent pin={pin} />
    </div>,
    element,
  );
}, arePinPropsEqual);

interface LineOverlayProps extends OverlayProps {
  line: SceneLine;
  /** Changes whenever the list of lines does, so that all of them are stacked again in order. */
  orderKey: string;
}

export function LineOverlay({ map, centerLng, line, orderKey }: LineOverlayProps) {
  const [layer] = useState(() => polyline([], { interactive: false }));
  const { path, color, width, isDashed } = line;
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, layer]);
  useEffect(() => {
    layer.setLatLngs(path.map((position) => toNearestCopy(position, centerLng)));
    layer.setStyle({ color, weight: width, dashArray: isDashed ? [width, width * 2] : [] });
  }, [centerLng, layer, path, color, width, isDashed]);
  useEffect(() => void layer.bringToFront(), [layer, orderKey]);
  return null;
}

export function CircleOverlay({ map, centerLng, circle }: OverlayProps & { circle: SceneCircle }) {
  const { radiusM, strokeColor, fillColor } = circle;
  const { lat, lng } = toNearestCopy(circle.center, centerLng);
  useEffect(() => {
    const style = { color: strokeColor, weight: 1, fill: Boolean(fillColor), fillColor, fillOpacity: 1 };
    const layer = createCircle({ lat, lng }, { ...style, radius: radiusM, interactive: false });
    layer.addTo(map).bringToBack();
    return () => void layer.remove();
  }, [map, lat, lng, radiusM, strokeColor, fillColor]);
  return null;
}
