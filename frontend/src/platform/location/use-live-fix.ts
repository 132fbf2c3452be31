import type { Fix } from '@packhorn/domain/tracking/track-point';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { reportError } from '../crash-reports';
import { getServices } from '../services';
import { useLocationPermission } from './permission';

function useFixWatcher(isEnabled: boolean, onFix: (fix: Fix) => void): boolean {
  const isGranted = useLocationPermission((permission) => permission?.isGranted === true);
  const isWatching = useIsFocused() && isEnabled && isGranted;
  const handleFix = useEffectEvent(onFix);
  useEffect(() => {
    if (!isWatching) return;
    const watcher = getServices()
      .location.watchFixes((fix) => handleFix(fix))
      .catch(reportError);
    return () => void watcher.then((stop) => stop?.());
  }, [isWatching]);
  return isGranted;
}

/** The latest fix, updated while the screen is focused. Null without permission or before the first fix. */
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
