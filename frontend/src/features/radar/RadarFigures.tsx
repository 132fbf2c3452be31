import type { Position } from '@packhorn/domain/geo/position';
import { formatBearing, getDirection } from '@packhorn/domain/pack/direction';
import type { RadarReading } from '@packhorn/domain/pack/radar';
import { getDistanceParts } from '@packhorn/domain/text/distance';
import { formatAge } from '@packhorn/domain/time/format';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { type PaletteColor, space } from '@/theme';
import type { LivePack } from '../pack/use-live-pack';
import { useDistanceUnit } from '../people/use-profiles';

interface FigureProps {
  testID: string;
  label: string;
  origin: Position;
  target: Position;
  detail: string | null;
  color: PaletteColor;
}

function DirectionFigure({ testID, label, origin, target, detail, color }: FigureProps) {
  const { distanceM, bearingDeg } = getDirection(origin, target);
  const { value, unit } = getDistanceParts(distanceM, useDistanceUnit());
  return (
    <View accessible testID={testID} style={styles.figure}>
      <Text variant="label" numberOfLines={1}>
        {label}
      </Text>
      <Text variant="largeFigure" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {value}
        <Text variant="smallFigure" color={color} maxFontSizeMultiplier={1.2}>{` ${unit}`}</Text>
      </Text>
      <Text variant="rowTitle">{formatBearing(bearingDeg)}</Text>
      <Text variant="caption" numberOfLines={1}>
        {detail}
      </Text>
    </View>
  );
}

function describeEmptyRadar({ isInPack, remote }: LivePack): string {
  if (!isInPack) return 'Start tracking on the map to join the pack and see it here.';
  return remote.status === 'ready' ? 'Nobody else is out on trail.' : 'Looking for the pack…';
}

interface Props {
  origin: Position;
  reading: RadarReading;
  pack: LivePack;
}

export function RadarFigures({ origin, reading: { centroid, nearest }, pack }: Props) {
  if (!centroid || !nearest) {
    return (
      <Text isCentered style={styles.message}>
        {describeEmptyRadar(pack)}
      </Text>
    );
  }
  return (
    <View style={styles.figures}>
      <DirectionFigure
        testID="centroid-figure"
        label="The pack"
        origin={origin}
        target={centroid}
        detail={
          nearest.status === 'stale'
            ? `Last seen ${formatAge(pack.now - nearest.position.t)} ago`
            : 'To its middle'
        }
        color="actionText"
      />
      <DirectionFigure
        testID="nearest-figure"
        label="Nearest hasher"
        origin={origin}
        target={nearest.position}
        detail={nearest.hashName}
        color="textStrong"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.md },
  figure: { flex: 1 },
  message: { padding: space.gutter, paddingTop: 0 },
});
