import type { Position } from '@packhorn/domain/geo/position';
import { wrapLongitude } from '@packhorn/domain/geo/sphere';
import {
  circle as createCircle,
  divIcon,
  type Map as LeafletMap,
  marker as createMarker,
  polyline,
} from 'leaflet';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { PinContent } from '@/components/map/PinContent';
import type { RenderedPin, SceneCircle, SceneLine } from '@/platform/map-scene';

/** Leaflet draws an overlay once, so it is moved to the copy of the world that is on screen. */
function toNearestCopy(map: LeafletMap, { lat, lng }: Position): Position {
  const centerLng = map.getCenter().lng;
  return { lat, lng: lng + 360 * Math.round((centerLng + wrapLongitude(lng - centerLng) - lng) / 360) };
}

export function PinOverlay({ map, pin }: { map: LeafletMap; pin: RenderedPin }) {
  const [{ element, marker }] = useState(() => {
    const html = document.createElement('div');
    const icon = divIcon({ html, className: '', iconSize: [0, 0] });
    return { element: html, marker: createMarker(pin.position, { icon, keyboard: false }) };
  });
  const { lat, lng } = toNearestCopy(map, pin.position);

  useEffect(() => {
    // A marker with a click listener keeps the click from reaching the map.
    marker.on('click', () => {}).addTo(map);
    return () => void marker.off('click').remove();
  }, [map, marker]);
  // Leaflet adds a marker's y coordinate to its z-index offset.
  useEffect(
    () => void marker.setLatLng({ lat, lng }).setZIndexOffset(pin.zIndex * 10_000),
    [marker, lat, lng, pin.zIndex],
  );

  return createPortal(
    <div
      role={pin.onPress ? 'button' : 'img'}
      aria-label={pin.accessibilityLabel}
      data-testid={pin.id}
      data-position={`${pin.position.lat},${pin.position.lng}`}
      onClick={pin.onPress}
      style={{
        position: 'absolute',
        left: -pin.anchor.x * pin.size.width,
        top: -pin.anchor.y * pin.size.height,
        opacity: pin.opacity,
        pointerEvents: pin.onPress ? 'auto' : 'none',
      }}
    >
      <PinContent pin={pin} />
    </div>,
    element,
  );
}

export function LineOverlay({ map, line }: { map: LeafletMap; line: SceneLine }) {
  const [layer] = useState(() => polyline([], { interactive: false }));
  const { path, color, width, isDashed } = line;
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, layer]);
  useEffect(() => {
    layer.setLatLngs(path.map((position) => toNearestCopy(map, position)));
    layer.setStyle({ color, weight: width, dashArray: isDashed ? [width, width * 2] : [] });
  }, [map, layer, path, color, width, isDashed]);
  return null;
}

export function CircleOverlay({ map, circle }: { map: LeafletMap; circle: SceneCircle }) {
  const { radiusM, strokeColor, fillColor } = circle;
  const { lat, lng } = toNearestCopy(map, circle.center);
  useEffect(() => {
    const style = { color: strokeColor, weight: 1, fill: Boolean(fillColor), fillColor, fillOpacity: 1 };
    const layer = createCircle({ lat, lng }, { ...style, radius: radiusM, interactive: false }).addTo(map);
    return () => void layer.remove();
  }, [map, lat, lng, radiusM, strokeColor, fillColor]);
  return null;
}
