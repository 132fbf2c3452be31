import { zodResolver } from '@hookform/resolvers/zod';
import type { Kennel } from '@packhorn/domain/kennels/kennel';
import { formatAmountInput } from '@packhorn/domain/money/currency';
import {
  createProductFormSchema,
  deleteProductEndpoint,
  type Product,
  saveProductEndpoint,
} from '@packhorn/domain/products/product';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { askConfirmation } from '@/components/ui/confirm';
import { DocumentScreen } from '@/components/ui/DocumentScreen';
import { ErrorText } from '@/components/ui/ErrorText';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Segments } from '@/components/ui/Segments';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { goBack } from '@/components/ui/TopBar';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { callApi } from '@/platform/firebase/call-api';
import { mapRemote } from '@/platform/firebase/remote';
import { useAction } from '@/platform/use-action';
import { EditorScreen } from '../officers/EditorScreen';
import { useProducts } from './use-products';

const KINDS = [
  { value: 'merch', label: 'Merchandise' },
  { value: 'membership', label: 'Membership' },
] as const;

function ProductEditor({ kennel, product }: { kennel: Kennel; product?: Product }) {
  const { currency } = kennel;
  const [productId] = useState(() => product?.id ?? randomUUID());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createProductFormSchema(currency)),
    defaultValues: {
      name: product?.name ?? '',
      kind: product?.kind ?? 'merch',
      priceMinor: product?.currency === currency ? formatAmountInput(product.priceMinor, currency) : '',
      isActive: product?.isActive ?? true,
    },
  });
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const { value: isActive, onChange: setIsActive } = useController({ control, name: 'isActive' }).field;
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  const save = useAction(
    handleSubmit(async (fields) => {
      await callApi(saveProductEndpoint, { ...fields, productId, kennelId: kennel.id });
      disableDiscardGuard();
      goBack();
    }),
  );
  const deletion = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Delete this product?',
      message: 'Past sales of it stay on record.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callApi(deleteProductEndpoint, { productId });
    disableDiscardGuard();
    goBack();
  });

  return (
    <EditorScreen title={product ? 'Edit product' : 'New product'} save={save}>
      <FormTextField control={control} name="name" label="Name" />
      <FormTextField control={control} name="priceMinor" label={`Price (${currency})`} inputMode="decimal" />
      <Field label="Kind" hint={kind === 'membership' ? 'Whoever pays for it becomes a member.' : undefined}>
        <Segments options={KINDS} value={kind} onChange={setKind} />
      </Field>
      <SwitchRow title="On sale" subtitle="Offered at check-in." value={isActive} onChange={setIsActive} />
      <ErrorText message={deletion.errorMessage} />
      {product && (
        <Button
          variant="delete"
          label="Delete product"
          isPending={deletion.isPending}
          onPress={deletion.run}
        />
      )}
    </EditorScreen>
  );
}

/** Creates a product, or edits the one with `productId`. */
export function ProductEditorScreen({ kennel, productId }: { kennel: Kennel; productId?: string }) {
  const product = mapRemote(
    useProducts(kennel.id),
    (products) => products.find(({ id }) => id === productId) ?? null,
  );
  if (!productId) return <ProductEditor kennel={kennel} />;
  return (
    <DocumentScreen remote={product} title="Product">
      {(data) => <ProductEditor kennel={kennel} product={data} />}
    </DocumentScreen>
  );
}
