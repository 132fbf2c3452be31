import { useLocalSearchParams } from 'expo-router';
import { OfficerRunLoader } from '@/features/officers/OfficerLoaders';
import { WriteUpScreen } from '@/features/write-ups/WriteUpScreen';

export default function WriteUpRoute() {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  return (
    <OfficerRunLoader id={runId} requiredRole="admin">
      {(run) => <WriteUpScreen run={run} />}
    </OfficerRunLoader>
  );
}
