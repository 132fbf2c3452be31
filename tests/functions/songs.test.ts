import { BUILT_IN_SONGS } from '@packhorn/domain/songs/built-in-songs';
import { deleteSongEndpoint, MAX_SONGS_PER_KENNEL, saveSongEndpoint } from '@packhorn/domain/songs/song';
import { getSongStatePath, leadSongEndpoint } from '@packhorn/domain/songs/song-state';
import { beforeEach, describe, expect, test } from 'vitest';
import { createId } from '../../dev/seed/builders';
import { admin, factory } from '../support/backend';
import { callAs } from '../support/functions';

let songmeister, run, song;

const readSong = () => admin.db.doc(`songs/${song.songId}`).get();
const readSongState = () => admin.db.doc(getSongStatePath(run.id)).get();
const leadSong = (songId) => callAs(songmeister, leadSongEndpoint, { runId: run.id, songId });

beforeEach(async () => {
  const kennelId = createId('kennel');
  songmeister = await factory.createMember(kennelId, ['songmeister']);
  run = await factory.createRun({ kennelId });
  song = { songId: createId('song'), kennelId, title: 'Anthem', lyrics: 'On on' };
  await callAs(songmeister, saveSongEndpoint, song);
});

test('a songmeister edits a song', async () => {
  await callAs(songmeister, saveSongEndpoint, { ...song, title: ' New anthem ' });
  expect((await readSong()).get('title')).toBe('New anthem');
});

test('a songmeister deletes a song', async () => {
  await callAs(songmeister, deleteSongEndpoint, song);
  expect((await readSong()).exists).toBe(false);
});

test("a songmeister cannot take over another kennel's song", async () => {
  const kennelId = createId('kennel');
  const otherSongmeister = await factory.createMember(kennelId, ['songmeister']);
  await expect(callAs(otherSongmeister, saveSongEndpoint, { ...song, kennelId })).rejects.toThrow(
    "own kennel's songs",
  );
});

test('a full songbook refuses another song', async () => {
  const batch = admin.db.batch();
  for (let index = 1; index < MAX_SONGS_PER_KENNEL; index++)
    batch.set(admin.db.collection('songs').doc(), song);
  await batch.commit();
  await expect(callAs(songmeister, saveSongEndpoint, { ...song, songId: createId('song') })).rejects.toThrow(
    '500 songs',
  );
});

test("a songmeister leads the kennel's song", async () => {
  await leadSong(song.songId);
  expect((await readSongState()).data()).toMatchObject({ songId: song.songId, setBy: songmeister.id });
});

test('ending a song clears the song state', async () => {
  await leadSong(BUILT_IN_SONGS[0].id);
  await leadSong(null);
  expect((await readSongState()).exists).toBe(false);
});

test('a song outside the songbook cannot be led', () =>
  expect(leadSong('missing')).rejects.toMatchObject({ code: 'functions/not-found' }));

describe.each([saveSongEndpoint, deleteSongEndpoint, leadSongEndpoint])('$name', (endpoint) => {
  test('refuses a member without the songmeister role', async () => {
    const member = await factory.createMember(run.kennelId);
    await expect(callAs(member, endpoint, { ...song, runId: run.id })).rejects.toThrow('songmeisters');
  });

  test('refuses a signed-out visitor', () =>
    expect(callAs(null, endpoint, { ...song, runId: run.id })).rejects.toThrow('Sign in'));
});
