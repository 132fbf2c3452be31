import type { Run } from '@packhorn/domain/runs/run';

export function RunSharingRows(_props: { run: Run }) {
  return null; // SLOT
}
