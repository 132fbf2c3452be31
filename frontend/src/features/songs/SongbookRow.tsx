import { BUILT_IN_SONGS } from '@packhorn/domain/songs/built-in-songs';
import { formatCount } from '@packhorn/domain/text/count';
import { MenuRow } from '@/components/ui/MenuRow';
import { useKennelSongs } from './use-songs';

/** Loading the count also stores the songs on disk, before the songbook is needed without a connection. */
export function SongbookRow({ kennelId, onPress }: { kennelId: string; onPress: () => void }) {
  const songCount = BUILT_IN_SONGS.length + (useKennelSongs(kennelId).data?.length ?? 0);
  return (
    <MenuRow
      icon="musical-notes"
      title="Songbook"
      subtitle={`${formatCount(songCount, 'song')} for the circle`}
      onPress={onPress}
    />
  );
}
