import { endRunEndpoint, type RunControl, startRunEndpoint } from '@packhorn/domain/pack/run-control';
import { formatCount } from '@packhorn/domain/text/count';
import { Button } from '@/components/ui/Button';
import { askConfirmation } from '@/components/ui/confirm';
import { ErrorText } from '@/components/ui/ErrorText';
import { showToast } from '@/components/ui/toast';
import { callApi } from '@/platform/firebase/call-api';
import { useAction } from '@/platform/use-action';

async function startRun(runId: string): Promise<void> {
  const isConfirmed = await askConfirmation({
    title: 'Start the run now?',
    message: 'Everyone at the start with auto-start armed begins tracking.',
    confirmLabel: 'Start run',
  });
  if (!isConfirmed) return;
  await callApi(startRunEndpoint, { runId });
  showToast('The run is on. On on!');
}

async function endRun(runId: string, stillOutCount: number): Promise<void> {
  const warning =
    stillOutCount > 0 ? `${formatCount(stillOutCount, 'hasher is', 'hashers are')} still out. ` : '';
  const isConfirmed = await askConfirmation({
    title: 'End the run?',
    message: `${warning}Ending it stops everyone's tracking and can't be undone.`,
    confirmLabel: 'End run',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await callApi(endRunEndpoint, { runId });
  showToast('The run has ended.');
}

interface Props {
  runId: string;
  control: RunControl;
  stillOutCount: number;
}

export function RunControlButton({ runId, control, stillOutCount }: Props) {
  const action = useAction(() => (control === 'start' ? startRun(runId) : endRun(runId, stillOutCount)));
  return (
    <>
      <ErrorText message={action.errorMessage} />
      <Button
        variant={control === 'start' ? 'primary' : 'secondary'}
        icon="flag"
        label={control === 'start' ? 'Start the run' : 'End the run'}
        isPending={action.isPending}
        onPress={action.run}
      />
    </>
  );
}
