import { RUN_MAX_DURATION_MS } from '@packhorn/domain/constants';
import { getRsvpId } from '@packhorn/domain/runs/rsvp';
import { runSchema } from '@packhorn/domain/runs/run';
import { isUpcoming } from '@packhorn/domain/runs/run-status';
import { FieldValue } from 'firebase-admin/firestore';
import type { RequestContext } from '../platform/api';
import { readQuery } from '../platform/documents';

/** Deletes the user's RSVPs to the kennel's unfinished runs, and removes the user from their hares. */
export async function removeFromUpcomingRuns(
  { db, now }: RequestContext,
  kennelId: string,
  userId: string,
): Promise<void> {
  const runs = await readQuery(
    db
      .collection('runs')
      .where('kennelId', '==', kennelId)
      .where('startAt', '>', now - RUN_MAX_DURATION_MS),
    runSchema,
  );
  const batch = db.batch();
  for (const run of runs.filter((candidate) => isUpcoming(candidate, now))) {
    batch.delete(db.doc(`rsvps/${getRsvpId(run.id, userId)}`));
    // `concealedHareIds` keeps the user, because publishing their track would reveal a hidden trail.
    if (run.hareIds.includes(userId)) {
      batch.update(db.doc(`runs/${run.id}`), { hareIds: FieldValue.arrayRemove(userId) });
    }
  }
  await batch.commit();
}
