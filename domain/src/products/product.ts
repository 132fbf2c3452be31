import { z } from 'zod';
import type { Endpoint } from '../api';
import { idSchema } from '../ids';
import { currencySchema, minorAmountSchema } from '../money/currency';
import { createAmountInputSchema } from '../payments/amount-input';
import { ITEM_NAME_MAX_LENGTH } from '../payments/charge';

export const MAX_PRODUCTS_PER_KENNEL = 100;

const productFieldsSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give it a name.')
    .max(ITEM_NAME_MAX_LENGTH, `Keep it to ${ITEM_NAME_MAX_LENGTH} characters.`),
  kind: z.enum(['membership', 'merch']),
  priceMinor: minorAmountSchema.positive('Enter a price above zero.'),
  isActive: z.boolean(),
});

/** `products/{uuid}`. `currency` is the kennel's at the time of saving. */
export const productSchema = productFieldsSchema.extend({
  id: idSchema,
  kennelId: idSchema,
  currency: currencySchema,
});
export type Product = z.infer<typeof productSchema>;

export function createProductFormSchema(currency: string) {
  return productFieldsSchema.extend({
    priceMinor: createAmountInputSchema(currency).pipe(productFieldsSchema.shape.priceMinor),
  });
}

export const saveProductEndpoint = {
  name: 'saveProduct',
  input: productFieldsSchema.extend({ productId: idSchema, kennelId: idSchema }),
  output: z.null(),
} satisfies Endpoint;

export const deleteProductEndpoint = {
  name: 'deleteProduct',
  input: z.object({ productId: idSchema }),
  output: z.null(),
} satisfies Endpoint;
