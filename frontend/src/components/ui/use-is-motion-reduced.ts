import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useIsMotionReduced = create<boolean>((set) => {
  const update = (isReduced: boolean) => set(isReduced, true);
  void AccessibilityInfo.isReduceMotionEnabled().then(update);
  AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return false;
});
