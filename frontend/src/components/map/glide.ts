import { containsPosition } from '@packhorn/domain/geo/bounds';
import type { Position } from '@packhorn/domain/geo/position';
import { interpolatePosition } from '@packhorn/domain/geo/sphere';
import type { Viewport } from '@/platform/map-scene';
import { createViewportProjection } from './viewport-projection';

const FRAME_INTERVAL_MS = 33;
/** Each step is a call into the native map, so a glide takes no more steps than the eye can see. */
const STEP_LENGTH_PX = 0.5;
/** A longer move follows a gap in the data, and gliding would suggest a route that nobody took. */
const MAX_GLIDE_LENGTH_PX = 240;

// One timer serves every gliding pin, and runs only while one is moving.
const frameCallbacks = new Set<(now: number) => void>();
let frameTimer: ReturnType<typeof setInterval> | undefined;

function drawFrame(): void {
  const now = performance.now();
  frameCallbacks.forEach((callback) => callback(now));
}

function subscribeToFrames(callback: (now: number) => void): () => void {
  if (frameCallbacks.size === 0) frameTimer = setInterval(drawFrame, FRAME_INTERVAL_MS);
  frameCallbacks.add(callback);
  return () => {
    frameCallbacks.delete(callback);
    if (frameCallbacks.size === 0) clearInterval(frameTimer);
  };
}

/** Returns 0 for a move that is off screen or too long to glide. */
function countSteps(from: Position, to: Position, viewport: Viewport | null): number {
  if (!viewport || !containsPosition(viewport.bounds, to)) return 0;
  const lengthPx = createViewportProjection(viewport).getDistancePx(from, to);
  return lengthPx > MAX_GLIDE_LENGTH_PX ? 0 : Math.floor(lengthPx / STEP_LENGTH_PX);
}

interface GlideOptions {
  from: Position;
  to: Position;
  durationMs: number;
  viewport: Viewport | null;
  /** The last call receives `to` exactly. */
  drawPosition(position: Position): void;
}

/** Moves a pin at constant speed, and returns the function that stops it where it is. */
export function startGlide({ from, to, durationMs, viewport, drawPosition }: GlideOptions): () => void {
  const stepCount = durationMs > 0 ? countSteps(from, to, viewport) : 0;
  if (stepCount < 2) {
    drawPosition(to);
    return () => {};
  }

  const startTime = performance.now();
  let drawnStep = 0;
  const stopGlide = subscribeToFrames((now) => {
    const step = Math.round((stepCount * (now - startTime)) / durationMs);
    if (step >= stepCount) {
      stopGlide();
      drawPosition(to);
    } else if (step > drawnStep) {
      drawnStep = step;
      drawPosition(interpolatePosition(from, to, step / stepCount));
    }
  });
  return stopGlide;
}
