import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { create } from 'zustand';
import { OfflineError } from '../errors';
import { getServices } from '../services';

export const useIsOnline = create<boolean>(() => true);
export const isOnline = (): boolean => useIsOnline.getState();

/** Fails at once, where a request would otherwise wait for its timeout. */
export function requireOnline(): void {
  if (!isOnline()) throw new OfflineError('No network is connected.');
}

/** On a phone Firestore gets no "online" event and backs off for up to 60 s; cycling its network resets that. */
export async function reconnectFirestore(): Promise<void> {
  const { db } = getServices().firebase;
  await disableNetwork(db);
  if (isOnline()) await enableNetwork(db);
}

export async function setConnected(isConnected: boolean): Promise<void> {
  if (isConnected === isOnline()) return;
  useIsOnline.setState(isConnected, true);
  await reconnectFirestore();
}

/** Polls the network state, because change events are not delivered while the app is suspended. */
export async function refreshConnection(): Promise<void> {
  await setConnected(await getServices().network.isConnected());
}
