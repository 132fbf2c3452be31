import type { Run } from '@packhorn/domain/runs/run';
import type { ReactNode } from 'react';
import { DocumentScreen } from '@/components/ui/DocumentScreen';
import { useRun } from './use-runs';

export function RunLoader({ runId, children }: { runId: string; children: (run: Run) => ReactNode }) {
  return (
    <DocumentScreen remote={useRun(runId)} title="Run">
      {children}
    </DocumentScreen>
  );
}
