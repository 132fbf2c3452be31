import { zodResolver } from '@hookform/resolvers/zod';
import {
  deleteSongEndpoint,
  saveSongEndpoint,
  type Song,
  songFormSchema,
  type SongFormValues,
} from '@packhorn/domain/songs/song';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { askConfirmation } from '@/components/ui/confirm';
import { DocumentScreen } from '@/components/ui/DocumentScreen';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/components/ui/TopBar';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { callApi } from '@/platform/firebase/call-api';
import { mapRemote } from '@/platform/firebase/remote';
import { useAction } from '@/platform/use-action';
import { useKennelSongs } from './use-songs';

function SongForm({ kennelId, song }: { kennelId: string; song?: Song }) {
  const [songId] = useState(() => song?.id ?? randomUUID());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(songFormSchema),
    defaultValues: { title: song?.title ?? '', lyrics: song?.lyrics ?? '' },
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  function closeEditor(): void {
    disableDiscardGuard();
    goBack();
  }

  const saveSong = useAction(async (values: SongFormValues) => {
    await callApi(saveSongEndpoint, { ...values, songId, kennelId });
    closeEditor();
  });
  const deleteSong = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Delete this song?',
      message: "It disappears from everyone's songbook.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callApi(deleteSongEndpoint, { songId });
    closeEditor();
  });

  const footer = (
    <>
      <ErrorText message={saveSong.errorMessage ?? deleteSong.errorMessage} />
      <Button
        label="Save song"
        isPending={saveSong.isPending}
        onPress={handleSubmit((values) => saveSong.run(values))}
      />
    </>
  );
  return (
    <Screen title={song ? 'Edit song' : 'New song'} footer={footer}>
      <FormTextField control={control} name="title" label="Title" autoCapitalize="words" />
      <FormTextField
        control={control}
        name="lyrics"
        label="Lyrics"
        hint="Leave an empty line between verses."
        multiline
        style={styles.lyrics}
      />
      {song && (
        <Button
          variant="delete"
          label="Delete song"
          isPending={deleteSong.isPending}
          onPress={deleteSong.run}
        />
      )}
    </Screen>
  );
}

/** Creates a song when `songId` is undefined. */
export function SongEditorScreen({ kennelId, songId }: { kennelId: string; songId: string | undefined }) {
  const storedSong = mapRemote(
    useKennelSongs(kennelId),
    (songs) => songs.find(({ id }) => id === songId) ?? null,
  );
  if (songId === undefined) return <SongForm kennelId={kennelId} />;
  return (
    <DocumentScreen remote={storedSong} title="Song">
      {(song) => <SongForm kennelId={kennelId} song={song} />}
    </DocumentScreen>
  );
}

const styles = StyleSheet.create({
  lyrics: { minHeight: 260 },
});
