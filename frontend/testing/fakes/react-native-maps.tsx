import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

function checkCoordinate(coordinate) {
  const isValid = Math.abs(coordinate?.latitude) <= 90 && Math.abs(coordinate?.longitude) <= 180;
  if (!isValid) throw new Error(`Invalid coordinate: ${JSON.stringify(coordinate)}`);
}

/** The imperative calls that reached the native map. A marker's commands receive its test id first. */
export const mapCommands = {
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  setCoordinates: jest.fn(),
  redraw: jest.fn(),
};

export default function MapView({ ref, ...props }) {
  checkCoordinate(props.initialCamera.center);
  const camera = useRef(props.initialCamera);
  const onMapReady = useRef(props.onMapReady);
  useImperativeHandle(ref, () => {
    function moveCamera(nextCamera) {
      checkCoordinate(nextCamera.center);
      if (!Number.isFinite(nextCamera.zoom)) throw new Error(`Invalid zoom: ${nextCamera.zoom}`);
      camera.current = nextCamera;
    }
    return {
      getCamera: async () => camera.current,
      animateCamera(nextCamera, { duration }) {
        moveCamera(nextCamera);
        // The library replaces a duration of 0 with its default.
        mapCommands.animateCamera(nextCamera, duration || 500);
      },
      setCamera(nextCamera) {
        moveCamera(nextCamera);
        mapCommands.setCamera(nextCamera);
      },
    };
  });
  useEffect(() => onMapReady.current?.(), []);
  return <View testID="native-map" {...props} />;
}

export function Marker({ ref, ...props }) {
  checkCoordinate(props.coordinate);
  useImperativeHandle(ref, () => ({
    redraw: () => mapCommands.redraw(props.testID),
    setCoordinates(coordinate) {
      checkCoordinate(coordinate);
      mapCommands.setCoordinates(props.testID, coordinate);
    },
  }));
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
