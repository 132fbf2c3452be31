import { useLocalSearchParams } from 'expo-router';
import { PackScreen } from '@/features/pack/PackScreen';
import { RunLoader } from '@/features/runs/RunLoader';

export default function PackRoute() {
  const { runId, runnerId } = useLocalSearchParams<{ runId: string; runnerId?: string }>();
  return (
    <RunLoader runId={runId}>{(run) => <PackScreen run={run} requestedRunnerId={runnerId} />}</RunLoader>
  );
}
