import type { AppFeature } from '@/platform/feature';
import { AccountDeletionWatcher } from './AccountDeletionWatcher';
import { watchSignedOutAccounts } from './local-account-data';

export const accountFeature: AppFeature = { setUp: watchSignedOutAccounts, Overlay: AccountDeletionWatcher };
