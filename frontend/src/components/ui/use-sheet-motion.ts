import { useEffect, useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type GestureResponderHandlers, Platform } from 'react-native';
import { durationsMs } from '@/theme';
import { useIsMotionReduced } from './use-is-motion-reduced';

const ENTRANCE_OFFSET = 160;
const DISMISS_DISTANCE = 80;

function animateToOrigin(translateY: Animated.Value): void {
  Animated.timing(translateY, {
    toValue: 0,
    duration: durationsMs.short,
    useNativeDriver: Platform.OS !== 'web',
  }).start();
}

/** Slides a sheet in, and calls `onDismiss` when the view with `dragHandlers` is dragged down. */
export function useSheetMotion(onDismiss: () => void) {
  const isMotionReduced = useIsMotionReduced();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRANCE_OFFSET));
  useEffect(() => {
    animateToOrigin(translateY);
    return () => translateY.stopAnimation();
  }, [translateY]);

  const dragStartY = useRef(0);
  const getDragDistance = ({ nativeEvent }: GestureResponderEvent) =>
    Math.max(0, nativeEvent.pageY - dragStartY.current);
  const dragHandlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) => {
      dragStartY.current = nativeEvent.pageY;
    },
    onResponderMove: (event) => translateY.setValue(getDragDistance(event)),
    onResponderRelease: (event) => {
      animateToOrigin(translateY);
      if (getDragDistance(event) >= DISMISS_DISTANCE) onDismiss();
    },
    onResponderTerminate: () => animateToOrigin(translateY),
  };
  return { translateY, dragHandlers };
}
