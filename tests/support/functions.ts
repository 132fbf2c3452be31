import { setLogLevel } from 'firebase/firestore';
import { afterAll } from 'vitest';
import { callEndpoint } from '@/platform/firebase/client';
import { connectClient, disconnectClient } from '../../dev/servers/clients';
import { environment } from './backend';

setLogLevel('silent');

const clientsByUserId = new Map();

afterAll(async () => {
  for (const client of clientsByUserId.values()) await disconnectClient(await client);
});

/** The app's Firebase client, signed in as `user`, or signed out for null. */
export function getClient(user) {
  const userId = user?.id ?? null;
  if (!clientsByUserId.has(userId)) clientsByUserId.set(userId, connectClient(environment, userId));
  return clientsByUserId.get(userId);
}

export async function callAs(user, endpoint, input) {
  return callEndpoint(await getClient(user), endpoint, input);
}
