import type { Fix } from '@packhorn/domain/tracking/track-point';
import { useEffect, useEffectEvent, useState } from 'react';
import { reportError } from '../crash-reports';
import { getServices } from '../services';
import { useIsScreenVisible } from '../use-is-screen-visible';
import { correctFixTime } from './fix-time';
import { useLocationPermission } from './permission';

function useFixWatcher(isEnabled: boolean, onFix: (fix: Fix) => void): boolean {
  const isGranted = useLocationPermission((permission) => permission?.isGranted === true);
  const isWatching = useIsScreenVisible() && isEnabled && isGranted;
  const handleFix = useEffectEvent(onFix);
  useEffect(() => {
    if (!isWatching) return;
    const watcher = getServices()
      .location.watchFixes((fix) => handleFix(correctFixTime(fix)))
      .catch(reportError);
    return () => void watcher.then((stop) => stop?.());
  }, [isWatching]);
  return isGranted;
}

/** The latest fix, updated while the screen is visible. Null without permission or before the first fix. */
export function useLiveFix(isEnabled = true): Fix | null {
  const [fix, setFix] = useState<Fix | null>(null);
  return useFixWatcher(isEnabled, setFix) ? fix : null;
}

/** One fix each time `isEnabled` turns true, after which the GPS is released. */
export function useSingleFix(isEnabled = true): Fix | null {
  const [fix, setFix] = useState<Fix | null>(null);
  if (!isEnabled && fix) setFix(null);
  return useFixWatcher(isEnabled && !fix, setFix) ? fix : null;
}
