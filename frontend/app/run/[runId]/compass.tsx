import { useLocalSearchParams } from 'expo-router';
import { CompassScreen } from '@/features/compass/CompassScreen';
import { RunLoader } from '@/features/runs/RunLoader';

export default function CompassRoute() {
  const { runId, runnerId } = useLocalSearchParams<{ runId: string; runnerId?: string }>();
  return <RunLoader runId={runId}>{(run) => <CompassScreen run={run} runnerId={runnerId} />}</RunLoader>;
}
