import type { Firestore } from 'firebase-admin/firestore';

/** Lists users as trackers of a run, as the server does after their first chunk. */
export async function addTrackers(
  db: Firestore,
  runId: string,
  users: readonly { id: string; hashName: string }[],
): Promise<void> {
  const batch = db.batch();
  for (const { id, hashName } of users) {
    batch.set(
      db.doc(`runs/${runId}/packMembers/${id}`),
      { userId: id, hashName, hasTracked: true },
      { merge: true },
    );
  }
  await batch.commit();
}
