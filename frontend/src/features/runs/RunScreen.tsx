import type { Position } from '@packhorn/domain/geo/position';
import { formatFee } from '@packhorn/domain/money/currency';
import { formatRunStart, formatRunTitle, type Run } from '@packhorn/domain/runs/run';
import { getRunStatus } from '@packhorn/domain/runs/run-status';
import { formatLocalDateTime, formatTimeZone } from '@packhorn/domain/time/format';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SceneMap } from '@/components/map/SceneMap';
import { createStartLayer } from '@/components/map/start-layer';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/platform/clock';
import { radii, sizes, space } from '@/theme';
import { RunClubRows } from '../chat/RunClubRows';
import { RunTravelRows } from '../explore/RunTravelRows';
import { IWasThereButton } from '../history/IWasThereButton';
import { useKennel } from '../kennels/use-kennels';
import { RunOfficerCard } from '../officers/RunOfficerCard';
import { RunSharingRows } from '../share/RunSharingRows';
import { WriteUpCard } from '../write-ups/WriteUpCard';
import { RUN_STATUS_STYLES } from './run-status-styles';
import { RunActions } from './RunActions';
import { AttendeesCard, HaresCard } from './RunPeople';

const START_ZOOM = 15;

function StartMap({ lat, lng }: Position) {
  const camera = useMemo(() => ({ center: { lat, lng }, zoom: START_ZOOM }), [lat, lng]);
  return (
    <SceneMap
      layers={[createStartLayer(camera.center)]}
      camera={camera}
      isInteractive={false}
      style={styles.map}
    />
  );
}

export function RunScreen({ run }: { run: Run }) {
  const now = useNow();
  const kennel = useKennel(run.kennelId).data;
  const status = getRunStatus(run, now);
  const { label, color } = RUN_STATUS_STYLES[status];

  return (
    <Screen title={kennel?.name ?? 'Run'} footer={status !== 'cancelled' && <RunActions run={run} />}>
      {run.start && <StartMap {...run.start} />}
      <View style={styles.heading}>
        <Text variant="label" color={color}>
          {label}
        </Text>
        <Text role="heading" variant="tabTitle">
          {formatRunTitle(run)}
        </Text>
      </View>
      <ChipRow>
        <Chip icon="calendar" label={formatLocalDateTime(run.startAt, run.tz, now)} />
        <Chip icon="time" label={formatTimeZone(run.startAt, run.tz)} />
        <Chip icon="flag" label={formatRunStart(run)} />
        <Chip icon="cash" label={formatFee(run.feeMinor, run.currency)} />
      </ChipRow>
      {run.description !== '' && <Text selectable>{run.description}</Text>}
      <IWasThereButton run={run} />
      <RunOfficerCard run={run} />
      <WriteUpCard run={run} />
      <HaresCard run={run} />
      <Card>
        <RunTravelRows run={run} />
        <RunClubRows run={run} />
        <RunSharingRows run={run} />
        <MenuRow
          icon="home"
          title="Kennel"
          subtitle={kennel?.name}
          onPress={() => router.push(`/kennel/${run.kennelId}`)}
        />
      </Card>
      <AttendeesCard run={run} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: sizes.mapPreview, borderRadius: radii.hero },
  heading: { gap: space.xs },
});
