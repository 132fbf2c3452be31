import { searchSongs, type Song } from '@packhorn/domain/songs/song';
import { useDeferredValue, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuRow } from '@/components/ui/MenuRow';
import { space } from '@/theme';

interface Props {
  songs: Song[];
  searchText: string;
  onSelect: (songId: string) => void;
}

export function SongList({ songs, searchText, onSelect }: Props) {
  const deferredSearchText = useDeferredValue(searchText);
  const matches = useMemo(() => searchSongs(songs, deferredSearchText), [songs, deferredSearchText]);
  return (
    <FlatList
      data={matches}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item: song }) => (
        <MenuRow
          icon={song.kennelId === null ? 'musical-notes' : 'home'}
          title={song.title}
          subtitle={song.lyrics.split('\n', 1)[0]}
          onPress={() => onSelect(song.id)}
        />
      )}
      ListEmptyComponent={
        <EmptyState icon="search" title="No song found" message="Try another word from it." />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.gutter },
});
