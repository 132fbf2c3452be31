import { SECOND_MS } from '@packhorn/domain/constants';
import { getDirection } from '@packhorn/domain/pack/direction';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { useState } from 'react';

const MIN_LEG_LENGTH_M = 15;
/** Someone who has stood for longer may be facing any way. */
const BEARING_MAX_AGE_MS = 30 * SECOND_MS;

/** The bearing of the user's last few paces, or null while they stand. */
export function useWalkingBearing(fix: Fix): number | null {
  const [leg, setLeg] = useState({ end: fix, bearingDeg: null as number | null });
  const { distanceM, bearingDeg } = getDirection(leg.end, fix);
  if (distanceM > Math.max(MIN_LEG_LENGTH_M, fix.accuracy)) {
    // A move within the earlier fix's error is the GPS settling, not a walk.
    setLeg({ end: fix, bearingDeg: distanceM > leg.end.accuracy ? bearingDeg : null });
  }
  return fix.t - leg.end.t <= BEARING_MAX_AGE_MS ? leg.bearingDeg : null;
}
