import type { Position } from '@packhorn/domain/geo/position';
import { getDestination } from '@packhorn/domain/geo/sphere';
import { getDirection } from '@packhorn/domain/pack/direction';
import { RADAR_RING_SPACING_M, type RadarReading } from '@packhorn/domain/pack/radar';
import { StyleSheet, View } from 'react-native';
import { createMapLayer, type MapLayer } from '@/components/map/map-layer';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { MapTheme, SceneLine, ScenePin } from '@/platform/map-scene';
import { mapPalette, palette, radii } from '@/theme';

const BADGE_SIZE = { width: 26, height: 26 };
/** Above ordinary runners, and below the user. */
const Z_INDEX = 24;

interface BadgeAppearance {
  kind: 'north' | 'centroid';
}

function RadarBadge({ kind }: BadgeAppearance) {
  if (kind === 'centroid') {
    return (
      <View style={[styles.badge, styles.centroid]}>
        <Icon name="people" size={14} color="textOnBright" />
      </View>
    );
  }
  return (
    <View style={styles.badge}>
      <Text variant="tag" allowFontScaling={false}>
        N
      </Text>
    </View>
  );
}

function createBadge(
  kind: BadgeAppearance['kind'],
  accessibilityLabel: string,
  position: Position,
): ScenePin<BadgeAppearance> {
  return { id: kind, position, accessibilityLabel, appearance: { kind }, size: BADGE_SIZE, zIndex: Z_INDEX };
}

/** The rings, the north badge, and a ray each to the pack's centroid and the nearest hasher. */
export function createRadarLayer(
  origin: Position,
  { scaleM, centroid, nearest }: RadarReading,
  theme: MapTheme,
): MapLayer {
  function clampToOuterRing(target: Position): Position {
    const { bearingDeg, distanceM } = getDirection(origin, target);
    return getDestination(origin, bearingDeg, Math.min(distanceM, scaleM));
  }

  const pins = [createBadge('north', 'North', getDestination(origin, 0, scaleM))];
  const lines: SceneLine[] = [];
  if (nearest) {
    const path = [origin, clampToOuterRing(nearest.position)];
    lines.push({ id: 'nearest', path, color: palette.textStrong, width: 2, isDashed: true });
  }
  if (centroid) {
    const end = clampToOuterRing(centroid);
    lines.push({ id: 'centroid', path: [origin, end], color: palette.action, width: 3 });
    pins.push(createBadge('centroid', 'Middle of the pack', end));
  }
  const circles = Array.from({ length: scaleM / RADAR_RING_SPACING_M }, (_, index) => ({
    id: `ring-${index}`,
    center: origin,
    radiusM: (index + 1) * RADAR_RING_SPACING_M,
    strokeColor: mapPalette[theme].label,
  }));
  return createMapLayer({ name: 'radar', scene: { pins, lines, circles }, PinView: RadarBadge });
}

const styles = StyleSheet.create({
  badge: {
    ...BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: palette.textStrong,
    backgroundColor: palette.page,
  },
  centroid: { borderColor: palette.page, backgroundColor: palette.action },
});
