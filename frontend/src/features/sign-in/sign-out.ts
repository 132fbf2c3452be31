import { signOut } from 'firebase/auth';
import { getServices } from '@/platform/services';
import { clearUserCache } from '@/platform/storage/cache';

/** Keeps the user's outbox, which is sent at their next sign-in. */
export async function signOutUser(userId: string): Promise<void> {
  await signOut(getServices().firebase.auth);
  clearUserCache(userId);
}
