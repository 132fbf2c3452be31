import type { Bounds } from '@packhorn/domain/geo/bounds';
import type { PixelSize } from '@packhorn/domain/geo/mercator';
import type { Position } from '@packhorn/domain/geo/position';
import type { ComponentType, ReactElement } from 'react';

export interface ScenePin<Appearance> {
  /** Stable across updates and unique in its scene. */
  id: string;
  position: Position;
  accessibilityLabel: string;
  /** JSON data that determines the pin's picture. Native maps redraw a marker only when it changes. */
  appearance: Appearance;
  size: PixelSize;
  /** The point of the picture that sits on `position`, as fractions of `size`. The centre by default. */
  anchor?: { x: number; y: number };
  opacity?: number;
  zIndex?: number;
  /** How long the pin takes to reach a new `position`. A pin that is first drawn without it always jumps. */
  glideDurationMs?: number;
}

export interface SceneLine {
  id: string;
  path: readonly Position[];
  color: string;
  width: number;
  isDashed?: boolean;
}

export interface SceneCircle {
  id: string;
  center: Position;
  radiusM: number;
  strokeColor: string;
  fillColor?: string;
}

/** What one layer of a map shows, as plain data. */
export interface Scene<Appearance> {
  pins?: ScenePin<Appearance>[];
  lines?: SceneLine[];
  circles?: SceneCircle[];
}

export type MapTheme = 'day' | 'night';

export interface CameraOptions {
  /** The bearing that points up, for a map that is not interactive. North by default. */
  headingDeg?: number;
  /** How long the camera takes to get there, for one that follows a pin. */
  glideDurationMs?: number;
}

export interface CameraPosition extends CameraOptions {
  center: Position;
  zoom: number;
}

export interface Viewport extends CameraPosition {
  bounds: Bounds;
}

export interface RenderedPin extends Required<Omit<ScenePin<unknown>, 'appearance'>> {
  appearanceKey: string;
  content: ReactElement;
  onPress: (() => void) | undefined;
}

export interface MapRendererProps {
  pins: RenderedPin[];
  /** In drawing order, bottom first. */
  lines: SceneLine[];
  circles: SceneCircle[];
  /** The renderer moves there whenever it receives a different object. */
  camera: CameraPosition;
  size: PixelSize;
  theme: MapTheme;
  isInteractive: boolean;
  onPress(position: Position): void;
  /** Keeps its identity, so that an unchanged marker need not render again. */
  onPinPress(pinId: string): void;
  /** The user began to drag or zoom the map. */
  onUserPan(): void;
  onCameraIdle(camera: CameraPosition): void;
}

export interface MarkerProps extends Pick<MapRendererProps, 'onPinPress'> {
  pin: RenderedPin;
}

export type MapRenderer = ComponentType<MapRendererProps>;
