import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useIsAppInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}

/** Focus alone is not enough: while tracking, a focused screen keeps running behind a locked display. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsAppInForeground() && isFocused;
}
