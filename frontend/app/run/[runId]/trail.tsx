import { useLocalSearchParams } from 'expo-router';
import { RunLoader } from '@/features/runs/RunLoader';
import { TrailScreen } from '@/features/trail/TrailScreen';

export default function TrailRoute() {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  return <RunLoader runId={runId}>{(run) => <TrailScreen run={run} />}</RunLoader>;
}
