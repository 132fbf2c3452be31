import { useLocalSearchParams } from 'expo-router';
import { KennelLoader } from '@/features/kennels/KennelLoader';
import { ListingEditorScreen } from '@/features/kennels/ListingEditorScreen';
import { RoleGate } from '@/features/memberships/RoleGate';

export default function EditListingRoute() {
  const { kennelId } = useLocalSearchParams<{ kennelId: string }>();
  return (
    <RoleGate kennelId={kennelId} requiredRole="admin">
      <KennelLoader kennelId={kennelId}>{(kennel) => <ListingEditorScreen kennel={kennel} />}</KennelLoader>
    </RoleGate>
  );
}
