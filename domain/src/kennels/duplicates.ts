import type { Position } from '../geo/position';
import { getDistanceM } from '../geo/sphere';
import { buildTermIndex, findPostings } from '../search/term-index';
import { getKennelNameKey } from './kennel-name';

export const DUPLICATE_RADIUS_M = 50_000;
/** Shorter names that differ in one letter are usually different kennels. */
const MIN_TYPO_KEY_LENGTH = 6;

type NamedKennel = Position & { name: string; shortName: string };

const listNameKeys = ({ name, shortName }: NamedKennel) => [name, shortName].map(getKennelNameKey);

/** Finds nearby kennels whose name or short name is the candidate's, give or take a typo. */
export function findLikelyDuplicates<T extends NamedKennel>(
  candidate: NamedKennel,
  kennels: readonly T[],
): T[] {
  const nearbyKennels = kennels.filter((kennel) => getDistanceM(candidate, kennel) <= DUPLICATE_RADIUS_M);
  const nameIndex = buildTermIndex(
    nearbyKennels.flatMap((kennel, index) => listNameKeys(kennel).map((key) => [key, index] as const)),
  );
  const matchingIndexes = listNameKeys(candidate).flatMap((key) => [
    ...findPostings(nameIndex, key, 'exact'),
    ...(key.length >= MIN_TYPO_KEY_LENGTH ? findPostings(nameIndex, key, 'typo') : []),
  ]);
  return nearbyKennels.filter((_, index) => matchingIndexes.includes(index));
}
