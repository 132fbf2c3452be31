import { type Run, runSchema } from '@packhorn/domain/runs/run';
import { z } from 'zod';
import { createStoredValue } from '@/platform/storage/stored-value';
import { createUserValue } from '@/platform/storage/user-value';

export const getAutoStartSetting = createUserValue('auto-start', z.boolean(), false);

const planSchema = z.object({ userId: z.string(), runs: z.array(runSchema) });
/** The next runs that the user is going to. Null while auto-start is off or nobody is signed in. */
export type AutoStartPlan = z.infer<typeof planSchema>;

export const autoStartPlan = createStoredValue('auto-start-plan', planSchema.nullable(), null);

/** Applies a change to a planned run; `run` is null when it was deleted. */
export function updatePlannedRun(runId: string, run: Run | null): void {
  const plan = autoStartPlan.get();
  if (!plan) return;
  autoStartPlan.set({
    ...plan,
    runs: plan.runs.flatMap((planned) => (planned.id === runId ? (run ?? []) : planned)),
  });
}
