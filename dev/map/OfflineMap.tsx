import 'leaflet/dist/leaflet.css';
import type { PixelSize } from '@packhorn/domain/geo/mercator';
import { map as createMap, type Map as LeafletMap } from 'leaflet';
import { type CSSProperties, useCallback, useEffect, useEffectEvent, useState } from 'react';
import { createZoomGestureHandlers } from '@/components/map/zoom-gestures';
import type { CameraPosition, MapRendererProps } from '@/platform/map-scene';
import { mapPalette } from '@/theme';
import { BaseLayer } from './base-layer';
import { fetchMapData, type MapData } from './map-data';
import { CircleOverlay, LineOverlay, PinOverlay } from './overlays';

const CREDIT = '© OpenStreetMap contributors · GeoNames · Natural Earth';
const CREDIT_STYLE: CSSProperties = {
  position: 'absolute',
  right: 0,
  bottom: 0,
  padding: '1px 5px',
  font: '9px sans-serif',
};

function moveCamera(map: LeafletMap, { center, zoom, glideDurationMs = 0 }: CameraPosition): void {
  const isAnimated = glideDurationMs > 0 && zoom === map.getZoom();
  if (isAnimated) map.panTo(center, { duration: glideDurationMs / 1_000 });
  else map.setView(center, zoom, { animate: false });
}

/** Leaflet cannot rotate, so a map with a heading is a larger square that CSS turns. */
function getContainerLayout({ width, height }: PixelSize, headingDeg: number | undefined): CSSProperties {
  if (headingDeg === undefined) return { width, height };
  const side = Math.ceil(Math.hypot(width, height));
  return {
    width: side,
    height: side,
    left: (width - side) / 2,
    top: (height - side) / 2,
    rotate: `${-headingDeg}deg`,
  };
}

function MapContent({ map, ...props }: MapRendererProps & { map: LeafletMap }) {
  const { camera, size, theme } = props;
  const hasHeading = camera.headingDeg !== undefined;
  const [baseData, setBaseData] = useState<MapData['base'] | null>(null);
  const [centerLng, setCenterLng] = useState(Math.round(camera.center.lng));

  const handlePress = useEffectEvent(props.onPress);
  const handleUserPan = useEffectEvent(props.onUserPan);
  const handleCameraIdle = useEffectEvent(props.onCameraIdle);
  useEffect(() => {
    map.on('click', ({ latlng }) => handlePress({ lat: latlng.lat, lng: latlng.wrap().lng }));
    map.on('dragstart', () => handleUserPan());
    map.on('moveend', () => {
      const { lat, lng } = map.getCenter().wrap();
      handleCameraIdle({ center: { lat, lng }, zoom: map.getZoom() });
      setCenterLng(Math.round(map.getCenter().lng));
    });
    void fetchMapData('base').then(setBaseData);
  }, [map]);

  useEffect(() => void map.invalidateSize(), [map, size, hasHeading]);
  useEffect(() => moveCamera(map, camera), [map, camera]);
  useEffect(() => {
    const layer = baseData && new BaseLayer(baseData, theme).addTo(map);
    return () => void layer?.remove();
  }, [map, baseData, theme]);

  const overlayProps = { map, centerLng };
  const orderKey = props.lines.map((line) => line.id).join();
  return (
    <>
      {props.circles.map((circle) => (
        <CircleOverlay key={circle.id} {...overlayProps} circle={circle} />
      ))}
      {props.lines.map((line) => (
        <LineOverlay key={line.id} {...overlayProps} line={line} orderKey={orderKey} />
      ))}
      {props.pins.map((pin) => (
        <PinOverlay
          key={pin.id}
          {...overlayProps}
          pin={pin}
          headingDeg={camera.headingDeg ?? 0}
          onPinPress={props.onPinPress}
        />
      ))}
    </>
  );
}

/** A map renderer that needs no key and no network. */
export function OfflineMap(props: MapRendererProps) {
  const [map, setMap] = useState<LeafletMap | null>(null);
  const [{ center, zoom }] = useState(props.camera);
  const attachMap = useCallback(
    (element: HTMLDivElement) => {
      const leafletMap = createMap(element, {
        center,
        zoom,
        attributionControl: false,
        zoomControl: false,
        zoomSnap: 0,
        zoomAnimation: false,
        fadeAnimation: false,
        keyboard: false,
        maxZoom: 19,
      });
      setMap(leafletMap);
      return () => void leafletMap.remove();
    },
    [center, zoom],
  );

  const colors = mapPalette[props.theme];
  return (
    <>
      <div
        ref={attachMap}
        {...createZoomGestureHandlers(props.onUserPan)}
        style={{
          ...getContainerLayout(props.size, props.camera.headingDeg),
          position: 'absolute',
          zIndex: 0,
          background: colors.land,
          pointerEvents: props.isInteractive ? 'auto' : 'none',
        }}
      />
      <div style={{ ...CREDIT_STYLE, color: colors.label, background: colors.land }}>{CREDIT}</div>
      {map && <MapContent {...props} map={map} />}
    </>
  );
}
