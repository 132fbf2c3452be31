import { getCircleBounds } from '@packhorn/domain/geo/bounds';
import type { Position } from '@packhorn/domain/geo/position';
import { getDestination } from '@packhorn/domain/geo/sphere';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { createMapLayer, type MapLayer } from '@/components/map/map-layer';
import { SceneMap } from '@/components/map/SceneMap';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { HEADING_UPDATE_INTERVAL_MS, useHeading } from '@/platform/heading/use-heading';
import type { MapTheme, Viewport } from '@/platform/map-scene';
import { useStoredValue } from '@/platform/storage/stored-value';
import { palette, sizes, space } from '@/theme';
import { storedRadarOrientation } from '../pack/map-preferences';

const PADDING = { x: space.lg, y: space.xl };
const ORIENTATIONS = [
  { value: 'headingUp', label: 'Heading up' },
  { value: 'northUp', label: 'North up' },
] as const;

interface Props {
  origin: Position;
  scaleM: number;
  layers: MapLayer[];
  theme: MapTheme;
  onViewportChange: (viewport: Viewport) => void;
  /** Shown between the map and the choice of orientation. */
  caption: ReactNode;
}

function createFacingLayer(origin: Position, headingDeg: number, lengthM: number): MapLayer {
  const path = [origin, getDestination(origin, headingDeg, lengthM)];
  return createMapLayer({
    name: 'facing',
    scene: { lines: [{ id: 'ray', path, color: palette.information, width: 3 }] },
  });
}

/** Holds the heading, so that its ten updates a second do not rebuild the pack's layers. */
export function RadarMap({ origin, scaleM, layers, theme, onViewportChange, caption }: Props) {
  const orientation = useStoredValue(storedRadarOrientation);
  const { heading, isCompassMissing } = useHeading();
  const headingDeg = heading && orientation === 'headingUp' ? heading.degrees : 0;
  const camera = useMemo(
    () => ({
      bounds: getCircleBounds(origin, scaleM),
      padding: PADDING,
      headingDeg,
      glideDurationMs: HEADING_UPDATE_INTERVAL_MS,
    }),
    [origin, scaleM, headingDeg],
  );

  return (
    <>
      <SceneMap
        camera={camera}
        theme={theme}
        layers={heading ? [...layers, createFacingLayer(origin, heading.degrees, scaleM / 4)] : layers}
        isInteractive={false}
        onViewportChange={onViewportChange}
      />
      <View style={styles.footer}>
        {caption}
        <View style={styles.orientation}>
          {isCompassMissing ? (
            <Text isCentered>No compass on this device, so north is up.</Text>
          ) : (
            <Segments options={ORIENTATIONS} value={orientation} onChange={storedRadarOrientation.set} />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  orientation: { minHeight: sizes.target, justifyContent: 'center' },
});
