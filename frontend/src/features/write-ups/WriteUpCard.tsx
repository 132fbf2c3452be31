import type { Run } from '@packhorn/domain/runs/run';

export function WriteUpCard(_props: { run: Run }) {
  return null; // SLOT
}
