import type { Run } from '@packhorn/domain/runs/run';

export function TrackingFigures(_props: { run: Run }) {
  return null; // SLOT
}
