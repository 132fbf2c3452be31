import type { Product } from '../products/product';
import type { Run } from '../runs/run';
import { type Charge, isPaid, type LineItem } from './charge';

export function getFeeItem(amountMinor: number): LineItem {
  return { kind: 'fee', productId: null, name: 'Run fee', amountMinor };
}

export function getProductItem({ id, kind, name, priceMinor }: Product): LineItem {
  return { kind, productId: id, name, amountMinor: priceMinor };
}

/** The fee and the products as line items. A fee of zero adds no item. */
export function listLineItems(feeMinor: number, products: readonly Product[]): LineItem[] {
  return [...(feeMinor > 0 ? [getFeeItem(feeMinor)] : []), ...products.map(getProductItem)];
}

export function isOnSale(product: Product, run: Pick<Run, 'kennelId' | 'currency'>): boolean {
  return product.isActive && product.kennelId === run.kennelId && product.currency === run.currency;
}

export function hasPaidFee(charges: readonly Charge[]): boolean {
  return charges.some((charge) => charge.kind === 'fee' && isPaid(charge));
}

/** `charges` are one person's in the run. */
export function isFeeDue(run: Pick<Run, 'feeMinor'>, charges: readonly Charge[]): boolean {
  return run.feeMinor > 0 && !hasPaidFee(charges);
}
