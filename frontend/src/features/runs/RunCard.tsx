import { formatRunStart, formatRunTitle, type Run } from '@packhorn/domain/runs/run';
import { acceptsRsvps, getRunStatus } from '@packhorn/domain/runs/run-status';
import { formatLocalDateTime } from '@packhorn/domain/time/format';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/platform/clock';
import { useSession } from '@/platform/session';
import { palette, radii, space } from '@/theme';
import { RsvpChip } from './RsvpToggle';
import { RUN_STATUS_STYLES } from './run-status-styles';

interface Props {
  run: Run;
  kennelName: string | undefined;
  /** Shown before the start's name. */
  distanceText?: string;
}

export function RunCard({ run, kennelName, distanceText }: Props) {
  const now = useNow();
  const status = getRunStatus(run, now);
  const isHare = useSession(({ userId }) => userId !== null && run.hareIds.includes(userId));
  const isLive = status === 'live';
  const { label, color } = RUN_STATUS_STYLES[status];
  const startTime = formatLocalDateTime(run.startAt, run.tz, now);
  return (
    <Card
      testID={`run-card-${run.id}`}
      stripeColor={isLive ? undefined : color}
      style={isLive && styles.hero}
    >
      <View style={styles.row}>
        <Touchable onPress={() => router.push(`/run/${run.id}`)} style={styles.summary}>
          <Text variant="label" color={color}>
            {status === 'planned' ? startTime : `${label} · ${startTime}`}
          </Text>
          <Text variant={isLive ? 'smallFigure' : 'rowTitle'} numberOfLines={2}>
            {formatRunTitle(run)}
          </Text>
          {kennelName !== undefined && <Text numberOfLines={1}>{kennelName}</Text>}
          <Text variant="caption" numberOfLines={2}>
            {[isHare && 'Your trail', distanceText, formatRunStart(run)].filter(Boolean).join(' · ')}
          </Text>
        </Touchable>
        {acceptsRsvps(run, now) && <RsvpChip runId={run.id} />}
      </View>
      {isLive && (
        <Button label="See the pack" icon="navigate" onPress={() => router.push(`/run/${run.id}/pack`)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.md, borderRadius: radii.hero, borderColor: palette.action },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  summary: { flex: 1, gap: space.xs },
});
