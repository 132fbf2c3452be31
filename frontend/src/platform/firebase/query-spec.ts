import {
  collection,
  type DocumentSnapshot,
  type Firestore,
  getDocsFromServer,
  limit,
  orderBy,
  type OrderByDirection,
  type Query,
  query,
  type QueryConstraint,
  where,
  type WhereFilterOp,
} from 'firebase/firestore';
import type { z } from 'zod';

export const MAX_IN_FILTER_VALUES = 30;

/** A query as plain data, so that it can key a shared listener and be checked against the indexes. */
export interface QuerySpec<T> {
  collection: string;
  schema: z.ZodType<T>;
  where?: [field: string, operator: WhereFilterOp, value: unknown][];
  orderBy?: [field: string, direction: OrderByDirection][];
  limit?: number;
}

export interface DocumentSpec<T> {
  path: string;
  schema: z.ZodType<T>;
}

export function buildQuery<T>(db: Firestore, spec: QuerySpec<T>): Query {
  const constraints: QueryConstraint[] = [
    ...(spec.where ?? []).map((filter) => where(...filter)),
    ...(spec.orderBy ?? []).map((order) => orderBy(...order)),
    ...(spec.limit === undefined ? [] : [limit(spec.limit)]),
  ];
  return query(collection(db, spec.collection), ...constraints);
}

/** A document's `id` is its path segment; it is added on reading and is not stored as a field. */
export function parseSnapshot<T>(snapshot: DocumentSnapshot, schema: z.ZodType<T>): T {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

/** Rejects while offline, where `getDocs` would resolve with an empty cache. */
export async function fetchQuery<T>(db: Firestore, spec: QuerySpec<T>): Promise<T[]> {
  const { docs } = await getDocsFromServer(buildQuery(db, spec));
  return docs.map((snapshot) => parseSnapshot(snapshot, spec.schema));
}
