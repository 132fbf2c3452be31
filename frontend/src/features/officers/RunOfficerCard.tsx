import type { Run } from '@packhorn/domain/runs/run';

export function RunOfficerCard(_props: { run: Run }) {
  return null; // SLOT
}
