import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';
import type { RenderedPin } from '@/platform/map-scene';
import { PinContent } from '../PinContent';
import { toLatLng } from './lat-lng';

/** Long enough for a pin's icon font or image to load. */
const REDRAW_WINDOW_MS = 1_000;

export function NativeMarker({ pin }: { pin: RenderedPin }) {
  // Tracking view changes redraws the marker's bitmap on every frame, so it is on only after a change.
  const [drawnAppearanceKey, setDrawnAppearanceKey] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnAppearanceKey(pin.appearanceKey), REDRAW_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [pin.appearanceKey]);

  return (
    <Marker
      testID={pin.id}
      accessibilityLabel={pin.accessibilityLabel}
      coordinate={toLatLng(pin.position)}
      anchor={pin.anchor}
      opacity={pin.opacity}
      zIndex={pin.zIndex}
      tracksViewChanges={drawnAppearanceKey !== pin.appearanceKey}
      onPress={pin.onPress}
    >
      <PinContent pin={pin} />
    </Marker>
  );
}
