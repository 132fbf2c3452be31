import type { Run } from '@packhorn/domain/runs/run';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useUserId } from '@/platform/session';
import { pauseTrailRecording, useTrailRecording } from './trail-recording';
import { TrailEditor } from './TrailEditor';

/** Explains the editor to someone who cannot use it. The rules do the enforcing. */
export function TrailScreen({ run }: { run: Run }) {
  const isHare = run.hareIds.includes(useUserId());
  const isRecording = useTrailRecording(run.id).status === 'recording';
  if (isHare && run.cancelledAt === null) return <TrailEditor run={run} />;

  const texts = isHare
    ? {
        title: 'This run is cancelled',
        message: "Its trail can't be changed, but you can export it from the run.",
      }
    : { title: "For this run's hares", message: 'Only the hares can lay the official trail.' };
  return (
    <Screen title="Trail">
      <EmptyState
        icon="lock-closed"
        {...texts}
        action={isRecording ? { label: 'Stop recording', onPress: pauseTrailRecording } : undefined}
      />
    </Screen>
  );
}
