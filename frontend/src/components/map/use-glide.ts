import type { Position } from '@packhorn/domain/geo/position';
import { createContext, type RefObject, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { RenderedPin, Viewport } from '@/platform/map-scene';
import { useIsMotionReduced } from '../ui/use-is-motion-reduced';
import { startGlide } from './glide';

/** A ref, so that a camera movement does not render every pin again. */
export const ViewportRefContext = createContext<RefObject<Viewport | null>>({ current: null });

/**
 * Returns the position to give a marker as a prop. A gliding pin keeps its first position as the prop,
 * and `moveMarker` receives each later step, so that no frame goes through React.
 */
export function useGlide(pin: RenderedPin, moveMarker: (position: Position) => void): Position {
  const { position, glideDurationMs } = pin;
  const { lat, lng } = position;
  const viewportRef = use(ViewportRefContext);
  const [glideOrigin] = useState(glideDurationMs > 0 ? { lat, lng } : null);
  const drawnPositionRef = useRef(glideOrigin);

  const drawPosition = useEffectEvent((step: Position) => {
    drawnPositionRef.current = step;
    moveMarker(step);
  });

  useEffect(() => {
    const from = drawnPositionRef.current;
    if (!from || (from.lat === lat && from.lng === lng)) return;
    return startGlide({
      from,
      to: { lat, lng },
      durationMs: useIsMotionReduced.getState() ? 0 : glideDurationMs,
      viewport: viewportRef.current,
      drawPosition: (step) => drawPosition(step),
    });
  }, [lat, lng, glideDurationMs, viewportRef]);

  return glideOrigin ?? position;
}
