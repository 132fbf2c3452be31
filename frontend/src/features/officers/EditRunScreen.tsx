import { updateRunEndpoint } from '@packhorn/domain/officers/run-editor';
import { getRunFormValues } from '@packhorn/domain/officers/run-form-values';
import type { Run } from '@packhorn/domain/runs/run';
import { goBack } from '@/components/ui/TopBar';
import { callApi } from '@/platform/firebase/call-api';
import { KennelLoader } from '../kennels/KennelLoader';
import { RunEditor } from './RunEditor';

export function EditRunScreen({ run }: { run: Run }) {
  return (
    <KennelLoader kennelId={run.kennelId}>
      {(kennel) => (
        <RunEditor
          kennel={kennel}
          run={run}
          initialValues={getRunFormValues(run)}
          onSave={(details) => callApi(updateRunEndpoint, { runId: run.id, details })}
          onSaved={goBack}
        />
      )}
    </KennelLoader>
  );
}
