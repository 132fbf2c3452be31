import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import type { CameraPosition, MapRendererProps } from '@/platform/map-scene';
import { durationsMs, mapPalette } from '@/theme';
import { toLatLng, toPosition } from './lat-lng';
import type { GoogleMapSettings } from './map-settings';
import { NativeCircle, NativeLine } from './native-shapes';
import { NativeMarker } from './NativeMarker';

const MAP_STYLES = {
  day: [],
  night: [
    { elementType: 'geometry', stylers: [{ color: mapPalette.night.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: mapPalette.night.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: mapPalette.night.land }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapPalette.night.street }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapPalette.night.water }] },
  ],
};

const toNativeCamera = ({ center, zoom, headingDeg = 0 }: CameraPosition) => ({
  center: toLatLng(center),
  zoom,
  heading: headingDeg,
  pitch: 0,
});

export function GoogleMap(props: MapRendererProps & GoogleMapSettings) {
  const { camera, isInteractive } = props;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    const duration = camera.glideDurationMs ?? durationsMs.long;
    if (duration > 0) mapRef.current?.animateCamera(toNativeCamera(camera), { duration });
    else mapRef.current?.setCamera(toNativeCamera(camera));
  }, [camera, isReady]);

  async function reportCamera(): Promise<void> {
    // Rejects when the native view is removed before it answers.
    const nativeCamera = await mapRef.current?.getCamera().catch(() => null);
    if (nativeCamera)
      props.onCameraIdle({ center: toPosition(nativeCamera.center), zoom: nativeCamera.zoom ?? camera.zoom });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={toNativeCamera(camera)}
      userInterfaceStyle="light"
      customMapStyle={MAP_STYLES[props.theme]}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsCompass={false}
      moveOnMarkerPress={false}
      onMapReady={() => {
        setIsReady(true);
        props.onCameraIdle(camera);
      }}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && props.onUserPan()}
      onRegionChangeComplete={reportCamera}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') props.onPress(toPosition(nativeEvent.coordinate));
      }}
    >
      {props.circles.map((circle) => (
        <NativeCircle key={circle.id} circle={circle} />
      ))}
      {props.lines.map((line, index) => (
        <NativeLine key={line.id} line={line} zIndex={index} />
      ))}
      {props.pins.map((pin) => (
        <NativeMarker key={pin.id} pin={pin} onPinPress={props.onPinPress} />
      ))}
    </MapView>
  );
}
