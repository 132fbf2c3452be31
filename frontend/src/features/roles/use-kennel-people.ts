import { compareSearchNames, filterByName } from '@packhorn/domain/check-in/roster';
import { indexById } from '@packhorn/domain/collections';
import { type Membership, membershipSchema } from '@packhorn/domain/kennels/membership';
import { normalizeSearchText } from '@packhorn/domain/text/search-text';
import { UNKNOWN_HASH_NAME } from '@packhorn/domain/users/user';
import { mapRemote, type Remote } from '@/platform/firebase/remote';
import { useQuery } from '@/platform/firebase/use-live-data';
import { useHasherSearch } from '../chat/use-hasher-search';
import { useProfiles } from '../people/use-profiles';

export interface KennelPerson {
  id: string;
  hashName: string;
  searchName: string;
  /** Undefined for a search result from outside the kennel. */
  membership?: Membership;
}

/** Readable by the kennel's members only. */
export function useKennelMemberships(kennelId: string): Remote<Membership[]> {
  return useQuery(
    { collection: 'memberships', schema: membershipSchema, where: [['kennelId', '==', kennelId]] },
    { cacheKey: `kennel-memberships-${kennelId}` },
  );
}

/** The kennel's people who match `searchText`, by name, followed by any other hasher who does. */
export function useKennelPeople(kennelId: string, searchText: string): Remote<KennelPerson[]> {
  const memberships = mapRemote(useKennelMemberships(kennelId), (list) =>
    list.filter(({ following, roles, isBarred }) => following || roles.length > 0 || isBarred),
  );
  const profiles = useProfiles(memberships.data?.map(({ userId }) => userId) ?? []);
  const searchResults = useHasherSearch(searchText).data ?? [];

  return mapRemote(memberships, (list) => {
    const profilesById = indexById([...profiles.values(), ...searchResults]);
    const people = list.map((membership): KennelPerson => {
      const hashName = profilesById.get(membership.userId)?.hashName ?? UNKNOWN_HASH_NAME;
      return { id: membership.userId, hashName, searchName: normalizeSearchText(hashName), membership };
    });
    const peopleById = indexById(people);
    const outsiders = searchResults.filter(({ id }) => !peopleById.has(id));
    return [...filterByName(people, searchText).sort(compareSearchNames), ...outsiders];
  });
}
