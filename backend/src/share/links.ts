import { idSchema } from '@packhorn/domain/ids';
import { type Run, runSchema } from '@packhorn/domain/runs/run';
import { findLinkRefusal, type LinkKind, type LinkRefusal, linkSchema } from '@packhorn/domain/share/link';
import type { Firestore } from 'firebase-admin/firestore';
import { readDocument } from '../platform/documents';
import { createSecret } from '../platform/secret';
import { releaseConcealedHares } from '../trail/release-hares';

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
async function findLinkedRun(db: Firestore, kind: LinkKind, token: string): Promise<Run | null> {
  if (!idSchema.safeParse(token).success) return null;
  const { docs } = await db.collectionGroup('links').where('token', '==', token).get();
  const runReference = docs.find((link) => link.id === kind)?.ref.parent.parent;
  return runReference ? readDocument(runReference, runSchema) : null;
}

/** Resolves to the run behind a valid link. If that run has finished by time alone, its hares are released first. */
export async function openLink(
  db: Firestore,
  kind: LinkKind,
  token: string,
  now: number,
): Promise<{ status: 'open'; run: Run } | LinkRefusal> {
  const run = await findLinkedRun(db, kind, token);
  if (!run) return { status: 'unknown' };
  const refusal = findLinkRefusal(kind, run, now);
  if (refusal) return refusal;
  const hasConcealedHares = run.concealedHareIds.length > 0;
  return { status: 'open', run: hasConcealedHares ? await releaseConcealedHares(db, run, now) : run };
}
