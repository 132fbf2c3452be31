import { listSearchWords, matchesHashName } from '@packhorn/domain/chat/hasher-search';
import { indexById } from '@packhorn/domain/collections';
import { normalizeSearchText } from '@packhorn/domain/text/search-text';
import { type Profile, profileSchema } from '@packhorn/domain/users/user';
import { useEffect, useState } from 'react';
import type { QuerySpec } from '@/platform/firebase/query-spec';
import { mapRemote, type Remote } from '@/platform/firebase/remote';
import { useQuery } from '@/platform/firebase/use-live-data';

const DEBOUNCE_DELAY_MS = 250;
const MAX_RESULTS_PER_QUERY = 30;
const HIGHEST_CODE_POINT = '\u{10FFFF}';

function buildPrefixQuery(prefix: string): QuerySpec<Profile> {
  return {
    collection: 'users',
    schema: profileSchema,
    where: [
      ['searchName', '>=', prefix],
      ['searchName', '<', prefix + HIGHEST_CODE_POINT],
    ],
    orderBy: [['searchName', 'asc']],
    limit: MAX_RESULTS_PER_QUERY,
  };
}

/** A query allows one `array-contains` filter, so it takes the longest word of `searchText`. */
function buildWordQuery(searchText: string): QuerySpec<Profile> {
  const [longestWord = searchText] = listSearchWords(searchText).sort((a, b) => b.length - a.length);
  return {
    collection: 'users',
    schema: profileSchema,
    where: [['searchPrefixes', 'array-contains', longestWord]],
    limit: MAX_RESULTS_PER_QUERY,
  };
}

/** Profiles that match `searchText`, those whose hash name starts with it first. Blank text matches none. */
export function useHasherSearch(searchText: string): Remote<Profile[]> {
  const prefix = normalizeSearchText(searchText);
  const [debouncedPrefix, setDebouncedPrefix] = useState(prefix);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedPrefix(prefix), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [prefix]);

  const queries = prefix === '' ? [] : [buildPrefixQuery(prefix), buildWordQuery(prefix)];
  const isDebouncing = prefix !== '' && prefix !== debouncedPrefix;
  return mapRemote(useQuery(isDebouncing ? null : queries), (profiles) =>
    [...indexById(profiles).values()].filter(({ hashName }) => matchesHashName(hashName, searchText)),
  );
}
