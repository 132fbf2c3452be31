import { deleteAccountEndpoint } from '@packhorn/domain/account/account-deletion';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { createHandler } from '../platform/api';
import type { BackendFeature } from '../platform/feature';
import { eraseAccount } from './erase-account';
import { requestAccountDeletion } from './request-account-deletion';

export const accountFeature: BackendFeature = {
  // A retry after a lost response must succeed.
  handlers: [{ ...createHandler(deleteAccountEndpoint, requestAccountDeletion), allowsDeletedAccount: true }],
  createFunctions: (getContext) => ({
    onAccountDeletionRequested: onDocumentCreated(
      { document: 'accountDeletions/{userId}', retry: true, timeoutSeconds: 540, memory: '512MiB' },
      ({ params }) => eraseAccount(getContext(), params.userId),
    ),
  }),
};
