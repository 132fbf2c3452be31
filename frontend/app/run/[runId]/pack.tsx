import { useLocalSearchParams } from 'expo-router';
import { PackScreen } from '@/features/pack/PackScreen';
import { RunLoader } from '@/features/runs/RunLoader';

export default function PackRoute() {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  return <RunLoader runId={runId}>{(run) => <PackScreen run={run} />}</RunLoader>;
}
