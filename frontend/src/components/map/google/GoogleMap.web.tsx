import { wrapLongitude } from '@packhorn/domain/geo/sphere';
import {
  AdvancedMarker,
  APILoadingStatus,
  APIProvider,
  Circle,
  Map as MapView,
  Polyline,
  useApiLoadingStatus,
  useMap,
} from '@vis.gl/react-google-maps';
import { useEffect, useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import type { MapRendererProps } from '@/platform/map-scene';
import { PinContent } from '../PinContent';
import type { GoogleMapSettings } from './map-settings';

declare global {
  interface Window {
    /** The Maps JavaScript API calls this when it refuses the key. */
    gm_authFailure?: () => void;
  }
}

function useHasMapFailed(): boolean {
  const [isKeyRefused, setIsKeyRefused] = useState(false);
  useEffect(() => {
    window.gm_authFailure = () => setIsKeyRefused(true);
  }, []);
  const status = useApiLoadingStatus();
  return isKeyRefused || status === APILoadingStatus.FAILED || status === APILoadingStatus.AUTH_FAILURE;
}

function LoadedMap(props: MapRendererProps & GoogleMapSettings) {
  const { camera } = props;
  const map = useMap();
  const hasFailed = useHasMapFailed();
  useEffect(() => map?.moveCamera(camera), [map, camera]);

  if (hasFailed) {
    return (
      <EmptyState
        icon="map"
        title="The map didn't load"
        message="Google Maps can't be reached, or it refused this site's key."
      />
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
        <Circle
          key={circle.id}
          center={circle.center}
          radius={circle.radiusM}
          strokeColor={circle.strokeColor}
          strokeWeight={1}
          fillColor={circle.fillColor}
          fillOpacity={circle.fillColor ? 1 : 0}
          clickable={false}
        />
      ))}
      {props.lines.map((line, index) => (
        <Polyline
          key={line.id}
          path={[...line.path]}
          strokeColor={line.color}
          strokeWeight={line.width}
          strokeOpacity={line.isDashed ? 0 : 1}
          icons={
            line.isDashed
              ? [{ icon: { path: 'M 0,-1 0,1', strokeOpacity: 1 }, repeat: `${line.width * 4}px` }]
              : []
          }
          zIndex={index}
          clickable={false}
        />
      ))}
      {props.pins.map((pin) => (
        <AdvancedMarker
          key={pin.id}
          position={pin.position}
          title={pin.accessibilityLabel}
          anchorLeft={`${-pin.anchor.x * 100}%`}
          anchorTop={`${-pin.anchor.y * 100}%`}
          zIndex={pin.zIndex}
          style={{ opacity: pin.opacity }}
          onClick={pin.onPress}
        >
          <PinContent pin={pin} />
        </AdvancedMarker>
      ))}
    </MapView>
  );
}

export function GoogleMap(props: MapRendererProps & GoogleMapSettings) {
  return (
    <APIProvider apiKey={props.apiKey} authReferrerPolicy="origin">
      <LoadedMap {...props} />
    </APIProvider>
  );
}
