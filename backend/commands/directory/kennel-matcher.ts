import { findNearest } from '@packhorn/domain/explore/results';
import type { Position } from '@packhorn/domain/geo/position';
import { getDistanceM } from '@packhorn/domain/geo/sphere';
import { DUPLICATE_RADIUS_M } from '@packhorn/domain/kennels/duplicates';
import { getKennelNameKey } from '@packhorn/domain/kennels/kennel-name';

export type KennelIdentity = Position & { name: string };

/** A set of kennels in which two spellings of one name, near each other, are the same kennel. */
export function createKennelMatcher<T>() {
  const itemsByKey = new Map<string, (Position & { value: T })[]>();
  return {
    addKennel({ name, lat, lng }: KennelIdentity, value: T): void {
      const key = getKennelNameKey(name);
      itemsByKey.set(key, [...(itemsByKey.get(key) ?? []), { lat, lng, value }]);
    },
    findKennel(identity: KennelIdentity): T | undefined {
      const [nearest] = findNearest(itemsByKey.get(getKennelNameKey(identity.name)) ?? [], identity, 1);
      return nearest && getDistanceM(identity, nearest) <= DUPLICATE_RADIUS_M ? nearest.value : undefined;
    },
  };
}
