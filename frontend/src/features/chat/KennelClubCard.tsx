import type { Kennel } from '@packhorn/domain/kennels/kennel';

export function KennelClubCard(_props: { kennel: Kennel }) {
  return null; // SLOT
}
