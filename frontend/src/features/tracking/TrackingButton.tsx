import type { Run } from '@packhorn/domain/runs/run';
import { isTrackingOpen } from '@packhorn/domain/runs/run-status';
import { Button } from '@/components/ui/Button';
import { useNow } from '@/platform/clock';
import { useUserId } from '@/platform/session';
import { startTracking, stopTracking } from './tracking-session';
import { useTrackedRunId } from './use-tracked-run-id';

export function TrackingButton({ run }: { run: Run }) {
  const userId = useUserId();
  const now = useNow();
  if (useTrackedRunId() === run.id)
    return <Button variant="neutral" icon="stop" label="Stop" onPress={stopTracking} />;
  return (
    <Button
      icon="play"
      label="Start"
      disabled={!isTrackingOpen(run, now)}
      onPress={() => startTracking(run, userId)}
    />
  );
}
