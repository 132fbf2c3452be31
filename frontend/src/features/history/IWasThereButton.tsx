import type { Run } from '@packhorn/domain/runs/run';

export function IWasThereButton(_props: { run: Run }) {
  return null; // SLOT
}
