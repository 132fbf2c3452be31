import { MAX_TRACKERS_PER_RUN, PACK_JOIN_RADIUS_M } from '@packhorn/domain/constants';
import { getDistanceM } from '@packhorn/domain/geo/sphere';
import { type Run, runSchema } from '@packhorn/domain/runs/run';
import { getRunStatus } from '@packhorn/domain/runs/run-status';
import { isInPack, packMemberSchema } from '@packhorn/domain/tracking/pack-member';
import { decodeChunk, type TrackChunk, trackChunkSchema } from '@packhorn/domain/tracking/track-chunk';
import type { TrackingRefusalReason } from '@packhorn/domain/tracking/tracking-refusal';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { readDocument, readMembership, readProfile, readQuery } from '../platform/documents';

function isNearStart({ start }: Run, chunk: TrackChunk): boolean {
  return (
    start !== null && decodeChunk(chunk).some((point) => getDistanceM(start, point) <= PACK_JOIN_RADIUS_M)
  );
}

/** Counted outside a transaction, which would serialise a whole pack that starts at the same moment. */
async function isFull(runReference: DocumentReference): Promise<boolean> {
  const trackers = await runReference.collection('packMembers').where('hasTracked', '==', true).count().get();
  return trackers.data().count >= MAX_TRACKERS_PER_RUN;
}

/**
 * Lists a user with private chunks as a tracker if they are in the pack or near the start, and makes a planned
 * run live. Otherwise stores the reason for the refusal.
 */
export async function joinPack(db: Firestore, runId: string, userId: string): Promise<void> {
  const runReference = db.doc(`runs/${runId}`);
  const memberReference = runReference.collection('packMembers').doc(userId);
  const refusalReference = runReference.collection('trackingRefusals').doc(userId);
  const saveRefusal = async (reason: TrackingRefusalReason) =>
    void (await refusalReference.set({ userId, reason }));

  const packMember = await readDocument(memberReference, packMemberSchema);
  if (packMember?.hasTracked) return;
  const [run, profile, chunks] = await Promise.all([
    readDocument(runReference, runSchema),
    readProfile(db, userId),
    readQuery(runReference.collection('privateTrackPoints').where('userId', '==', userId), trackChunkSchema),
  ]);
  if (!run || !profile || chunks.length === 0) return;

  const membership = await readMembership(db, run.kennelId, userId);
  const publicChunks = isInPack(run, { userId, membership, packMember })
    ? chunks
    : chunks.filter((chunk) => isNearStart(run, chunk));
  if (publicChunks.length === 0) return saveRefusal(run.start ? 'tooFar' : 'noStart');
  if (!run.hareIds.includes(userId) && (await isFull(runReference))) return saveRefusal('full');

  const publicFrom = Math.min(...publicChunks.map((chunk) => chunk.startAt));
  const batch = db.batch();
  if (getRunStatus(run, publicFrom) === 'planned') batch.update(runReference, { startedAt: publicFrom });
  batch.set(
    memberReference,
    { userId, hashName: profile.hashName, hasTracked: true, publicFrom },
    { merge: true },
  );
  batch.delete(refusalReference);
  await batch.commit();
}
