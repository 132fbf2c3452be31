import 'leaflet/dist/leaflet.css';
import { map as createMap, type Map as LeafletMap } from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useReducer, useState } from 'react';
import type { MapRendererProps } from '@/platform/map-scene';
import { mapPalette } from '@/theme';
import { BaseLayer } from './base-layer';
import { fetchMapData, type MapData } from './map-data';
import { CircleOverlay, LineOverlay, PinOverlay } from './overlays';

function MapContent({ map, ...props }: MapRendererProps & { map: LeafletMap }) {
  const { camera, size, theme } = props;
  const [baseData, setBaseData] = useState<MapData['base'] | null>(null);
  const [, repositionOverlays] = useReducer((count: number) => count + 1, 0);

  const handlePress = useEffectEvent(props.onPress);
  const handleUserPan = useEffectEvent(props.onUserPan);
  const handleCameraIdle = useEffectEvent(props.onCameraIdle);
  useEffect(() => {
    map.on('click', ({ latlng }) => handlePress({ lat: latlng.lat, lng: latlng.wrap().lng }));
    map.on('dragstart', () => handleUserPan());
    map.on('moveend', () => {
      const { lat, lng } = map.getCenter().wrap();
      handleCameraIdle({ center: { lat, lng }, zoom: map.getZoom() });
      repositionOverlays();
    });
    void fetchMapData('base').then(setBaseData);
  }, [map]);

  useEffect(() => void map.invalidateSize(), [map, size]);
  useEffect(() => void map.setView(camera.center, camera.zoom, { animate: false }), [map, camera]);
  useEffect(() => {
    const layer = baseData && new BaseLayer(baseData, theme).addTo(map);
    return () => void layer?.remove();
  }, [map, baseData, theme]);

  return (
    <>
      {props.circles.map((circle) => (
        <CircleOverlay key={circle.id} map={map} circle={circle} />
      ))}
      {props.lines.map((line) => (
        <LineOverlay key={line.id} map={map} line={line} />
      ))}
      {props.pins.map((pin) => (
        <PinOverlay key={pin.id} map={map} pin={pin} />
      ))}
    </>
  );
}

/** A map renderer that needs no key and no network. */
export function OfflineMap(props: MapRendererProps) {
  const [map, setMap] = useState<LeafletMap | null>(null);
  const [initialCamera] = useState(props.camera);
  const attachMap = useCallback(
    (element: HTMLDivElement) => {
      const options = {
        zoomControl: false,
        zoomSnap: 0,
        zoomAnimation: false,
        fadeAnimation: false,
        keyboard: false,
        maxZoom: 19,
      };
      const leafletMap = createMap(element, { ...options, ...initialCamera });
      leafletMap.attributionControl.setPrefix(false);
      setMap(leafletMap);
      return () => void leafletMap.remove();
    },
    [initialCamera],
  );

  const style = { ...props.size, zIndex: 0, fontSize: 9, background: mapPalette[props.theme].water };
  return (
    <>
      <div
        ref={attachMap}
        style={{ ...style, position: 'absolute', pointerEvents: props.isInteractive ? 'auto' : 'none' }}
      />
      {map && <MapContent {...props} map={map} />}
    </>
  );
}
