import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseClient } from './client';

export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const app = initializeApp(options, appName);
  const functions = getFunctions(app);
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions,
    functionsUrl: `https://${functions.region}-${options.projectId}.cloudfunctions.net`,
  };
}
