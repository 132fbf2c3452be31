import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import type { CameraPosition, MapRendererProps } from '@/platform/map-scene';
import { durationsMs, mapPalette, palette } from '@/theme';
import { toLatLng, toPosition } from './lat-lng';
import type { GoogleMapSettings } from './map-settings';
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

const toNativeCamera = ({ center, zoom }: CameraPosition) => ({
  center: toLatLng(center),
  zoom,
  heading: 0,
  pitch: 0,
});

export function GoogleMap(props: MapRendererProps & GoogleMapSettings) {
  const { camera, isInteractive } = props;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) mapRef.current?.animateCamera(toNativeCamera(camera), { duration: durationsMs.long });
  }, [camera, isReady]);

  async function reportCamera(): Promise<void> {
    const nativeCamera = await mapRef.current?.getCamera();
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
      onPanDrag={props.onUserPan}
      onRegionChangeComplete={reportCamera}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') props.onPress(toPosition(nativeEvent.coordinate));
      }}
    >
      {props.circles.map((circle) => (
        <Circle
          key={circle.id}
          center={toLatLng(circle.center)}
          radius={circle.radiusM}
          strokeColor={circle.strokeColor}
          fillColor={circle.fillColor ?? palette.transparent}
        />
      ))}
      {props.lines.map((line, index) => (
        <Polyline
          key={line.id}
          coordinates={line.path.map(toLatLng)}
          strokeColor={line.color}
          strokeWidth={line.width}
          lineDashPattern={line.isDashed ? [line.width * 2, line.width * 2] : undefined}
          zIndex={index}
        />
      ))}
      {props.pins.map((pin) => (
        <NativeMarker key={pin.id} pin={pin} />
      ))}
    </MapView>
  );
}
