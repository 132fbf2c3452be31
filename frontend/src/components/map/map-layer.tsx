import type { ComponentType } from 'react';
import type { RenderedPin, Scene, SceneCircle, SceneLine, ScenePin } from '@/platform/map-scene';
import { palette } from '@/theme';

const CASING_WIDTH = 3;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export interface MapLayer {
  pins: RenderedPin[];
  lines: SceneLine[];
  circles: SceneCircle[];
}

interface LayerOptions<Appearance> {
  /** Prefixes the scene's ids. A pin's test id is `{name}-{id}`. */
  name: string;
  scene: Scene<Appearance>;
  PinView?: ComponentType<Appearance>;
  onPinPress?: (pin: ScenePin<NoInfer<Appearance>>) => void;
}

/** Binds a scene to the component that draws its pins. */
export function createMapLayer<Appearance extends object>({
  name,
  scene,
  PinView,
  onPinPress,
}: LayerOptions<Appearance>): MapLayer {
  const { pins = [], lines = [], circles = [] } = scene;
  return {
    pins: pins.map((pin) => ({
      id: `${name}-${pin.id}`,
      position: pin.position,
      accessibilityLabel: pin.accessibilityLabel,
      size: pin.size,
      anchor: pin.anchor ?? CENTER_ANCHOR,
      opacity: pin.opacity ?? 1,
      zIndex: pin.zIndex ?? 0,
      glideDurationMs: pin.glideDurationMs ?? 0,
      appearanceKey: JSON.stringify(pin.appearance),
      content: PinView ? <PinView {...pin.appearance} /> : <></>,
      onPress: onPinPress && (() => onPinPress(pin)),
    })),
    lines: lines.flatMap((line) => [
      {
        id: `${name}-${line.id}-casing`,
        path: line.path,
        color: palette.page,
        width: line.width + CASING_WIDTH,
      },
      { ...line, id: `${name}-${line.id}` },
    ]),
    circles: circles.map((circle) => ({ ...circle, id: `${name}-${circle.id}` })),
  };
}
