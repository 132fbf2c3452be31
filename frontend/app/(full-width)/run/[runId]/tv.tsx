import { useLocalSearchParams } from 'expo-router';
import { RoleGate } from '@/features/memberships/RoleGate';
import { RunLoader } from '@/features/runs/RunLoader';
import { TvScreen } from '@/features/tv/TvScreen';

export default function TvRoute() {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  return (
    <RunLoader runId={runId}>
      {(run) => (
        <RoleGate kennelId={run.kennelId} requiredRole="admin">
          <TvScreen run={run} />
        </RoleGate>
      )}
    </RunLoader>
  );
}
