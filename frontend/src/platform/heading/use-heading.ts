import { SECOND_MS } from '@packhorn/domain/constants';
import { normalizeBearing } from '@packhorn/domain/geo/sphere';
import { getTurnDeg } from '@packhorn/domain/pack/direction';
import { useEffect, useState } from 'react';
import { useIsScreenVisible } from '../use-is-screen-visible';
import { useIsSustained } from '../use-is-sustained';
import type { Heading } from './heading';
import { watchHeading } from './watch-heading';

export const HEADING_UPDATE_INTERVAL_MS = 100;

const COMPASS_TIMEOUT_MS = 3 * SECOND_MS;
/** The share of the remaining turn that each update makes. It damps the swing of a running hand. */
const SMOOTHING_FACTOR = 0.35;
const SNAP_TURN_DEG = 2;

function smoothHeading(current: Heading | null, latest: Heading | null): Heading | null {
  if (!current || !latest) return latest ?? current;
  const turnDeg = getTurnDeg(current.degrees, latest.degrees);
  if (Math.abs(turnDeg) <= SNAP_TURN_DEG) return latest;
  return { ...latest, degrees: normalizeBearing(current.degrees + SMOOTHING_FACTOR * turnDeg) };
}

/** The smoothed compass heading while the screen is visible. It needs the location permission, and never uses the GPS course. */
export function useHeading(): { heading: Heading | null; isCompassMissing: boolean } {
  const isVisible = useIsScreenVisible();
  const [heading, setHeading] = useState<Heading | null>(null);

  useEffect(() => {
    if (!isVisible) return;
    let latest: Heading | null = null;
    const stopWatching = watchHeading((reading) => {
      latest = reading;
    });
    const timer = setInterval(
      () => setHeading((current) => smoothHeading(current, latest)),
      HEADING_UPDATE_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [isVisible]);

  return { heading, isCompassMissing: useIsSustained(heading === null, COMPASS_TIMEOUT_MS) };
}
