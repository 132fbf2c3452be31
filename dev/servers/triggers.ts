import type { Addresses } from '../addresses';

/** Turns the emulated Firestore triggers on or off, so that bulk writes do not raise an event each. */
export async function setTriggersEnabled({ urls }: Addresses, isEnabled: boolean): Promise<void> {
  await fetch(`${urls.hub}/functions/${isEnabled ? 'enable' : 'disable'}BackgroundTriggers`, {
    method: 'PUT',
  });
}
