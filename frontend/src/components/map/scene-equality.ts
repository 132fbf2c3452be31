import { shallow } from 'zustand/shallow';
import type { RenderedPin, SceneCircle, SceneLine } from '@/platform/map-scene';

// Scenes are rebuilt on every update. These comparators let `memo` skip the overlays that did not change.

function arePinsEqual(a: RenderedPin, b: RenderedPin): boolean {
  return (
    a.position.lat === b.position.lat &&
    a.position.lng === b.position.lng &&
    a.appearanceKey === b.appearanceKey &&
    a.accessibilityLabel === b.accessibilityLabel &&
    a.opacity === b.opacity &&
    a.zIndex === b.zIndex &&
    a.size.width === b.size.width &&
    a.size.height === b.size.height &&
    a.anchor.x === b.anchor.x &&
    a.anchor.y === b.anchor.y &&
    Boolean(a.onPress) === Boolean(b.onPress)
  );
}

export function arePinPropsEqual(
  { pin: previousPin, ...previous }: { pin: RenderedPin },
  { pin: nextPin, ...next }: { pin: RenderedPin },
): boolean {
  return arePinsEqual(previousPin, nextPin) && shallow(previous, next);
}

export function areLinePropsEqual(
  { line: previousLine, ...previous }: { line: SceneLine },
  { line: nextLine, ...next }: { line: SceneLine },
): boolean {
  return shallow(previousLine, nextLine) && shallow(previous, next);
}

export function areCirclePropsEqual(
  previous: { circle: SceneCircle },
  next: { circle: SceneCircle },
): boolean {
  return shallow(previous.circle, next.circle);
}
