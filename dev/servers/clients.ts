import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { getApps, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import type { FirebaseClient } from '@/platform/firebase/client';
import { type Addresses, PROJECT_ID } from '../addresses';
import { getTestEmail, TEST_PASSWORD } from '../demo';
import { createEmulatorClient } from '../emulator-client';
import { OFFLINE_VARIABLES } from './environment';

export interface AdminClient {
  db: Firestore;
  auth: Auth;
}

/** The Admin SDK, which bypasses the rules. A process can reach only one set of emulators. */
export function connectAdmin({ host, ports }: Addresses): AdminClient {
  Object.assign(process.env, OFFLINE_VARIABLES, {
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
  });
  const app = getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });
  return { db: getFirestore(app), auth: getAuth(app) };
}

/** The app's own client, subject to the rules. A null `userId` stays signed out. */
export async function connectClient(addresses: Addresses, userId: string | null): Promise<FirebaseClient> {
  const client = createEmulatorClient(addresses, inMemoryPersistence, randomUUID());
  if (userId) await signInWithEmailAndPassword(client.auth, getTestEmail(userId), TEST_PASSWORD);
  return client;
}

export function disconnectClient(client: FirebaseClient): Promise<void> {
  return deleteApp(client.db.app);
}
