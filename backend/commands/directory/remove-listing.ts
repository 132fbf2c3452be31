import { runSchema } from '@packhorn/domain/runs/run';
import { getRunStatus } from '@packhorn/domain/runs/run-status';
import { UserError } from '@packhorn/domain/user-error';
import type { Firestore } from 'firebase-admin/firestore';
import { indexKennel } from '../../src/directory/directory-index';
import { deleteQueryResults, readQuery } from '../../src/platform/documents';
import { listingIdentitiesSchema } from './import-listings';

async function cancelPlannedRuns(db: Firestore, kennelId: string, now: number): Promise<void> {
  const runs = await readQuery(
    db.collection('runs').where('kennelId', '==', kennelId).where('startAt', '>', now),
    runSchema,
  );
  for (const run of runs) {
    if (getRunStatus(run, now) === 'planned') await db.doc(`runs/${run.id}`).update({ cancelledAt: now });
  }
}

/**
 * Past runs and the kennel's symbols stay, because they are part of people's histories and replays.
 * The kennel document goes last, so that an interrupted removal can be run again.
 */
export async function removeListing(
  db: Firestore,
  kennelId: string,
  { isForced }: { isForced: boolean },
): Promise<void> {
  const kennel = await db.doc(`kennels/${kennelId}`).get();
  if (!kennel.exists) throw new UserError(`No kennel has the id "${kennelId}".`);
  if (kennel.get('isClaimed') && !isForced)
    throw new UserError(`Kennel "${kennelId}" has an admin. Add --force to remove it with its memberships.`);

  const now = Date.now();
  await db
    .doc(`removedListings/${kennelId}`)
    .set({ ...listingIdentitiesSchema.parse(kennel.data()), removedAt: now });
  await Promise.all([
    db.doc(`kennelInvites/${kennelId}`).delete(),
    db.doc(`kennelSettings/${kennelId}`).delete(),
    deleteQueryResults(db.collection('memberships').where('kennelId', '==', kennelId)),
    deleteQueryResults(db.collection('kennelClaims').where('kennelId', '==', kennelId)),
    deleteQueryResults(db.collection('reports').where('target.kennelId', '==', kennelId)),
    cancelPlannedRuns(db, kennelId, now),
  ]);
  await kennel.ref.delete();
  await indexKennel(db, kennelId);
}
