import { MINUTE_MS } from '@packhorn/domain/constants';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useLocationPermission } from '@/platform/location/permission';

const MAX_SHARED_FIX_AGE_MS = 10 * MINUTE_MS;

const useSharedFix = create<Fix | null>(() => null);

/** Returns `liveFix` or, until the GPS answers this screen, the fix that the previous screen had. */
export function useRecentFix(liveFix: Fix | null, now: number): Fix | null {
  const isGranted = useLocationPermission((permission) => permission?.isGranted === true);
  const sharedFix = useSharedFix((fix) => (liveFix ? null : fix));
  useEffect(() => {
    if (liveFix) useSharedFix.setState(liveFix, true);
  }, [liveFix]);

  const isSharedFixUsable = isGranted && sharedFix && now - sharedFix.t <= MAX_SHARED_FIX_AGE_MS;
  return isSharedFixUsable ? sharedFix : liveFix;
}
