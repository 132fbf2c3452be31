import { Fragment } from 'react';
import { useMarksExtension } from '../marks/use-marks-extension';
import { usePhotosExtension } from '../photos/use-photos-extension';
import { useShareExtension } from '../share/use-share-extension';
import { useTrackingExtension } from '../tracking/use-tracking-extension';
import type { PackContext } from './pack-extension';

/** Merges what the other features add to the PackTrack screen. */
export function usePackExtensions(context: PackContext) {
  const extensions = [
    useTrackingExtension(context),
    useMarksExtension(context),
    usePhotosExtension(context),
    useShareExtension(context),
  ];
  const collectNodes = (slot: 'control' | 'notices' | 'menuRows' | 'destructiveMenuRows' | 'overlay') =>
    extensions.map((extension, index) => <Fragment key={index}>{extension[slot]}</Fragment>);

  return {
    layers: extensions.flatMap((extension) => extension.layers ?? []),
    controls: collectNodes('control'),
    notices: collectNodes('notices'),
    menuRows: collectNodes('menuRows'),
    destructiveMenuRows: collectNodes('destructiveMenuRows'),
    overlays: collectNodes('overlay'),
    onMapPress: extensions.find((extension) => extension.onMapPress)?.onMapPress,
  };
}

export type PackExtensions = ReturnType<typeof usePackExtensions>;
