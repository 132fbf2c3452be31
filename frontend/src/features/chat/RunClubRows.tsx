import type { Run } from '@packhorn/domain/runs/run';

export function RunClubRows(_props: { run: Run }) {
  return null; // SLOT
}
