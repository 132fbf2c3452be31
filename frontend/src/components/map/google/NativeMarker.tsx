import { memo, useEffect, useRef, useState } from 'react';
import { type MapMarker, Marker } from 'react-native-maps';
import type { MarkerProps } from '@/platform/map-scene';
import { PinContent } from '../PinContent';
import { arePinPropsEqual } from '../scene-equality';
import { useGlide } from '../use-glide';
import { toLatLng } from './lat-lng';

/** Long enough for a pin's icon font or image to load. */
const REDRAW_WINDOW_MS = 1_000;

export const NativeMarker = memo(function NativeMarker({ pin, onPinPress }: MarkerProps) {
  const markerRef = useRef<MapMarker>(null);
  // Google Maps on iOS ignores the duration of `animateMarkerToCoordinate`.
  const position = useGlide(pin, (step) => markerRef.current?.setCoordinates(toLatLng(step)));

  // Tracking view changes redraws the marker's bitmap on every frame, so it is on only after a change.
  const [drawing, setDrawing] = useState({ appearanceKey: pin.appearanceKey, isSettled: false });
  if (drawing.appearanceKey !== pin.appearanceKey)
    setDrawing({ appearanceKey: pin.appearanceKey, isSettled: false });
  useEffect(() => {
    // Android's view tracking skips a marker whose props and size are unchanged.
    markerRef.current?.redraw();
    const timer = setTimeout(() => {
      markerRef.current?.redraw();
      setDrawing({ appearanceKey: pin.appearanceKey, isSettled: true });
    }, REDRAW_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [pin.appearanceKey]);

  return (
    <Marker
      ref={markerRef}
      testID={pin.id}
      accessibilityLabel={pin.accessibilityLabel}
      coordinate={toLatLng(position)}
      anchor={pin.anchor}
      opacity={pin.opacity}
      zIndex={pin.zIndex}
      tracksViewChanges={!drawing.isSettled}
      onPress={pin.onPress && (() => onPinPress(pin.id))}
    >
      <PinContent pin={pin} />
    </Marker>
  );
}, arePinPropsEqual);
