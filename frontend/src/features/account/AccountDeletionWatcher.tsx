import { accountDeletionSchema, getAccountDeletionPath } from '@packhorn/domain/account/account-deletion';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { showToast } from '@/components/ui/toast';
import { reportError } from '@/platform/crash-reports';
import { useDocument } from '@/platform/firebase/use-live-data';
import { useUserId } from '@/platform/session';
import { eraseLocalAccountData } from './local-account-data';

export async function closeDeletedAccount(userId: string): Promise<void> {
  await eraseLocalAccountData(userId);
  router.dismissTo('/');
  showToast('Your account has been deleted.');
}

/** Signs this phone out when its account is deleted, on any device. */
export function AccountDeletionWatcher() {
  const userId = useUserId();
  const tombstone = useDocument({ path: getAccountDeletionPath(userId), schema: accountDeletionSchema });
  const isDeleted = Boolean(tombstone.data);
  useEffect(() => {
    if (isDeleted) closeDeletedAccount(userId).catch(reportError);
  }, [isDeleted, userId]);
  return null;
}
