import type { Position } from '@packhorn/domain/geo/position';
import { formatBearing, getDirection } from '@packhorn/domain/pack/direction';
import type { LocatedPackEntry } from '@packhorn/domain/pack/pack-list';
import { formatDistance } from '@packhorn/domain/text/distance';
import { formatAge } from '@packhorn/domain/time/format';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';
import { useDistanceUnit } from '../people/use-profiles';

const LOW_BATTERY_PERCENT = 20;

interface FigureProps {
  label: string;
  value: string | null;
  isWarning?: boolean;
}

function Figure({ label, value, isWarning = false }: FigureProps) {
  return (
    <View accessible>
      <Text variant="smallFigure" color={isWarning ? 'caution' : 'textStrong'} style={styles.value}>
        {value ?? '–'}
      </Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}

interface Props {
  entry: LocatedPackEntry;
  /** Null when the direction from the user is unknown or meaningless. */
  origin: Position | null;
  now: number;
}

export function RunnerFigures({ entry, origin, now }: Props) {
  const unit = useDistanceUnit();
  const direction = origin && getDirection(origin, entry.position);
  const batteryPercent = entry.runner?.batteryPercent ?? null;
  return (
    <View style={styles.figures}>
      <Figure label="From you" value={direction && formatDistance(direction.distanceM, unit)} />
      <Figure label="Bearing" value={direction && formatBearing(direction.bearingDeg)} />
      <Figure
        label="Last seen"
        value={formatAge(now - entry.position.t)}
        isWarning={entry.status === 'stale'}
      />
      <Figure
        label="Battery"
        value={batteryPercent === null ? null : `${Math.round(batteryPercent)}%`}
        isWarning={batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  value: { fontVariant: ['tabular-nums'] },
});
