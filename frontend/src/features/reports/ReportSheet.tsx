import { zodResolver } from '@hookform/resolvers/zod';
import { createReportEndpoint, reportFormSchema, type ReportTarget } from '@packhorn/domain/reports/report';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { confirmDiscard } from '@/components/ui/use-discard-guard';
import { callApi } from '@/platform/firebase/call-api';
import { useAction } from '@/platform/use-action';

export function ReportSheet({ target, onClose }: { target: ReportTarget; onClose: () => void }) {
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { reason: '' },
  });
  const send = useAction(async (reason: string) => {
    await callApi(createReportEndpoint, { target, reason });
    onClose();
    showToast('Report sent. Thank you.');
  });

  async function closeSheet(): Promise<void> {
    if (getValues('reason') === '' || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet title={`Report this ${target.kind}`} onClose={closeSheet}>
      <FormTextField
        control={control}
        name="reason"
        label="What's wrong?"
        hint="Only the people who run Packhorn see this."
        multiline
      />
      <ErrorText message={send.errorMessage} />
      <Button
        label="Send report"
        isPending={send.isPending}
        onPress={handleSubmit(({ reason }) => send.run(reason))}
      />
    </Sheet>
  );
}
