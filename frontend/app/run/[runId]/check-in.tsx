import { useLocalSearchParams } from 'expo-router';
import { CheckInScreen } from '@/features/check-in/CheckInScreen';
import { OfficerRunLoader } from '@/features/officers/OfficerLoaders';

export default function CheckInRoute() {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  return (
    <OfficerRunLoader id={runId} requiredRole="cashier">
      {(run) => <CheckInScreen run={run} />}
    </OfficerRunLoader>
  );
}
