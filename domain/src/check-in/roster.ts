import { listSearchWords } from '../chat/hasher-search';
import { hasRole, type Membership } from '../kennels/membership';
import type { Charge } from '../payments/charge';
import type { Attendance } from '../runs/attendance';
import { normalizeSearchText } from '../text/search-text';
import { UNKNOWN_HASH_NAME } from '../users/user';
import type { Ledger } from './ledger';

/** Why a person is on the roster. The first that applies is used. */
export type RosterCategory = 'hare' | 'going' | 'member' | 'follower' | 'visitor';

const SORT_RANKS: Record<RosterCategory, number> = { hare: 0, going: 0, visitor: 1, member: 2, follower: 3 };

export interface RosterEntry {
  /** The user's id, or the attendance id of a person without an account. */
  id: string;
  userId: string | null;
  visitorName: string | null;
  category: RosterCategory;
  /** The synced record first, then any conflicts. */
  attendances: Attendance[];
  charges: Charge[];
}

export interface NamedRosterEntry extends RosterEntry {
  name: string;
  searchName: string;
}

export interface RosterSources extends Ledger {
  hareIds: readonly string[];
  goingUserIds: readonly string[];
  memberships: readonly Membership[];
  /** Users who are otherwise unknown to the kennel, such as the results of a search. */
  otherUserIds: readonly string[];
}

/** One entry per person. A barred user is listed only if they have an attendance or a charge. */
export function buildRoster(sources: RosterSources): RosterEntry[] {
  const entriesById = new Map<string, RosterEntry>();
  const barredIds = new Set(
    sources.memberships.filter(({ isBarred }) => isBarred).map(({ userId }) => userId),
  );

  function getEntry(person: Pick<RosterEntry, 'id' | 'userId' | 'visitorName' | 'category'>): RosterEntry {
    const entry = entriesById.get(person.id) ?? { ...person, attendances: [], charges: [] };
    entriesById.set(person.id, entry);
    return entry;
  }

  function addUser(userId: string, category: RosterCategory): void {
    if (!barredIds.has(userId)) getEntry({ id: userId, userId, visitorName: null, category });
  }

  sources.hareIds.forEach((userId) => addUser(userId, 'hare'));
  sources.goingUserIds.forEach((userId) => addUser(userId, 'going'));
  for (const membership of sources.memberships) {
    if (hasRole(membership, 'member')) addUser(membership.userId, 'member');
    else if (membership.following) addUser(membership.userId, 'follower');
  }
  sources.otherUserIds.forEach((userId) => addUser(userId, 'visitor'));

  for (const attendance of sources.attendances) {
    const { id, userId, visitorName, syncState } = attendance;
    const { attendances } = getEntry({ id: userId ?? id, userId, visitorName, category: 'visitor' });
    if (syncState === 'synced') attendances.unshift(attendance);
    else attendances.push(attendance);
  }
  for (const charge of [...sources.charges].sort((a, b) => a.at - b.at)) {
    const { attendanceId, userId, visitorName } = charge;
    const id = userId ?? attendanceId;
    const holdsMoney = charge.status === 'paid' || charge.status === 'pending';
    if (holdsMoney || entriesById.has(id)) {
      getEntry({ id, userId, visitorName, category: 'visitor' }).charges.push(charge);
    }
  }
  return [...entriesById.values()];
}

/** Names the entries and sorts them: hares and those going first, and alphabetically within a category. */
export function sortRoster(
  entries: readonly RosterEntry[],
  profiles: ReadonlyMap<string, { hashName: string }>,
): NamedRosterEntry[] {
  return entries
    .map((entry) => {
      const name = entry.visitorName ?? profiles.get(entry.id)?.hashName ?? UNKNOWN_HASH_NAME;
      return { ...entry, name, searchName: normalizeSearchText(name) };
    })
    .sort((a, b) => SORT_RANKS[a.category] - SORT_RANKS[b.category] || compareSearchNames(a, b));
}

/** Compares by code unit, because `localeCompare` is slow on Hermes and search names are already folded. */
export function compareSearchNames(a: { searchName: string }, b: { searchName: string }): number {
  if (a.searchName === b.searchName) return 0;
  return a.searchName < b.searchName ? -1 : 1;
}

export function filterByName<T extends { searchName: string }>(people: readonly T[], text: string): T[] {
  const words = listSearchWords(text);
  return people.filter(({ searchName }) =>
    words.every((word) => listSearchWords(searchName).some((nameWord) => nameWord.includes(word))),
  );
}
