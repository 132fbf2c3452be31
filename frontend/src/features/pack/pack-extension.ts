import type { Position } from '@packhorn/domain/geo/position';
import type { Run } from '@packhorn/domain/runs/run';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import type { ReactNode } from 'react';
import type { MapLayer } from '@/components/map/map-layer';
import type { Viewport } from '@/platform/map-scene';

export interface PackContext {
  run: Run;
  isInPack: boolean;
  /** The user's live fix. */
  fix: Fix | null;
  viewport: Viewport | null;
  /** A menu row calls this before it opens a sheet or another screen. */
  closeMenu(): void;
}

/** What another feature adds to the PackTrack screen. */
export interface PackExtension {
  layers?: MapLayer[];
  /** One round map control, placed within thumb reach. */
  control?: ReactNode;
  /** Short notices beneath the figures. */
  notices?: ReactNode;
  /** Rows of the menu sheet. */
  menuRows?: ReactNode;
  /** Rows that delete something, placed last. */
  destructiveMenuRows?: ReactNode;
  /** The feature's own sheets. */
  overlay?: ReactNode;
  /** Takes every press on the map for as long as it is set. */
  onMapPress?: (position: Position) => void;
}
