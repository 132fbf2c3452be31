import type { Position } from '@packhorn/domain/geo/position';
import type { Run } from '@packhorn/domain/runs/run';

export function useLastMark(_run: Run): { position: Position; label: string } | null {
  return null; // SLOT
}
