import { type Product, productSchema } from '@packhorn/domain/products/product';
import { mapRemote, type Remote } from '@/platform/firebase/remote';
import { useQuery } from '@/platform/firebase/use-live-data';

/** The kennel's products: active ones first, then by name. */
export function useProducts(kennelId: string): Remote<Product[]> {
  const products = useQuery(
    { collection: 'products', schema: productSchema, where: [['kennelId', '==', kennelId]] },
    { cacheKey: `products-${kennelId}` },
  );
  return mapRemote(products, (list) =>
    [...list].sort((a, b) => Number(b.isActive) - Number(a.isActive) || a.name.localeCompare(b.name)),
  );
}
