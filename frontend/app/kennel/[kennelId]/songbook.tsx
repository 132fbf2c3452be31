import { useLocalSearchParams } from 'expo-router';
import { SongbookScreen } from '@/features/songs/SongbookScreen';

export default function KennelSongbookRoute() {
  const { kennelId } = useLocalSearchParams<{ kennelId: string }>();
  return <SongbookScreen kennelId={kennelId} runId={null} />;
}
