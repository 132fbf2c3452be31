import { useLocalSearchParams } from 'expo-router';
import { NewRunScreen } from '@/features/officers/NewRunScreen';
import { OfficerKennelLoader } from '@/features/officers/OfficerLoaders';

export default function NewRunRoute() {
  const { kennelId } = useLocalSearchParams<{ kennelId: string }>();
  return (
    <OfficerKennelLoader id={kennelId} requiredRole="admin">
      {(kennel) => <NewRunScreen kennel={kennel} />}
    </OfficerKennelLoader>
  );
}
