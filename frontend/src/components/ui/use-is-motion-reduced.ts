import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useIsMotionReduced = create<boolean>((set) => {
  const setIsReduced = (isReduced: boolean) => set(isReduced, true);
  void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
  return false;
});
