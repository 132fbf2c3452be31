import type { Remote } from '@/platform/firebase/remote';

/** Lets check-in start without a list that was never cached. The server resolves any resulting duplicate. */
export function treatOfflineAsEmpty<T>(remote: Remote<T[]>): Remote<T[]> {
  return remote.status === 'offline' ? { ...remote, status: 'ready', data: [] } : remote;
}
