import { formatLostTitle } from '@packhorn/domain/lost/lost-alert';
import type { Run } from '@packhorn/domain/runs/run';
import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { reportError } from '@/platform/crash-reports';
import { useUserId } from '@/platform/session';
import { sizes, space } from '@/theme';
import { useProfiles } from '../people/use-profiles';
import { useRun } from '../runs/use-runs';
import { useIsInPack } from '../tracking/use-pack';
import { announceAlerts } from './announce-alerts';
import { getAlertKey } from './lost-alert-log';
import { LostBanner } from './LostBanner';
import { useOpenLostAlerts } from './use-open-lost-alerts';
import { useWatchedRunIds } from './use-watched-run-ids';

function RunAlertBanner({ run }: { run: Run }) {
  const userId = useUserId();
  const openAlerts = useOpenLostAlerts(useIsInPack(run) ? run.id : null);
  useEffect(
    () => void announceAlerts(userId, run.id, openAlerts).catch(reportError),
    [userId, run.id, openAlerts],
  );

  const [dismissedKeys, setDismissedKeys] = useState<string[]>([]);
  const alerts = openAlerts.filter(
    (alert) => alert.userId !== userId && !dismissedKeys.includes(getAlertKey(run.id, alert)),
  );
  const dismissAlerts = () => setDismissedKeys(openAlerts.map((alert) => getAlertKey(run.id, alert)));
  const profiles = useProfiles(alerts.map((alert) => alert.userId));

  // The run's map has a permanent notice of its own.
  const isMapOpen = usePathname() === `/run/${run.id}/pack`;
  if (isMapOpen && alerts.length > 0) dismissAlerts();

  const [firstAlert] = alerts;
  if (!firstAlert) return null;
  return (
    <LostBanner
      title={formatLostTitle(alerts.map((alert) => profiles.get(alert.userId)?.hashName))}
      message="Tap to see where."
      onPress={() =>
        router.navigate({
          pathname: '/run/[runId]/pack',
          params: { runId: run.id, runnerId: firstAlert.userId },
        })
      }
      trailing={<IconButton icon="close" label="Dismiss alert" onPress={dismissAlerts} />}
    />
  );
}

function WatchedRun({ runId }: { runId: string }) {
  const run = useRun(runId).data;
  return run ? <RunAlertBanner run={run} /> : null;
}

/** Shows a lost alert to hares and trackers above whichever screen is open. */
export function LostAlertOverlay() {
  const insets = useSafeAreaInsets();
  const runIds = useWatchedRunIds();
  return (
    <View style={[styles.overlay, { top: insets.top + sizes.mapTarget }]}>
      {runIds.map((runId) => (
        <WatchedRun key={runId} runId={runId} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
