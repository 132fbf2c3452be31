import type { Run } from '@packhorn/domain/runs/run';
import { acceptsRsvps, getRunStatus } from '@packhorn/domain/runs/run-status';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useNow } from '@/platform/clock';
import { space } from '@/theme';
import { useIsInPack } from '../tracking/use-pack';
import { RsvpButton } from './RsvpToggle';

export function RunActions({ run }: { run: Run }) {
  const now = useNow();
  const canReplay = useIsInPack(run) && getRunStatus(run, now) === 'finished';
  const openPackTrack = () => router.push(`/run/${run.id}/pack`);
  const openReplay = () => router.push(`/run/${run.id}/replay`);

  if (canReplay) {
    return (
      <View style={styles.row}>
        <Button variant="neutral" label="PackTrack" onPress={openPackTrack} />
        <Button label="Watch replay" icon="play" onPress={openReplay} style={styles.mainButton} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {acceptsRsvps(run, now) && <RsvpButton runId={run.id} />}
      <Button label="PackTrack" icon="navigate" onPress={openPackTrack} style={styles.mainButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  mainButton: { flex: 1 },
});
