import { useLocalSearchParams } from 'expo-router';
import { OfficerKennelLoader } from '@/features/officers/OfficerLoaders';
import { HouseStyleScreen } from '@/features/write-ups/HouseStyleScreen';

export default function HouseStyleRoute() {
  const { kennelId } = useLocalSearchParams<{ kennelId: string }>();
  return (
    <OfficerKennelLoader id={kennelId} requiredRole="admin">
      {(kennel) => <HouseStyleScreen kennelId={kennel.id} />}
    </OfficerKennelLoader>
  );
}
