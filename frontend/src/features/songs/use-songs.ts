import { type Song, songSchema } from '@packhorn/domain/songs/song';
import {
  getSongStatePath,
  isSongStateActive,
  type SongState,
  songStateSchema,
} from '@packhorn/domain/songs/song-state';
import { useMemo } from 'react';
import { useNow } from '@/platform/clock';
import { mapRemote, type Remote } from '@/platform/firebase/remote';
import { useDocument, useQuery } from '@/platform/firebase/use-live-data';

/** The kennel's own songs, sorted by title. They are kept on disk. */
export function useKennelSongs(kennelId: string): Remote<Song[]> {
  const songs = useQuery(
    { collection: 'songs', schema: songSchema, where: [['kennelId', '==', kennelId]] },
    { cacheKey: `songs-${kennelId}` },
  );
  return useMemo(
    () => mapRemote(songs, (list) => [...list].sort((a, b) => a.title.localeCompare(b.title))),
    [songs],
  );
}

/** Null while no song is being led, and for a null `runId`. */
export function useSongState(runId: string | null): SongState | null {
  const now = useNow();
  const state = useDocument(runId ? { path: getSongStatePath(runId), schema: songStateSchema } : null).data;
  return state && isSongStateActive(state, now) ? state : null;
}
