import type { PackEntry } from '@packhorn/domain/pack/pack-list';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Shows the runner named by the route once their entry is known, then clears the parameter so that it can be sent again. */
export function useRequestedRunner(
  requestedEntry: PackEntry | undefined,
  showRunner: (entry: PackEntry) => void,
): void {
  const isFocused = useIsFocused();
  const consumeRequest = useEffectEvent(() => {
    if (!requestedEntry || !isFocused) return;
    showRunner(requestedEntry);
    router.setParams({ runnerId: undefined });
  });
  useEffect(() => consumeRequest(), [requestedEntry?.userId, isFocused]);
}
