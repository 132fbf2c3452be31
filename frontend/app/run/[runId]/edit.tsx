import { useLocalSearchParams } from 'expo-router';
import { EditRunScreen } from '@/features/officers/EditRunScreen';
import { OfficerRunLoader } from '@/features/officers/OfficerLoaders';

export default function EditRunRoute() {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  return (
    <OfficerRunLoader id={runId} requiredRole="admin">
      {(run) => <EditRunScreen run={run} />}
    </OfficerRunLoader>
  );
}
