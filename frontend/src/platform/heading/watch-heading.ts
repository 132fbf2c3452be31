import { SECOND_MS } from '@packhorn/domain/constants';
import { normalizeBearing } from '@packhorn/domain/geo/sphere';
import { getMagneticHeadingDeg, type Vector } from '@packhorn/domain/pack/magnetic-heading';
import { watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { Heading } from './heading';

const SYSTEM_HEADING_TIMEOUT_MS = 1.5 * SECOND_MS;
const SENSOR_INTERVAL_MS = 200;
/** Android reports other negative values too, and those are valid. */
const UNKNOWN_HEADING = -1;
const MIN_CALIBRATED_ACCURACY = 2;

type HeadingListener = (heading: Heading) => void;
type Subscription = Promise<{ remove(): void } | null>;

function watchSystemHeading(onHeading: HeadingListener): Subscription {
  return watchHeadingAsync(({ trueHeading, magHeading, accuracy }) => {
    const degrees = trueHeading === UNKNOWN_HEADING ? magHeading : trueHeading;
    if (degrees !== UNKNOWN_HEADING)
      onHeading({ degrees: normalizeBearing(degrees), needsCalibration: accuracy < MIN_CALIBRATED_ACCURACY });
    // A rejection means that the device has no system heading, which the timeout handles.
  }).catch(() => null);
}

async function watchSensorHeading(onHeading: HeadingListener): Subscription {
  const availabilities = await Promise.all([
    Magnetometer.isAvailableAsync(),
    Accelerometer.isAvailableAsync(),
  ]);
  if (availabilities.includes(false)) return null;

  // At rest, the accelerometer points up on Android and down on iOS.
  const upSign = Platform.OS === 'ios' ? -1 : 1;
  let up: Vector = { x: 0, y: 0, z: 1 };
  Accelerometer.setUpdateInterval(SENSOR_INTERVAL_MS);
  Magnetometer.setUpdateInterval(SENSOR_INTERVAL_MS);
  const subscriptions = [
    Accelerometer.addListener(({ x, y, z }) => {
      up = { x: upSign * x, y: upSign * y, z: upSign * z };
    }),
    Magnetometer.addListener((field) => {
      const degrees = getMagneticHeadingDeg(field, up);
      // The raw field reports no accuracy and knows no declination.
      if (degrees !== null) onHeading({ degrees, needsCalibration: true });
    }),
  ];
  return { remove: () => subscriptions.forEach((subscription) => subscription.remove()) };
}

function removeSubscription(subscription: Subscription | null): void {
  void subscription?.then((active) => active?.remove());
}

/** Reports the system's heading, or the magnetometer's until the system has one. Returns the function that stops it. */
export function watchHeading(onHeading: HeadingListener): () => void {
  let sensorSubscription: Subscription | null = null;
  const fallbackTimer = setTimeout(() => {
    sensorSubscription = watchSensorHeading(onHeading);
  }, SYSTEM_HEADING_TIMEOUT_MS);

  function stopFallback(): void {
    clearTimeout(fallbackTimer);
    removeSubscription(sensorSubscription);
    sensorSubscription = null;
  }

  const systemSubscription = watchSystemHeading((heading) => {
    stopFallback();
    onHeading(heading);
  });
  return () => {
    stopFallback();
    removeSubscription(systemSubscription);
  };
}
