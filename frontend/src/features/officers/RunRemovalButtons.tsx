import { deleteRunEndpoint, setRunCancelledEndpoint } from '@packhorn/domain/officers/run-editor';
import type { Run } from '@packhorn/domain/runs/run';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { askConfirmation } from '@/components/ui/confirm';
import { ErrorText } from '@/components/ui/ErrorText';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { callApi } from '@/platform/firebase/call-api';
import { useAction } from '@/platform/use-action';
import { useLedger } from '../check-in/use-ledger';

/** Cancels, restores or deletes a run. `onDeleted` runs before the screen closes. */
export function RunRemovalButtons({ run, onDeleted }: { run: Run; onDeleted: () => void }) {
  const runId = run.id;
  const hasCheckIns = Boolean(useLedger(run).data?.attendances.length);

  const cancellation = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Cancel this run?',
      message: 'Those going are told, and RSVPs close.',
      confirmLabel: 'Cancel run',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callApi(setRunCancelledEndpoint, { runId, isCancelled: true });
    showToast('Run cancelled');
  });
  const restoration = useAction(async () => {
    await callApi(setRunCancelledEndpoint, { runId, isCancelled: false });
    showToast('The run is back on');
  });
  const deletion = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Delete this run for good?',
      message: 'Its RSVPs, chat, tracks, marks, photos and write-up go with it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callApi(deleteRunEndpoint, { runId });
    onDeleted();
    router.dismissTo('/');
    showToast('Run deleted');
  });

  return (
    <>
      {run.cancelledAt === null ? (
        <Button
          variant="neutral"
          label="Cancel this run"
          isPending={cancellation.isPending}
          onPress={cancellation.run}
        />
      ) : (
        <Button
          variant="secondary"
          label="Put it back on"
          isPending={restoration.isPending}
          onPress={restoration.run}
        />
      )}
      <ErrorText message={cancellation.errorMessage ?? restoration.errorMessage ?? deletion.errorMessage} />
      {hasCheckIns ? (
        <Text variant="caption" isCentered>
          {"A run with check-ins can't be deleted."}
        </Text>
      ) : (
        <Button variant="delete" label="Delete run" isPending={deletion.isPending} onPress={deletion.run} />
      )}
    </>
  );
}
