import { getAccountDeletionPath } from '@packhorn/domain/account/account-deletion';
import { Image } from 'expo-image';
import { doc, getDocFromServer } from 'firebase/firestore';
import { z } from 'zod';
import { reportError } from '@/platform/crash-reports';
import { isOnline, useIsOnline } from '@/platform/network/connection';
import { getServices } from '@/platform/services';
import { useSession } from '@/platform/session';
import { files } from '@/platform/storage/files';
import { createStoredValue } from '@/platform/storage/stored-value';
import { deleteTemporaryFiles } from '@/platform/storage/temporary-files';
import { signOutUser } from '../sign-in/sign-out';

/** The users who have signed in on this phone, and so may have files on it. */
const localUserIds = createStoredValue('local-user-ids', z.array(z.string()), []);

/** Signs the user out if necessary, and deletes their files, unsent records included. */
export async function eraseLocalAccountData(userId: string): Promise<void> {
  const signedInUserId = useSession.getState().userId;
  // Signing out also stops tracking, which can outlast an expired sign-in.
  if (signedInUserId === userId || signedInUserId === null) await signOutUser(userId);
  files
    .list()
    .filter((name) => name.startsWith(`${userId}.`))
    .forEach(files.remove);
  deleteTemporaryFiles();
  await Image.clearDiskCache();
}

async function eraseIfAccountDeleted(userId: string): Promise<void> {
  const tombstone = await getDocFromServer(doc(getServices().firebase.db, getAccountDeletionPath(userId)));
  if (!tombstone.exists()) return;
  await eraseLocalAccountData(userId);
  localUserIds.set(localUserIds.get().filter((id) => id !== userId));
}

function checkLocalAccounts(): void {
  const { isRestored, userId } = useSession.getState();
  if (userId && !localUserIds.get().includes(userId)) localUserIds.set([...localUserIds.get(), userId]);
  if (!isRestored || !isOnline()) return;
  for (const signedOutUserId of localUserIds.get().filter((id) => id !== userId)) {
    eraseIfAccountDeleted(signedOutUserId).catch(reportError);
  }
}

/** Erases the files of an account that was deleted while the app was closed, or just before it was killed. */
export function watchSignedOutAccounts(): void {
  useSession.subscribe(checkLocalAccounts);
  useIsOnline.subscribe(checkLocalAccounts);
}
