import { publishPackInputSchema } from '@packhorn/domain/tracking/endpoints';
import { HttpsError, onCall } from 'firebase-functions/https';
import { parseInput } from '../platform/api';
import { requirePackAccess } from '../platform/authorization';
import { requireRun } from '../platform/documents';
import type { BackendContext } from '../platform/services';
import { publishLargePack, PUBLISHER_TIMEOUT_SECONDS } from './pack-publisher';

/** Viewers start the publisher, so a pack that nobody watches costs no Function time. */
export function createPublishPackFunction(getContext: () => BackendContext) {
  return onCall({ timeoutSeconds: PUBLISHER_TIMEOUT_SECONDS, memory: '512MiB' }, async (request) => {
    if (!request.auth) throw new HttpsError('unauthenticated', 'Sign in to do this.');
    const context = getContext();
    const { runId } = parseInput(publishPackInputSchema, request.data);
    const isTvOfRun = request.auth.token.tvRunId === runId;
    if (!isTvOfRun) {
      const caller = { userId: request.auth.uid, email: null, isEmailVerified: false };
      await requirePackAccess({ ...context, caller, now: Date.now() }, await requireRun(context.db, runId));
    }
    await publishLargePack(context.db, runId);
  });
}
