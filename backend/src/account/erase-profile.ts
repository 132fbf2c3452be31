import { redactName } from '@packhorn/domain/account/redact-name';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { readProfile } from '../platform/documents';

function redactFields(reference: DocumentReference, fieldNames: string[], hashName: string): Promise<void> {
  return reference.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    for (const fieldName of fieldNames) {
      const text: string | undefined = snapshot.get(fieldName);
      if (text?.includes(hashName)) transaction.update(reference, fieldName, redactName(text, hashName));
    }
  });
}

/** The drafter names a run's hares in its write-up. The profile is deleted last, because a retry needs the name. */
export async function eraseProfile(db: Firestore, userId: string): Promise<void> {
  await db.doc(`userSettings/${userId}`).delete();
  const profile = await readProfile(db, userId);
  if (!profile) return;
  const haredRuns = await db.collection('runs').where('hareIds', 'array-contains', userId).select().get();
  for (const { id: runId } of haredRuns.docs) {
    await redactFields(db.doc(`writeUpDrafts/${runId}`), ['notes', 'draft'], profile.hashName);
    await redactFields(db.doc(`writeUps/${runId}`), ['final'], profile.hashName);
  }
  await db.doc(`users/${userId}`).delete();
}
