import { indexById } from '@packhorn/domain/collections';
import { normalizeSearchText } from '@packhorn/domain/text/search-text';
import { type Profile, profileSchema } from '@packhorn/domain/users/user';
import { useEffect, useState } from 'react';
import type { QuerySpec } from '@/platform/firebase/query-spec';
import { mapRemote, type Remote } from '@/platform/firebase/remote';
import { useQuery } from '@/platform/firebase/use-live-data';

const DEBOUNCE_DELAY_MS = 250;
const MAX_RESULTS_PER_PREFIX = 30;
const HIGHEST_CODE_POINT = '\u{10FFFF}';
/** A hasher who has no hash name yet goes by "Just" and their first name. */
const UNNAMED_HASHER_PREFIX = 'just ';

function buildPrefixQuery(prefix: string): QuerySpec<Profile> {
  return {
    collection: 'users',
    schema: profileSchema,
    where: [
      ['searchName', '>=', prefix],
      ['searchName', '<', prefix + HIGHEST_CODE_POINT],
    ],
    orderBy: [['searchName', 'asc']],
    limit: MAX_RESULTS_PER_PREFIX,
  };
}

/** Profiles whose hash name starts with `searchText`, ignoring case and accents. Blank text matches none. */
export function useHasherSearch(searchText: string): Remote<Profile[]> {
  const prefix = normalizeSearchText(searchText);
  const [debouncedPrefix, setDebouncedPrefix] = useState(prefix);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedPrefix(prefix), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [prefix]);

  const queries = prefix === '' ? [] : [prefix, UNNAMED_HASHER_PREFIX + prefix].map(buildPrefixQuery);
  const isDebouncing = prefix !== '' && prefix !== debouncedPrefix;
  return mapRemote(useQuery(isDebouncing ? null : queries), (profiles) => [...indexById(profiles).values()]);
}
