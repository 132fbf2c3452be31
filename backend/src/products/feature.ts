import {
  deleteProductEndpoint,
  MAX_PRODUCTS_PER_KENNEL,
  productSchema,
  saveProductEndpoint,
} from '@packhorn/domain/products/product';
import { HttpsError } from 'firebase-functions/https';
import { createHandler } from '../platform/api';
import { requireRole } from '../platform/authorization';
import { readDocument, requireKennel } from '../platform/documents';
import type { BackendFeature } from '../platform/feature';

const saveProduct = createHandler(saveProductEndpoint, async ({ productId, ...fields }, context) => {
  const { db } = context;
  const { kennelId } = fields;
  await requireRole(context, kennelId, 'cashier');
  const { currency } = await requireKennel(db, kennelId);

  await db.runTransaction(async (transaction) => {
    const reference = db.doc(`products/${productId}`);
    const stored = await readDocument(reference, productSchema, transaction);
    if (stored && stored.kennelId !== kennelId) {
      throw new HttpsError('permission-denied', 'That product belongs to another kennel.');
    }
    if (!stored) {
      const products = await transaction.get(
        db.collection('products').where('kennelId', '==', kennelId).count(),
      );
      if (products.data().count >= MAX_PRODUCTS_PER_KENNEL) {
        throw new HttpsError(
          'out-of-range',
          `A kennel has at most ${MAX_PRODUCTS_PER_KENNEL} products. Delete one first.`,
        );
      }
    }
    transaction.set(reference, { ...fields, currency });
  });
  return null;
});

const deleteProduct = createHandler(deleteProductEndpoint, async ({ productId }, context) => {
  const reference = context.db.doc(`products/${productId}`);
  const product = await readDocument(reference, productSchema);
  if (!product) return null;
  await requireRole(context, product.kennelId, 'cashier');
  await reference.delete();
  return null;
});

export const productsFeature: BackendFeature = { handlers: [saveProduct, deleteProduct] };
