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
  // Auth comes first, or a call made in the same tick would carry no token.
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app);
  return {
    auth,
    db: getFirestore(app),
    functions,
    functionsUrl: `https://${functions.region}-${options.projectId}.cloudfunctions.net`,
  };
}
