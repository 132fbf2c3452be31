import type { Run } from '@packhorn/domain/runs/run';

export function RunTravelRows(_props: { run: Run }) {
  return null; // SLOT
}
