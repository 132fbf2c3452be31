import { signOut } from 'firebase/auth';
import { flushOutboxWithin } from '@/platform/outbox/background-flush';
import { getServices } from '@/platform/services';
import { clearUserCache } from '@/platform/storage/cache';
import { stopTracking } from '../tracking/tracking-session';
import { pauseTrailRecording } from '../trail/trail-recording';

const FLUSH_TIMEOUT_MS = 2_000;

/** Keeps the user's outbox, which is sent at their next sign-in. */
export async function signOutUser(userId: string): Promise<void> {
  await stopTracking();
  await pauseTrailRecording();
  await flushOutboxWithin(FLUSH_TIMEOUT_MS);
  await signOut(getServices().firebase.auth);
  clearUserCache(userId);
}
