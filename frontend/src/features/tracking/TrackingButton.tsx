import type { Run } from '@packhorn/domain/runs/run';
import { isTrackingOpen } from '@packhorn/domain/runs/run-status';
import { Button } from '@/components/ui/Button';
import { useNow } from '@/platform/clock';
import { reportError } from '@/platform/crash-reports';
import { playSuccessHaptic, playWarningHaptic } from '@/platform/haptics';
import { useUserId } from '@/platform/session';
import { requestOptionalPermissions } from './optional-permissions';
import { startTracking, stopTracking } from './tracking-session';
import { useToastAction } from './use-toast-action';
import { useTrackedRunId } from './use-tracked-run-id';

export function TrackingButton({ run }: { run: Run }) {
  const userId = useUserId();
  const now = useNow();
  const isTracking = useTrackedRunId() === run.id;
  const start = useToastAction(async () => {
    if (!(await startTracking(run, userId))) return;
    playSuccessHaptic();
    requestOptionalPermissions().catch(reportError);
  });
  const stop = useToastAction(async () => {
    await stopTracking();
    playWarningHaptic();
  });

  if (isTracking) return <Button variant="neutral" icon="stop" label="Stop" onPress={stop.run} />;
  return (
    <Button
      icon="play"
      label="Start"
      disabled={!isTrackingOpen(run, now)}
      isPending={start.isPending}
      onPress={start.run}
    />
  );
}
