import { isBuiltInSong } from '@packhorn/domain/songs/built-in-songs';
import {
  deleteSongEndpoint,
  MAX_SONGS_PER_KENNEL,
  saveSongEndpoint,
  songSchema,
} from '@packhorn/domain/songs/song';
import { getSongStatePath, leadSongEndpoint, type SongState } from '@packhorn/domain/songs/song-state';
import { HttpsError } from 'firebase-functions/https';
import { createHandler } from '../platform/api';
import { requireRole } from '../platform/authorization';
import { readDocument, requireRun } from '../platform/documents';
import type { BackendFeature } from '../platform/feature';

const saveSong = createHandler(saveSongEndpoint, async ({ songId, ...song }, context) => {
  const { db } = context;
  await requireRole(context, song.kennelId, 'songmeister');
  const reference = db.doc(`songs/${songId}`);
  await db.runTransaction(async (transaction) => {
    const storedSong = await readDocument(reference, songSchema, transaction);
    if (isBuiltInSong(songId) || (storedSong && storedSong.kennelId !== song.kennelId)) {
      throw new HttpsError('permission-denied', "You can only edit your own kennel's songs.");
    }
    if (!storedSong) {
      const songs = await transaction.get(
        db.collection('songs').where('kennelId', '==', song.kennelId).count(),
      );
      if (songs.data().count >= MAX_SONGS_PER_KENNEL) {
        throw new HttpsError(
          'out-of-range',
          `A songbook holds ${MAX_SONGS_PER_KENNEL} songs. Delete one to make room.`,
        );
      }
    }
    transaction.set(reference, song);
  });
  return null;
});

const deleteSong = createHandler(deleteSongEndpoint, async ({ songId }, context) => {
  const reference = context.db.doc(`songs/${songId}`);
  const song = await readDocument(reference, songSchema);
  if (!song?.kennelId) return null;
  await requireRole(context, song.kennelId, 'songmeister');
  await reference.delete();
  return null;
});

const leadSong = createHandler(leadSongEndpoint, async ({ runId, songId }, context) => {
  const { db, caller, now } = context;
  const { kennelId } = await requireRun(db, runId);
  await requireRole(context, kennelId, 'songmeister');
  const stateReference = db.doc(getSongStatePath(runId));
  if (songId === null) {
    await stateReference.delete();
    return null;
  }

  const isInSongbook =
    isBuiltInSong(songId) ||
    (await readDocument(db.doc(`songs/${songId}`), songSchema))?.kennelId === kennelId;
  if (!isInSongbook) throw new HttpsError('not-found', "This song isn't in the kennel's songbook.");
  await stateReference.set({ songId, setBy: caller.userId, at: now } satisfies SongState);
  return null;
});

export const songsFeature: BackendFeature = { handlers: [saveSong, deleteSong, leadSong] };
