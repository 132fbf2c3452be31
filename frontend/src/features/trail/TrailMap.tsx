import type { Position } from '@packhorn/domain/geo/position';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapLayer } from '@/components/map/map-layer';
import { MAP_CREDIT_HEIGHT, SceneMap } from '@/components/map/SceneMap';
import { createStartLayer } from '@/components/map/start-layer';
import { IconButton } from '@/components/ui/IconButton';
import { useNow } from '@/platform/clock';
import type { Viewport } from '@/platform/map-scene';
import { useUserId } from '@/platform/session';
import { useStoredValue } from '@/platform/storage/stored-value';
import { space } from '@/theme';
import { storedMapTheme } from '../pack/map-preferences';
import { createPackLayer } from '../pack/pack-layer';
import type { TrailCamera } from './use-trail-camera';

interface Props {
  start: Position | null;
  fix: Fix | null;
  layers: MapLayer[];
  trailCamera: TrailCamera;
  notices: ReactNode;
  controls: ReactNode;
  onPress?: (position: Position) => void;
  onViewportChange: (viewport: Viewport) => void;
}

/** The hare's map, with the start, their own dot and whatever floats over it. */
export function TrailMap({ start, fix, layers, trailCamera, notices, controls, ...handlers }: Props) {
  const ownUserId = useUserId();
  const now = useNow();
  const theme = useStoredValue(storedMapTheme);
  const ownDotLayer = createPackLayer({
    runners: [],
    start,
    now,
    viewport: null,
    ownUserId,
    ownFix: fix,
    unlabelledIds: [ownUserId],
  });
  return (
    <View style={styles.fill}>
      <SceneMap
        {...handlers}
        theme={theme}
        camera={trailCamera.camera}
        layers={[...layers, createStartLayer(start), ownDotLayer]}
        onUserPan={trailCamera.handleUserPan}
      />
      <View style={[styles.overlay, styles.notices]}>{notices}</View>
      <View style={[styles.overlay, styles.controls]}>
        {fix && !trailCamera.isFollowing && (
          <IconButton
            variant="map"
            icon="navigate-outline"
            label="Follow me"
            onPress={trailCamera.followUser}
            style={styles.leftControl}
          />
        )}
        {controls}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { position: 'absolute', left: space.sm, right: space.sm, pointerEvents: 'box-none' },
  notices: { top: space.sm },
  controls: {
    bottom: MAP_CREDIT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
  leftControl: { marginRight: 'auto' },
});
