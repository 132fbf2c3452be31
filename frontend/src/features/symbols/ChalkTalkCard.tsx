import type { Kennel } from '@packhorn/domain/kennels/kennel';

export function ChalkTalkCard(_props: { kennel: Kennel }) {
  return null; // SLOT
}
