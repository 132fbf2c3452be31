import type { WriteUpDrafter } from './drafter';

export function createConfiguredDrafter(): WriteUpDrafter | null {
  return null; // SLOT
}
