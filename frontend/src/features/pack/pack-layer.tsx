import type { Position } from '@packhorn/domain/geo/position';
import { isStale, type Runner } from '@packhorn/domain/tracking/pack-state';
import { StyleSheet, View } from 'react-native';
import { createMapLayer, type MapLayer } from '@/components/map/map-layer';
import { Text } from '@/components/ui/Text';
import { getUserColor } from '@/components/user-color';
import type { Viewport } from '@/platform/map-scene';
import { palette, radii, space } from '@/theme';

const STALE_OPACITY = 0.45;
const PIN_SIZE = { width: 120, height: 40 };

export interface PackLayerOptions {
  runners: readonly Runner[];
  start: Position | null;
  now: number;
  viewport: Viewport | null;
  ownUserId?: string;
  onRunnerPress?: (runnerId: string) => void;
}

function RunnerPin({ hashName, color }: { hashName: string; color: string }) {
  return (
    <>
      <Text variant="tag" numberOfLines={1} style={styles.name}>
        {hashName}
      </Text>
      <View style={[styles.dot, { backgroundColor: color }]} />
    </>
  );
}

export function createPackLayer({ runners, now, onRunnerPress }: PackLayerOptions): MapLayer {
  const pins = runners.map((runner) => ({
    id: runner.id,
    position: runner.position,
    accessibilityLabel: runner.hashName,
    appearance: { hashName: runner.hashName, color: getUserColor(runner.id) },
    size: PIN_SIZE,
    anchor: { x: 0.5, y: 0.75 },
    opacity: isStale(runner, now) ? STALE_OPACITY : 1,
  }));
  const lines = runners.map((runner) => ({
    id: runner.id,
    path: runner.tail,
    color: getUserColor(runner.id),
    width: 3,
  }));
  return createMapLayer({
    name: 'runner',
    scene: { pins, lines },
    PinView: RunnerPin,
    onPinPress: onRunnerPress && ((pin: { id: string }) => onRunnerPress(pin.id)),
  });
}

const styles = StyleSheet.create({
  name: { paddingHorizontal: space.xs, borderRadius: radii.segment, backgroundColor: palette.page },
  dot: {
    width: 18,
    height: 18,
    marginTop: 2,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: palette.page,
  },
});
