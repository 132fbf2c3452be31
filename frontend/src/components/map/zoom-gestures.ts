import type { DOMAttributes } from 'react';

/** Browser maps report a drag, but do not tell the user's zoom from the app's. Spread this on their container. */
export function createZoomGestureHandlers(onGesture: () => void): DOMAttributes<HTMLElement> {
  return {
    onWheelCapture: () => onGesture(),
    onDoubleClickCapture: () => onGesture(),
    onTouchStartCapture: ({ touches }) => touches.length > 1 && onGesture(),
  };
}
