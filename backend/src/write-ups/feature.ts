import { saveKennelSettingsEndpoint } from '@packhorn/domain/write-ups/kennel-settings';
import {
  draftWriteUpEndpoint,
  saveWriteUpEndpoint,
  sendWriteUpEndpoint,
} from '@packhorn/domain/write-ups/write-up';
import { requireManagedRun } from '../officers/require-managed-run';
import { createHandler } from '../platform/api';
import { requireRole } from '../platform/authorization';
import type { BackendFeature } from '../platform/feature';
import { draftWriteUp } from './draft-write-up';
import { sendWriteUp } from './send-write-up';
import { createUnsubscribeFunction } from './unsubscribe';

export const writeUpsFeature: BackendFeature = {
  handlers: [
    createHandler(saveKennelSettingsEndpoint, async ({ kennelId, ...settings }, context) => {
      await requireRole(context, kennelId, 'admin');
      await context.db.doc(`kennelSettings/${kennelId}`).set(settings, { merge: true });
      return null;
    }),
    createHandler(draftWriteUpEndpoint, async ({ runId, notes }, context) =>
      draftWriteUp(context, await requireManagedRun(context, runId, 'admin'), notes),
    ),
    createHandler(saveWriteUpEndpoint, async ({ runId, text }, context) => {
      await requireManagedRun(context, runId, 'admin');
      await context.db.doc(`writeUps/${runId}`).set({ final: text, savedAt: context.now }, { merge: true });
      return null;
    }),
    createHandler(sendWriteUpEndpoint, async ({ runId }, context) =>
      sendWriteUp(context, await requireManagedRun(context, runId, 'admin')),
    ),
  ],
  createFunctions: (getContext) => ({ unsubscribe: createUnsubscribeFunction(getContext) }),
};
