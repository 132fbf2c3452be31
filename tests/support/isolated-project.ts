import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createId } from '../../dev/seed/builders';
import { createFactory } from '../../dev/seed/factory';
import { admin } from './backend';

/** An empty Firestore project on the test emulator, in which no trigger fires. */
export function createIsolatedProject() {
  const projectId = createId('demo-isolated-');
  const db = getFirestore(initializeApp({ projectId }, projectId));
  return { projectId, db, factory: createFactory({ db, auth: admin.auth }) };
}
