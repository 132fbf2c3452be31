import type { Kennel } from '@packhorn/domain/kennels/kennel';
import { formatMoney } from '@packhorn/domain/money/currency';
import type { Product } from '@packhorn/domain/products/product';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuRow } from '@/components/ui/MenuRow';
import { RemoteView } from '@/components/ui/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { useProducts } from './use-products';

function describeProduct({ priceMinor, currency, isActive }: Product, kennel: Kennel): string {
  const price = formatMoney(priceMinor, currency);
  if (currency !== kennel.currency) return `${price} · needs a price in ${kennel.currency}`;
  return isActive ? price : `${price} · not on sale`;
}

function ProductList({ kennel, products }: { kennel: Kennel; products: Product[] }) {
  if (products.length === 0) {
    return (
      <EmptyState
        icon="shirt"
        title="No products yet"
        message="Add a membership or some merchandise to sell at check-in."
      />
    );
  }
  return (
    <Card>
      {products.map((product) => (
        <MenuRow
          key={product.id}
          icon={product.kind === 'membership' ? 'ribbon' : 'shirt'}
          title={product.name}
          subtitle={describeProduct(product, kennel)}
          onPress={() => router.push(`/kennel/${kennel.id}/product?productId=${product.id}`)}
        />
      ))}
    </Card>
  );
}

export function ProductsScreen({ kennel }: { kennel: Kennel }) {
  return (
    <Screen
      title="Products"
      footer={
        <Button
          label="Add a product"
          icon="add"
          onPress={() => router.push(`/kennel/${kennel.id}/product`)}
        />
      }
    >
      <RemoteView remote={useProducts(kennel.id)} subject="the products">
        {(products) => <ProductList kennel={kennel} products={products} />}
      </RemoteView>
    </Screen>
  );
}
