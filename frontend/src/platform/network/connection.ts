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
export async function reconnectFirestore(isConnected = isOnline()): Promise<void> {
  const { db } = getServices().firebase;
  // Both calls enter the SDK's queue in one tick, so that no read runs between them and fails.
  await Promise.all([disableNetwork(db), isConnected && enableNetwork(db)]);
}

export async function setConnected(isConnected: boolean): Promise<void> {
  if (isConnected === isOnline()) return;
  // Started first, so that the reads which the new state triggers queue behind it.
  const reconnection = reconnectFirestore(isConnected);
  useIsOnline.setState(isConnected, true);
  await reconnection;
}

/** Polls the network state, because change events are not delivered while the app is suspended. */
export async function refreshConnection(): Promise<void> {
  await setConnected(await getServices().network.isConnected());
}
