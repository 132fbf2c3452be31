import { useLocalSearchParams } from 'expo-router';
import { ConflictsScreen } from '@/features/check-in/ConflictsScreen';
import { OfficerRunLoader } from '@/features/officers/OfficerLoaders';

export default function ConflictsRoute() {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  return (
    <OfficerRunLoader id={runId} requiredRole="cashier">
      {(run) => <ConflictsScreen run={run} />}
    </OfficerRunLoader>
  );
}
