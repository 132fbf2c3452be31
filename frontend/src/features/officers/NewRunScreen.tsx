import type { Kennel } from '@packhorn/domain/kennels/kennel';
import { createRunEndpoint } from '@packhorn/domain/officers/run-editor';
import { suggestRunFormValues } from '@packhorn/domain/officers/run-form-values';
import { runSchema } from '@packhorn/domain/runs/run';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { DocumentScreen } from '@/components/ui/DocumentScreen';
import { useNow } from '@/platform/clock';
import { callApi } from '@/platform/firebase/call-api';
import { useQuery } from '@/platform/firebase/use-live-data';
import { RunEditor } from './RunEditor';

export function NewRunScreen({ kennel }: { kennel: Kennel }) {
  const [runId] = useState(randomUUID);
  const now = useNow();
  const highestNumberedRuns = useQuery({
    collection: 'runs',
    schema: runSchema,
    where: [['kennelId', '==', kennel.id]],
    orderBy: [['number', 'desc']],
    limit: 1,
  });
  return (
    <DocumentScreen remote={highestNumberedRuns} title="New run">
      {([highestNumberedRun]) => (
        <RunEditor
          kennel={kennel}
          initialValues={suggestRunFormValues(kennel, highestNumberedRun?.number ?? null, now)}
          onSave={(details) => callApi(createRunEndpoint, { runId, kennelId: kennel.id, details })}
          onSaved={() => router.replace(`/run/${runId}`)}
        />
      )}
    </DocumentScreen>
  );
}
