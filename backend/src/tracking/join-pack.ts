import { MAX_TRACKERS_PER_RUN, PACK_JOIN_RADIUS_M } from '@packhorn/domain/constants';
import { getDistanceM } from '@packhorn/domain/geo/sphere';
import { runSchema } from '@packhorn/domain/runs/run';
import { getRunStatus } from '@packhorn/domain/runs/run-status';
import { isInPack, packMemberSchema } from '@packhorn/domain/tracking/pack-member';
import type { TrackChunk } from '@packhorn/domain/tracking/track-chunk';
import { decodeTrackPoints } from '@packhorn/domain/tracking/track-codec';
import type { Firestore } from 'firebase-admin/firestore';
import { readDocument, readMembership, readProfile } from '../platform/documents';

/** Lists the chunk's owner as a tracker if they are in the pack or near the start, and makes a planned run live. */
export async function joinPack(db: Firestore, runId: string, chunk: TrackChunk): Promise<void> {
  const { userId } = chunk;
  const runReference = db.doc(`runs/${runId}`);
  const packMembers = runReference.collection('packMembers');
  const packMember = await readDocument(packMembers.doc(userId), packMemberSchema);
  if (packMember?.hasTracked) return;

  const [run, profile] = await Promise.all([readDocument(runReference, runSchema), readProfile(db, userId)]);
  if (!run || !profile) return;
  const membership = await readMembership(db, run.kennelId, userId);
  const { start } = run;
  const isNearStart =
    start !== null &&
    decodeTrackPoints(chunk.points).some((point) => getDistanceM(start, point) <= PACK_JOIN_RADIUS_M);
  if (!isNearStart && !isInPack(run, { userId, membership, packMember })) return;

  const trackers = await packMembers.where('hasTracked', '==', true).count().get();
  if (trackers.data().count >= MAX_TRACKERS_PER_RUN) return;

  if (getRunStatus(run, chunk.startAt) === 'planned') await runReference.update({ startedAt: chunk.startAt });
  await packMembers
    .doc(userId)
    .set({ userId, hashName: profile.hashName, hasTracked: true }, { merge: true });
}
