import { getMembershipId, type Membership, membershipSchema } from '@packhorn/domain/kennels/membership';
import { type Kennel, kennelSchema } from '@packhorn/domain/kennels/kennel';
import { type Run, runSchema } from '@packhorn/domain/runs/run';
import { type Profile, profileSchema } from '@packhorn/domain/users/user';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { z } from 'zod';

/** A document's `id` is its path segment; it is added on reading and is not stored as a field. */
export function parseDocument<T>(snapshot: DocumentSnapshot | undefined, schema: z.ZodType<T>): T | null {
  return snapshot?.exists ? schema.parse({ ...snapshot.data(), id: snapshot.id }) : null;
}

export async function readDocument<T>(
  reference: DocumentReference,
  schema: z.ZodType<T>,
  transaction?: Transaction,
): Promise<T | null> {
  return parseDocument(await (transaction ? transaction.get(reference) : reference.get()), schema);
}

export async function readQuery<T>(
  query: Query,
  schema: z.ZodType<T>,
  transaction?: Transaction,
): Promise<T[]> {
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs.map((snapshot) => schema.parse({ ...snapshot.data(), id: snapshot.id }));
}

export async function deleteQueryResults(query: Query): Promise<void> {
  const writer = query.firestore.bulkWriter();
  const { docs } = await query.select().get();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}

export async function requireRun(db: Firestore, runId: string, transaction?: Transaction): Promise<Run> {
  const run = await readDocument(db.doc(`runs/${runId}`), runSchema, transaction);
  if (!run) throw new HttpsError('not-found', 'This run no longer exists.');
  return run;
}

export async function requireKennel(
  db: Firestore,
  kennelId: string,
  transaction?: Transaction,
): Promise<Kennel> {
  const kennel = await readDocument(db.doc(`kennels/${kennelId}`), kennelSchema, transaction);
  if (!kennel) throw new HttpsError('not-found', 'This kennel is no longer listed.');
  return kennel;
}

export function readProfile(
  db: Firestore,
  userId: string,
  transaction?: Transaction,
): Promise<Profile | null> {
  return readDocument(db.doc(`users/${userId}`), profileSchema, transaction);
}

export function readMembership(
  db: Firestore,
  kennelId: string,
  userId: string,
  transaction?: Transaction,
): Promise<Membership | null> {
  return readDocument(
    db.doc(`memberships/${getMembershipId(kennelId, userId)}`),
    membershipSchema,
    transaction,
  );
}
