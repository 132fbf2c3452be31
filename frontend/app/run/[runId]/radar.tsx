import { useLocalSearchParams } from 'expo-router';
import { RadarScreen } from '@/features/radar/RadarScreen';
import { RunLoader } from '@/features/runs/RunLoader';

export default function RadarRoute() {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  return <RunLoader runId={runId}>{(run) => <RadarScreen run={run} />}</RunLoader>;
}
