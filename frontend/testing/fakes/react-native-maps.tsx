import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

function checkCoordinate(coordinate) {
  const isValid = Math.abs(coordinate?.latitude) <= 90 && Math.abs(coordinate?.longitude) <= 180;
  if (!isValid) throw new Error(`Invalid coordinate: ${JSON.stringify(coordinate)}`);
}

export default function MapView({ ref, ...props }) {
  checkCoordinate(props.initialCamera.center);
  const camera = useRef(props.initialCamera);
  const onMapReady = useRef(props.onMapReady);
  useImperativeHandle(ref, () => ({
    getCamera: async () => camera.current,
    animateCamera(nextCamera) {
      checkCoordinate(nextCamera.center);
      camera.current = nextCamera;
    },
  }));
  useEffect(() => onMapReady.current?.(), []);
  return <View testID="native-map" {...props} />;
}

export function Marker(props) {
  checkCoordinate(props.coordinate);
  return <View {...props} />;
}

export function Polyline(props) {
  props.coordinates.forEach(checkCoordinate);
  return <View testID="native-polyline" {...props} />;
}

export function Circle(props) {
  checkCoordinate(props.center);
  return <View testID="native-circle" {...props} />;
}
