import type { Kennel } from '@packhorn/domain/kennels/kennel';

export function KennelOfficerCard(_props: { kennel: Kennel }) {
  return null; // SLOT
}
