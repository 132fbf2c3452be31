import { zodResolver } from '@hookform/resolvers/zod';
import { priorRunsFormSchema } from '@packhorn/domain/history/prior-runs';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { useUserId } from '@/platform/session';
import { useAction } from '@/platform/use-action';
import { useKennels } from '../kennels/use-kennels';
import { deletePriorRuns, savePriorRuns, usePriorRuns } from './prior-runs';

interface Props {
  kennelId: string;
  onClose: () => void;
  onSave?: () => void;
}

export function PriorRunsSheet({ kennelId, onClose, onSave }: Props) {
  const userId = useUserId();
  const kennel = useKennels([kennelId]).get(kennelId);
  const priorRuns = usePriorRuns().data;
  const [initialCount] = useState(priorRuns?.find((entry) => entry.kennelId === kennelId)?.runCount);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(priorRunsFormSchema),
    defaultValues: { runCount: initialCount?.toString() ?? '' },
  });
  const saveCount = useAction(async (runCount: number) => {
    await savePriorRuns(kennelId, userId, runCount);
    onClose();
    onSave?.();
  });
  const removeCount = useAction(async () => {
    await deletePriorRuns(kennelId, userId);
    onClose();
  });
  const submitForm = handleSubmit(({ runCount }) => saveCount.run(runCount));

  return (
    <Sheet title={kennel?.name ?? 'Earlier runs'} onClose={onClose}>
      <FormTextField
        control={control}
        name="runCount"
        label="Runs before Packhorn"
        hint="Leave out runs that are already in your history."
        inputMode="numeric"
      />
      <ErrorText message={saveCount.errorMessage ?? removeCount.errorMessage} />
      <Button label="Save" isPending={saveCount.isPending} onPress={submitForm} />
      {initialCount !== undefined && (
        <Button variant="delete" label="Remove" isPending={removeCount.isPending} onPress={removeCount.run} />
      )}
    </Sheet>
  );
}
