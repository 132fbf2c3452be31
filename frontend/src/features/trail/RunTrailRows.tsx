import type { Run } from '@packhorn/domain/runs/run';

export function RunTrailRows(_props: { run: Run }) {
  return null; // SLOT
}
