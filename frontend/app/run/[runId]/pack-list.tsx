import { useLocalSearchParams } from 'expo-router';
import { PackListScreen } from '@/features/pack/PackListScreen';
import { RunLoader } from '@/features/runs/RunLoader';

export default function PackListRoute() {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  return <RunLoader runId={runId}>{(run) => <PackListScreen run={run} />}</RunLoader>;
}
