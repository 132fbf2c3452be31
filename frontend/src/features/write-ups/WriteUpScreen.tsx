import { zodResolver } from '@hookform/resolvers/zod';
import type { Run } from '@packhorn/domain/runs/run';
import {
  saveWriteUpEndpoint,
  type WriteUp,
  type WriteUpDraft,
  writeUpFormSchema,
} from '@packhorn/domain/write-ups/write-up';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DocumentScreen } from '@/components/ui/DocumentScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { showToast } from '@/components/ui/toast';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { callApi } from '@/platform/firebase/call-api';
import { chainRemote } from '@/platform/firebase/remote';
import { useAction } from '@/platform/use-action';
import { EditorScreen } from '../officers/EditorScreen';
import { DraftForm, useNotesForm } from './DraftForm';
import { MailingCard } from './MailingCard';
import { useWriteUp, useWriteUpDraft } from './use-write-up';

interface Props {
  run: Run;
  writeUp: WriteUp | null;
  draft: WriteUpDraft;
}

function WriteUpEditor({ run, writeUp, draft }: Props) {
  const notesForm = useNotesForm(draft.notes);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(writeUpFormSchema),
    defaultValues: { text: writeUp?.final ?? draft.draft },
  });
  const notes = useWatch({ control: notesForm.control, name: 'notes' }).trim();
  const text = useWatch({ control, name: 'text' }).trim();
  useDiscardGuard(text !== (writeUp?.final ?? draft.draft) || notes !== draft.notes);

  const save = useAction(
    handleSubmit(async (values) => {
      await callApi(saveWriteUpEndpoint, { ...values, runId: run.id });
      showToast(values.text === '' ? 'The run shows no write-up' : 'Saved, and shown on the run');
    }),
  );

  return (
    <EditorScreen title="Write-up" save={save}>
      <DraftForm
        runId={run.id}
        form={notesForm}
        draft={draft}
        hasText={text !== ''}
        onDraft={(draftText) => setValue('text', draftText)}
      />
      <FormTextField
        control={control}
        name="text"
        label="Write-up"
        hint="Once saved, anyone who opens the run can read it."
        multiline
        readOnly={notesForm.formState.isSubmitting}
        style={styles.editor}
      />
      <MailingCard
        run={run}
        sentAt={writeUp?.sentAt ?? null}
        isSaved={text !== '' && text === writeUp?.final}
      />
    </EditorScreen>
  );
}

export function WriteUpScreen({ run }: { run: Run }) {
  const writeUp = useWriteUp(run.id);
  const draft = chainRemote(writeUp, useWriteUpDraft(run.id));
  return (
    <DocumentScreen remote={draft} title="Write-up">
      {(data) => <WriteUpEditor run={run} writeUp={writeUp.data ?? null} draft={data} />}
    </DocumentScreen>
  );
}

const styles = StyleSheet.create({
  editor: { height: 240 },
});
