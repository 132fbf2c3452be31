import { useLocalSearchParams } from 'expo-router';
import { OfficerKennelLoader } from '@/features/officers/OfficerLoaders';
import { ProductEditorScreen } from '@/features/products/ProductEditorScreen';

export default function ProductRoute() {
  const { kennelId, productId } = useLocalSearchParams<{ kennelId: string; productId?: string }>();
  return (
    <OfficerKennelLoader id={kennelId} requiredRole="cashier">
      {(kennel) => <ProductEditorScreen kennel={kennel} productId={productId} />}
    </OfficerKennelLoader>
  );
}
