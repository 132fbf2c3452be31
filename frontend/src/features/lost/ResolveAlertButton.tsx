import { type LostAlert, resolveLostAlertEndpoint } from '@packhorn/domain/lost/lost-alert';
import { Button } from '@/components/ui/Button';
import { askConfirmation } from '@/components/ui/confirm';
import { ErrorText } from '@/components/ui/ErrorText';
import { callApi } from '@/platform/firebase/call-api';
import { playSuccessHaptic } from '@/platform/haptics';
import { useAction } from '@/platform/use-action';

interface Props {
  runId: string;
  alert: LostAlert;
  hashName: string;
}

/** For a hare, on someone else's alert. */
export function ResolveAlertButton({ runId, alert, hashName }: Props) {
  const resolution = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Has ${hashName} been found?`,
      message: "This takes their pin off everyone's map.",
      confirmLabel: 'Resolve alert',
    });
    if (!isConfirmed) return;
    await callApi(resolveLostAlertEndpoint, { runId, userId: alert.userId, raisedAt: alert.raisedAt });
    playSuccessHaptic();
  });
  return (
    <>
      <Button
        variant="neutral"
        icon="checkmark-circle"
        label="Mark as found"
        isPending={resolution.isPending}
        onPress={resolution.run}
      />
      <ErrorText message={resolution.errorMessage} />
    </>
  );
}
