import { idSchema } from '@packhorn/domain/ids';
import { type Run, runSchema } from '@packhorn/domain/runs/run';
import { type LinkKind, linkSchema } from '@packhorn/domain/share/link';
import type { Firestore } from 'firebase-admin/firestore';
import { readDocument } from '../platform/documents';
import { createSecret } from '../platform/secret';

export function getOrCreateLinkToken(db: Firestore, runId: string, kind: LinkKind): Promise<string> {
  const reference = db.doc(`runs/${runId}/links/${kind}`);
  return db.runTransaction(async (transaction) => {
    const link = await readDocument(reference, linkSchema, transaction);
    if (link) return link.token;
    const token = createSecret();
    transaction.create(reference, { token });
    return token;
  });
}

/** Resolves to null unless `token` belongs to a link of that kind. */
export async function findLinkedRun(db: Firestore, kind: LinkKind, token: string): Promise<Run | null> {
  if (!idSchema.safeParse(token).success) return null;
  const { docs } = await db.collectionGroup('links').where('token', '==', token).get();
  const runReference = docs.find((link) => link.id === kind)?.ref.parent.parent;
  return runReference ? readDocument(runReference, runSchema) : null;
}
