import { wrapLongitude } from '@packhorn/domain/geo/sphere';
import {
  APILoadingStatus,
  APIProvider,
  Map as MapView,
  useApiLoadingStatus,
  useMap,
} from '@vis.gl/react-google-maps';
import { useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { EmptyState } from '@/components/ui/EmptyState';
import type { CameraPosition, MapRendererProps } from '@/platform/map-scene';
import { palette } from '@/theme';
import { createZoomGestureHandlers } from '../zoom-gestures';
import type { GoogleMapSettings } from './map-settings';
import { WebCircle, WebLine, WebMarker } from './web-overlays';

declare global {
  interface Window {
    /** The Maps JavaScript API calls this when it refuses the key. */
    gm_authFailure?: () => void;
  }
}

/** Shared, because the API reports a refusal once for all the maps of a page. */
const useIsKeyRefused = create<boolean>(() => false);

function useHasMapFailed(): boolean {
  const isKeyRefused = useIsKeyRefused();
  useEffect(() => {
    window.gm_authFailure = () => useIsKeyRefused.setState(true, true);
  }, []);
  const status = useApiLoadingStatus();
  return isKeyRefused || status === APILoadingStatus.FAILED || status === APILoadingStatus.AUTH_FAILURE;
}

function moveCamera(
  map: google.maps.Map,
  { center, zoom, headingDeg, glideDurationMs }: CameraPosition,
): void {
  // `panTo` is the API's only animated move, and it has a duration of its own.
  if (glideDurationMs && headingDeg === undefined && zoom === map.getZoom()) map.panTo(center);
  else map.moveCamera({ center, zoom, heading: headingDeg ?? 0 });
}

function LoadedMap(props: MapRendererProps & GoogleMapSettings) {
  const { camera } = props;
  const map = useMap();
  const hasFailed = useHasMapFailed();
  useEffect(() => {
    if (map) moveCamera(map, camera);
  }, [map, camera]);

  if (hasFailed) {
    return (
      <View style={[props.size, { backgroundColor: palette.card }]}>
        <EmptyState
          icon="map"
          title="The map didn't load"
          message="Google Maps can't be reached, or it refused this site's key."
        />
      </View>
    );
  }
  return (
    <MapView
      mapId={props.mapId}
      defaultCenter={camera.center}
      defaultZoom={camera.zoom}
      colorScheme={props.theme === 'night' ? 'DARK' : 'LIGHT'}
      gestureHandling={props.isInteractive ? 'greedy' : 'none'}
      isFractionalZoomEnabled
      disableDefaultUI
      clickableIcons={false}
      style={props.size}
      onDragstart={props.onUserPan}
      onClick={({ detail }) => detail.latLng && props.onPress(detail.latLng)}
      onIdle={(event) => {
        const { lat, lng } = event.map.getCenter()?.toJSON() ?? camera.center;
        props.onCameraIdle({
          center: { lat, lng: wrapLongitude(lng) },
          zoom: event.map.getZoom() ?? camera.zoom,
        });
      }}
    >
      {props.circles.map((circle) => (
        <WebCircle key={circle.id} circle={circle} />
      ))}
      {props.lines.map((line, index) => (
        <WebLine key={line.id} line={line} zIndex={index} />
      ))}
      {props.pins.map((pin) => (
        <WebMarker key={pin.id} pin={pin} onPinPress={props.onPinPress} />
      ))}
    </MapView>
  );
}

export function GoogleMap(props: MapRendererProps & GoogleMapSettings) {
  return (
    <APIProvider apiKey={props.apiKey} authReferrerPolicy="origin">
      <div {...createZoomGestureHandlers(props.onUserPan)}>
        <LoadedMap {...props} />
      </div>
    </APIProvider>
  );
}
