import { normalizeBearing } from '@packhorn/domain/geo/sphere';
import type { Heading } from './heading';

// Neither expo-location nor expo-sensors has a heading in a browser.
export function watchHeading(onHeading: (heading: Heading) => void): () => void {
  function handleOrientation({ alpha }: DeviceOrientationEvent): void {
    // `alpha` runs anticlockwise, and is null on a device without a compass.
    if (alpha !== null) onHeading({ degrees: normalizeBearing(-alpha), needsCalibration: false });
  }
  window.addEventListener('deviceorientationabsolute', handleOrientation);
  return () => window.removeEventListener('deviceorientationabsolute', handleOrientation);
}
