import { BUILT_IN_SONGS } from '@packhorn/domain/songs/built-in-songs';
import { router, useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useIsOnline } from '@/platform/network/connection';
import { space } from '@/theme';
import { useHasRole } from '../memberships/use-memberships';
import { LeadButton } from './LeadButton';
import { Lyrics } from './Lyrics';
import { SongList } from './SongList';
import { useKennelSongs, useSongState } from './use-songs';

/** With a `runId`, the screen switches to each song that a songmeister leads at that run. */
export function SongbookScreen({ kennelId, runId }: { kennelId: string; runId: string | null }) {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isSongmeister = useHasRole(kennelId, 'songmeister');
  const kennelSongs = useKennelSongs(kennelId);
  const songState = useSongState(runId);
  const [searchText, setSearchText] = useState('');
  const [openSongId, setOpenSongId] = useState<string | null>(null);

  // Each lead switches the screen once, so the user can browse away from it afterwards.
  const [appliedLeadAt, setAppliedLeadAt] = useState<number>();
  if (songState && songState.at !== appliedLeadAt) {
    setAppliedLeadAt(songState.at);
    setOpenSongId(songState.songId);
  }

  const songs = useMemo(() => [...(kennelSongs.data ?? []), ...BUILT_IN_SONGS], [kennelSongs.data]);
  const openSong = songs.find(({ id }) => id === openSongId);
  const ledSong = songs.find(({ id }) => id === songState?.songId);
  const isLedSongOpen = openSong === ledSong;
  // Going back from the lyrics returns to the list.
  usePreventRemove(isFocused && openSong !== undefined, () => setOpenSongId(null));

  const editorButton = isSongmeister && openSong?.kennelId !== null && (
    <Button
      variant="link"
      label={openSong ? 'Edit' : 'Add song'}
      onPress={() => router.push(`/kennel/${kennelId}/song${openSong ? `?songId=${openSong.id}` : ''}`)}
    />
  );
  const leadButton = isSongmeister && runId && openSong && (
    <LeadButton runId={runId} songId={openSong.id} isLed={isLedSongOpen} />
  );
  return (
    <Screen title="Songbook" action={editorButton} footer={leadButton} isScrollable={false}>
      <View style={styles.header}>
        {!openSong && (
          <SearchField
            placeholder="Search titles and lyrics"
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
        {ledSong && !isLedSongOpen && (
          <Banner
            icon="mic"
            title="Now singing"
            message={ledSong.title}
            action={{ label: 'Join in', onPress: () => setOpenSongId(ledSong.id) }}
          />
        )}
        {!isOnline && (
          <Banner
            icon="cloud-offline"
            title="You're offline"
            message="Showing the songs saved on this phone."
          />
        )}
        {kennelSongs.status === 'error' && (
          <Banner
            icon="alert-circle"
            title="Couldn't load the kennel's songs"
            action={{ label: 'Retry', onPress: kennelSongs.retry }}
          />
        )}
      </View>
      {openSong ? (
        <Lyrics key={openSong.id} song={openSong} leaderId={isLedSongOpen ? songState?.setBy : undefined} />
      ) : (
        <SongList songs={songs} searchText={searchText} onSelect={setOpenSongId} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingHorizontal: space.gutter },
});
