import { zodResolver } from '@hookform/resolvers/zod';
import {
  draftWriteUpEndpoint,
  MAX_DRAFTS_PER_RUN,
  notesFormSchema,
  type WriteUpDraft,
} from '@packhorn/domain/write-ups/write-up';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { askConfirmation } from '@/components/ui/confirm';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { callApi } from '@/platform/firebase/call-api';
import { useAction } from '@/platform/use-action';
import { useOfficerServices } from '../officers/use-officer-services';

export function useNotesForm(notes: string) {
  return useForm({ resolver: zodResolver(notesFormSchema), defaultValues: { notes } });
}

interface Props {
  runId: string;
  form: ReturnType<typeof useNotesForm>;
  draft: WriteUpDraft;
  /** Whether a new draft would replace text in the editor. */
  hasText: boolean;
  onDraft: (text: string) => void;
}

export function DraftForm({ runId, form, draft, hasText, onDraft }: Props) {
  const { hasDrafter } = useOfficerServices();
  const remainingCount = MAX_DRAFTS_PER_RUN - draft.draftCount;
  const drafting = useAction(
    form.handleSubmit(async ({ notes }) => {
      if (hasText) {
        const isConfirmed = await askConfirmation({
          title: 'Replace the text?',
          message: 'The new draft takes the place of what is in the editor.',
          confirmLabel: 'Replace',
        });
        if (!isConfirmed) return;
      }
      onDraft(await callApi(draftWriteUpEndpoint, { runId, notes }));
    }),
  );

  if (!hasDrafter)
    return <Text variant="caption">{"AI drafting isn't set up, so this one is all yours."}</Text>;
  return (
    <>
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes"
        placeholder="Who got lost, who fell in, what was drunk"
        hint={`An AI turns them into a draft in your house style. ${remainingCount} of ${MAX_DRAFTS_PER_RUN} drafts left.`}
        multiline
      />
      <Button
        variant="secondary"
        icon="sparkles"
        label="Draft it"
        disabled={remainingCount <= 0}
        isPending={drafting.isPending}
        onPress={drafting.run}
      />
      <ErrorText message={drafting.errorMessage} />
    </>
  );
}
