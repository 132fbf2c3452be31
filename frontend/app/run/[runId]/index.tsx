import { useLocalSearchParams } from 'expo-router';
import { RunLoader } from '@/features/runs/RunLoader';
import { RunScreen } from '@/features/runs/RunScreen';

export default function RunRoute() {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  return <RunLoader runId={runId}>{(run) => <RunScreen run={run} />}</RunLoader>;
}
