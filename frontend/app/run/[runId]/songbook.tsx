import { useLocalSearchParams } from 'expo-router';
import { RunLoader } from '@/features/runs/RunLoader';
import { SongbookScreen } from '@/features/songs/SongbookScreen';

export default function RunSongbookRoute() {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  return (
    <RunLoader runId={runId}>{(run) => <SongbookScreen kennelId={run.kennelId} runId={run.id} />}</RunLoader>
  );
}
