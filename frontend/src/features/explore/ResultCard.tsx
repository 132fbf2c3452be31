import type { DirectoryRun } from '@packhorn/domain/directory/entry';
import { formatRunDate } from '@packhorn/domain/explore/result-rows';
import type { ExploreResult, ResultMode } from '@packhorn/domain/explore/results';
import { formatSchedule } from '@packhorn/domain/kennels/schedule';
import { formatLocation } from '@packhorn/domain/places/place';
import { getRunStatus } from '@packhorn/domain/runs/run-status';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { palette, sizes, space } from '@/theme';
import { useDistanceUnit } from '../people/use-profiles';
import { RsvpChip } from '../runs/RsvpToggle';
import { RUN_STATUS_STYLES } from '../runs/run-status-styles';
import { formatResultDistance } from './format-distance';
import { ResultPin } from './ResultPin';

/** A kennel that is listed at the centre of the searched city has no distance worth showing. */
const SAME_POINT_RADIUS_M = 100;

function describeRun(run: DirectoryRun, now: number) {
  const status = getRunStatus(run, now);
  return {
    color: RUN_STATUS_STYLES[status].color,
    timeText: status === 'live' ? `Live now · ${run.time}` : `${formatRunDate(run.date, now)}, ${run.time}`,
  };
}

interface RunCardProps {
  run: DirectoryRun;
  kennelName?: string;
  distanceText?: string;
  now: number;
}

/** A run as the public directory knows it: without its exact start. */
export function DirectoryRunCard({ run, kennelName, distanceText, now }: RunCardProps) {
  const { color, timeText } = describeRun(run, now);
  const details = [kennelName, run.area ? distanceText : 'Start to be announced'].filter(Boolean).join(' · ');
  return (
    <Card testID={`result-run-${run.id}`} stripeColor={color} style={styles.runCard}>
      <Touchable onPress={() => router.push(`/run/${run.id}`)} style={styles.texts}>
        <Text variant="label" color={color}>
          {timeText}
        </Text>
        <Text variant="rowTitle" numberOfLines={2}>
          {run.title}
        </Text>
        {details !== '' && (
          <Text variant="caption" numberOfLines={2}>
            {details}
          </Text>
        )}
      </Touchable>
      <RsvpChip runId={run.id} />
    </Card>
  );
}

function KennelResultRow({
  result,
  distanceText,
  now,
}: {
  result: ExploreResult;
  distanceText?: string;
  now: number;
}) {
  const { kennel, run, status, isFollowed } = result;
  const nextRun = run && describeRun(run, now);
  const timeText = nextRun?.timeText ?? formatSchedule(kennel.schedule);
  return (
    <Touchable
      testID={`result-${result.id}`}
      onPress={() => router.push(`/kennel/${kennel.id}`)}
      style={styles.kennelRow}
    >
      <ResultPin count={1} status={status} isFollowed={isFollowed} />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {kennel.name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {formatLocation(kennel)}
        </Text>
        {timeText !== '' && (
          <Text variant="caption" color={nextRun?.color ?? 'textBody'}>
            {status === 'posted' ? `Next run ${timeText}` : timeText}
          </Text>
        )}
      </View>
      {distanceText !== undefined && <Text variant="tag">{distanceText}</Text>}
    </Touchable>
  );
}

export const ResultCard = memo(function ResultCard({
  result,
  mode,
  now,
}: {
  result: ExploreResult;
  mode: ResultMode;
  now: number;
}) {
  const unit = useDistanceUnit();
  const distanceM = result.distanceM ?? 0;
  const distanceText = distanceM > SAME_POINT_RADIUS_M ? formatResultDistance(distanceM, unit) : undefined;
  if (mode === 'runs' && result.run)
    return (
      <DirectoryRunCard
        run={result.run}
        kennelName={result.kennel.name}
        distanceText={distanceText}
        now={now}
      />
    );
  return <KennelResultRow result={result} distanceText={distanceText} now={now} />;
});

const styles = StyleSheet.create({
  runCard: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
    paddingRight: space.md,
    backgroundColor: palette.inset,
  },
  kennelRow: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  texts: { flex: 1, minHeight: sizes.target, justifyContent: 'center', gap: 2 },
});
