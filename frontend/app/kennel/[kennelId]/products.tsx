import { useLocalSearchParams } from 'expo-router';
import { OfficerKennelLoader } from '@/features/officers/OfficerLoaders';
import { ProductsScreen } from '@/features/products/ProductsScreen';

export default function ProductsRoute() {
  const { kennelId } = useLocalSearchParams<{ kennelId: string }>();
  return (
    <OfficerKennelLoader id={kennelId} requiredRole="cashier">
      {(kennel) => <ProductsScreen kennel={kennel} />}
    </OfficerKennelLoader>
  );
}
