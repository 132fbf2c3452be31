import { useLocalSearchParams } from 'expo-router';
import { OfficerKennelLoader } from '@/features/officers/OfficerLoaders';
import { RolesScreen } from '@/features/roles/RolesScreen';

export default function RolesRoute() {
  const { kennelId } = useLocalSearchParams<{ kennelId: string }>();
  return (
    <OfficerKennelLoader id={kennelId} requiredRole="admin">
      {(kennel) => <RolesScreen kennelId={kennel.id} />}
    </OfficerKennelLoader>
  );
}
