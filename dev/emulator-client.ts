import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseClient } from '@/platform/firebase/client';
import { createFirebaseClient } from '@/platform/firebase/create-client';
import { type Addresses, PROJECT_ID } from './addresses';

export function createEmulatorClient(
  { host, ports, urls }: Addresses,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const client = createFirebaseClient({ projectId: PROJECT_ID, apiKey: 'emulator' }, persistence, appName);
  connectAuthEmulator(client.auth, urls.auth, { disableWarnings: true });
  connectFirestoreEmulator(client.db, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return { ...client, functionsUrl: `${urls.functions}/${PROJECT_ID}/${client.functions.region}` };
}
