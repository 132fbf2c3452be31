import { z } from 'zod';
import type { Endpoint } from '../api';
import { idSchema } from '../ids';
import { normalizeSearchText } from '../text/search-text';

const TITLE_MAX_LENGTH = 80;
const LYRICS_MAX_LENGTH = 5_000;
export const MAX_SONGS_PER_KENNEL = 500;

/** `songs/{id}`. A built-in song has no kennel and is not stored. */
export const songSchema = z.object({
  id: idSchema,
  kennelId: idSchema.nullable(),
  title: z.string(),
  lyrics: z.string(),
});
export type Song = z.infer<typeof songSchema>;

export const songFormSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'Give the song a title.')
    .max(TITLE_MAX_LENGTH, `Keep the title to ${TITLE_MAX_LENGTH} characters.`),
  lyrics: z
    .string()
    .trim()
    .min(1, 'Enter the lyrics.')
    .max(LYRICS_MAX_LENGTH, `Keep the lyrics to ${LYRICS_MAX_LENGTH} characters.`),
});
export type SongFormValues = z.infer<typeof songFormSchema>;

/** Creates or replaces a song. The client generates `songId`, so a retry creates no duplicate. */
export const saveSongEndpoint = {
  name: 'saveSong',
  input: songFormSchema.extend({ songId: idSchema, kennelId: idSchema }),
  output: z.null(),
} satisfies Endpoint;

export const deleteSongEndpoint = {
  name: 'deleteSong',
  input: z.object({ songId: idSchema }),
  output: z.null(),
} satisfies Endpoint;

/** Also drops punctuation, which nobody types when searching for a remembered line. */
function normalizeSongText(text: string): string {
  return normalizeSearchText(text.replace(/['’]/g, '').replace(/[-,.!?:;"“”()]/g, ' '));
}

/** Songs whose title contains `searchText`, followed by those whose lyrics do. */
export function searchSongs(songs: readonly Song[], searchText: string): Song[] {
  const query = normalizeSongText(searchText);
  if (query === '') return [...songs];
  const titleMatches = songs.filter((song) => normalizeSongText(song.title).includes(query));
  const lyricsMatches = songs.filter((song) => normalizeSongText(song.lyrics).includes(query));
  return [...new Set([...titleMatches, ...lyricsMatches])];
}
