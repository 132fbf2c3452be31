import { SECOND_MS } from '@packhorn/domain/constants';
import type { Run } from '@packhorn/domain/runs/run';
import { formatCount } from '@packhorn/domain/text/count';
import { METRES_PER_UNIT } from '@packhorn/domain/text/distance';
import {
  formatElapsedTime,
  formatPace,
  getGpsQuality,
  type GpsQuality,
} from '@packhorn/domain/tracking/figures';
import { getTrackedDurationMs } from '@packhorn/domain/tracking/track';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/platform/clock';
import { useUserId } from '@/platform/session';
import { type PaletteColor, space } from '@/theme';
import { useDistanceUnit } from '../people/use-profiles';
import { useTrackingSession } from './tracking-store';
import { useOwnTrack } from './use-runner-track';
import { useUnsentPointCount } from './use-unsent-point-count';

const MAX_FONT_SCALE = 1.3;
const STATUS_ICON_SIZE = 12;

const STATUS_STYLES: Record<GpsQuality | 'stopped', { label: string; color: PaletteColor }> = {
  good: { label: 'GPS good', color: 'good' },
  fair: { label: 'GPS fair', color: 'good' },
  weak: { label: 'GPS weak', color: 'caution' },
  none: { label: 'Looking for GPS', color: 'caution' },
  stopped: { label: 'Not tracking', color: 'textMuted' },
};

function Figure({ name, value, unit }: { name: string; value: string; unit: string }) {
  return (
    <View accessible role="group" aria-label={`${name} ${value} ${unit}`} style={styles.figure}>
      <Text
        testID={`tracking-${name}`}
        variant="figure"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.value}
      >
        {value}
      </Text>
      <Text variant="tag" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {unit}
      </Text>
    </View>
  );
}

/** Renders nothing until the user has tracked in `run`. */
export function TrackingFigures({ run }: { run: Run }) {
  const userId = useUserId();
  const now = useNow(SECOND_MS);
  const unit = useDistanceUnit();
  const session = useTrackingSession(run.id);
  const track = useOwnTrack(run.id, userId);
  const unsentPointCount = useUnsentPointCount(run.id, userId, now);

  const startTime = track.segments[0]?.[0]?.t ?? session?.startedAt;
  if (startTime === undefined) return null;
  const endTime = session ? now : (track.segments.at(-1)?.at(-1)?.t ?? startTime);
  const status = STATUS_STYLES[session ? getGpsQuality(session.lastFix, now) : 'stopped'];

  return (
    <View testID="tracking-figures" style={styles.container}>
      <View style={styles.figures}>
        <Figure name="distance" value={(track.distanceM / METRES_PER_UNIT[unit]).toFixed(2)} unit={unit} />
        <Figure name="time" value={formatElapsedTime(endTime - startTime)} unit="" />
        <Figure
          name="pace"
          value={formatPace(getTrackedDurationMs(track), track.distanceM, unit) ?? '–:––'}
          unit={`/${unit}`}
        />
      </View>
      <View style={styles.statusLine}>
        <Icon name="ellipse" size={STATUS_ICON_SIZE} color={status.color} />
        <Text variant="caption" color="textBody" style={styles.statusLabel}>
          {status.label}
        </Text>
        {unsentPointCount > 0 && (
          <Text variant="caption" color="caution">
            {formatCount(unsentPointCount, 'point')} not sent yet
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: space.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  value: { fontVariant: ['tabular-nums'] },
  statusLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  statusLabel: { flexGrow: 1 },
});
