import { formatRunTitle, type Run } from '@packhorn/domain/runs/run';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAP_CREDIT_HEIGHT, SceneMap } from '@/components/map/SceneMap';
import { createStartLayer } from '@/components/map/start-layer';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useNow } from '@/platform/clock';
import { useLiveFix } from '@/platform/location/use-live-fix';
import type { Viewport } from '@/platform/map-scene';
import { useUserId } from '@/platform/session';
import { space } from '@/theme';
import { TrackingButton } from '../tracking/TrackingButton';
import { TrackingFigures } from '../tracking/TrackingFigures';
import { useIsInPack, usePack } from '../tracking/use-pack';
import { createPackLayer } from './pack-layer';
import { ToolbarButton } from './ToolbarButton';
import { usePackExtensions } from './use-pack-extensions';

export function PackScreen({ run }: { run: Run }) {
  const now = useNow();
  const ownUserId = useUserId();
  const runners = usePack(run).data ?? [];
  const isInPack = useIsInPack(run);
  const fix = useLiveFix();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = () => setIsMenuOpen(false);
  const extensions = usePackExtensions({ run, isInPack, fix, viewport, closeMenu });
  const [camera] = useState(
    run.start ? { center: run.start, zoom: 15 } : { center: { lat: 0, lng: 0 }, zoom: 1 },
  );

  return (
    <Screen title={formatRunTitle(run)} isScrollable={false}>
      <TrackingFigures run={run} />
      <View style={styles.mapArea}>
        <SceneMap
          camera={camera}
          layers={[
            ...extensions.layers,
            createStartLayer(run.start),
            createPackLayer({ runners, start: run.start, now, viewport, ownUserId }),
          ]}
          onPress={extensions.onMapPress}
          onViewportChange={setViewport}
        />
        <View style={styles.notices}>{extensions.notices}</View>
        <View style={styles.controls}>{extensions.controls}</View>
      </View>
      <View style={styles.toolbar}>
        <TrackingButton run={run} />
        <ToolbarButton icon="ellipsis-horizontal" label="More" onPress={() => setIsMenuOpen(true)} />
      </View>
      {isMenuOpen && (
        <Sheet title="PackTrack" onClose={closeMenu}>
          {extensions.menuRows}
        </Sheet>
      )}
      {extensions.overlays}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mapArea: { flex: 1 },
  notices: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  controls: {
    position: 'absolute',
    right: space.md,
    bottom: MAP_CREDIT_HEIGHT,
    flexDirection: 'row-reverse',
    gap: space.sm,
  },
  toolbar: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
});
