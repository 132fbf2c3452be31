import { formatAmountInput } from '@packhorn/domain/money/currency';
import { createAmountInputSchema } from '@packhorn/domain/payments/amount-input';
import { type Charge, MAX_ITEMS_PER_PAYMENT, sumAmounts } from '@packhorn/domain/payments/charge';
import { isFeeDue, listLineItems } from '@packhorn/domain/payments/line-items';
import type { Product } from '@packhorn/domain/products/product';
import type { Run } from '@packhorn/domain/runs/run';
import { useState } from 'react';

export type Cart = ReturnType<typeof useCart>;

/** What one person is about to pay for. It starts with the run fee, unless `charges` already cover it. */
export function useCart(run: Run, products: Product[], charges: Charge[]) {
  const [isFeeSelected, setIsFeeSelected] = useState(true);
  const [editedFeeText, setFeeText] = useState<string | null>(null);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const includesFee = isFeeSelected && isFeeDue(run, charges);
  const feeText = editedFeeText ?? formatAmountInput(run.feeMinor, run.currency);
  const fee = createAmountInputSchema(run.currency).safeParse(includesFee ? feeText : '');
  const selectedProducts = products.filter(({ id }) => selectedIds.includes(id));
  const items = listLineItems(fee.data ?? 0, selectedProducts);
  const hasTooManyItems = items.length > MAX_ITEMS_PER_PAYMENT;

  return {
    isFeeDue: isFeeDue(run, charges),
    includesFee,
    feeText,
    feeErrorMessage: fee.error?.issues[0]?.message,
    hasCustomFee: includesFee && fee.data !== run.feeMinor,
    productIds: selectedProducts.map(({ id }) => id),
    items,
    totalMinor: sumAmounts(items),
    hasTooManyItems,
    isPayable: fee.success && items.length > 0 && !hasTooManyItems,
    setFeeText,
    toggleFee: () => setIsFeeSelected(!isFeeSelected),
    toggleProduct: (productId: string) =>
      setSelectedIds((ids) =>
        ids.includes(productId) ? ids.filter((id) => id !== productId) : [...ids, productId],
      ),
  };
}
