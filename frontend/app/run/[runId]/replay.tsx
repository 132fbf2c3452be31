import { useLocalSearchParams } from 'expo-router';
import { ReplayScreen } from '@/features/replay/ReplayScreen';
import { RunLoader } from '@/features/runs/RunLoader';
import { PackGate } from '@/features/share/PackGate';

export default function ReplayRoute() {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  return (
    <RunLoader runId={runId}>
      {(run) => (
        <PackGate run={run} title="Replay">
          <ReplayScreen run={run} />
        </PackGate>
      )}
    </RunLoader>
  );
}
