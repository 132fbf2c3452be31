import { runSchema } from '@packhorn/domain/runs/run';
import { packMemberSchema } from '@packhorn/domain/tracking/pack-member';
import { trackChunkSchema } from '@packhorn/domain/tracking/track-chunk';
import {
  type CollectionReference,
  type DocumentReference,
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { parseDocument, readDocument } from '../platform/documents';
import { deleteStalePackDocument } from './pack-lease';

/** Keeps the longer version when a chunk exists in both collections. */
async function moveChunks(
  transaction: Transaction,
  sources: DocumentReference[],
  target: CollectionReference,
): Promise<void> {
  const sourceSnapshots = await transaction.getAll(...sources);
  const targetSnapshots = await transaction.getAll(...sources.map(({ id }) => target.doc(id)));
  sourceSnapshots.forEach((snapshot, index) => {
    const chunk = parseDocument(snapshot, trackChunkSchema);
    if (!chunk) return;
    const { id, ...fields } = chunk;
    const stored = parseDocument(targetSnapshots[index], trackChunkSchema);
    const supersedesStored =
      !stored || (stored.activity !== 'finished' && chunk.points.startsWith(stored.points));
    if (supersedesStored)
      transaction.set(target.doc(id), { ...fields, uploadedAt: FieldValue.serverTimestamp() });
    transaction.delete(snapshot.ref);
  });
}

/** The `startAt` from which the pack may see the user's chunks, or null when it may see none. */
async function readPublicFrom(
  runReference: DocumentReference,
  userId: string,
  transaction?: Transaction,
): Promise<number | null> {
  const [run, packMember] = await Promise.all([
    readDocument(runReference, runSchema, transaction),
    readDocument(runReference.collection('packMembers').doc(userId), packMemberSchema, transaction),
  ]);
  const isPublic = run && packMember?.hasTracked && !run.concealedHareIds.includes(userId);
  return isPublic ? (packMember.publicFrom ?? 0) : null;
}

/** Moves a user's chunks between `trackPoints` and `privateTrackPoints` to match who may see them. Idempotent. */
export async function updateTrackVisibility(db: Firestore, runId: string, userId: string): Promise<void> {
  const runReference = db.doc(`runs/${runId}`);
  const publicChunks = runReference.collection('trackPoints');
  const privateChunks = runReference.collection('privateTrackPoints');
  const publicFrom = await readPublicFrom(runReference, userId);
  const [source, target] =
    publicFrom === null ? [publicChunks, privateChunks] : [privateChunks, publicChunks];

  const { docs } = await source.where('userId', '==', userId).select('startAt').get();
  const references = docs.filter((chunk) => chunk.get('startAt') >= (publicFrom ?? 0)).map(({ ref }) => ref);
  if (references.length === 0) return;

  await db.runTransaction(async (transaction) => {
    // A concurrent change of visibility raises its own event.
    const isUnchanged = (await readPublicFrom(runReference, userId, transaction)) === publicFrom;
    if (isUnchanged) await moveChunks(transaction, references, target);
  });
  if (publicFrom === null) await deleteStalePackDocument(db, runId);
}
