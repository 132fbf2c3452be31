import { getRecordingsEndpoint } from '@packhorn/domain/replay/recording';
import { getLinkTokenEndpoint } from '@packhorn/domain/share/link';
import type { SharedRunResponse } from '@packhorn/domain/share/shared-run';
import { tvSessionRequestSchema } from '@packhorn/domain/share/tv-session';
import { onRequest } from 'firebase-functions/https';
import { createHandler } from '../platform/api';
import { requirePackAccess, requireRole } from '../platform/authorization';
import { requireRun } from '../platform/documents';
import type { BackendFeature } from '../platform/feature';
import type { BackendContext } from '../platform/services';
import { releaseConcealedHares } from '../trail/release-hares';
import { getOrCreateLinkToken } from './links';
import { readRecordings } from './recordings';
import { createSharedRunReader, type SharedRunReader } from './shared-run-reader';
import { createTvSession } from './tv-session';

const HTTP_STATUSES: Record<SharedRunResponse['status'], number> = {
  open: 200,
  notYet: 403,
  unknown: 404,
  expired: 410,
  cancelled: 410,
};
/** Hosting's CDN answers most followers; browsers always ask again. */
const SHARED_RUN_CACHE_CONTROL = 'public, max-age=0, s-maxage=5';
/** The cache is per instance, so followers are kept on as few instances as possible. */
const SHARED_RUN_OPTIONS = { concurrency: 1_000, memory: '1GiB' } as const;

const getLinkToken = createHandler(getLinkTokenEndpoint, async ({ runId, kind }, context) => {
  const run = await requireRun(context.db, runId);
  if (kind === 'tv') await requireRole(context, run.kennelId, 'admin');
  else await requirePackAccess(context, run);
  return getOrCreateLinkToken(context.db, runId, kind);
});

const getRecordings = createHandler(getRecordingsEndpoint, async ({ runId }, context) => {
  const { db, now } = context;
  const run = await requireRun(db, runId);
  await requirePackAccess(context, run);
  return readRecordings(db, await releaseConcealedHares(db, run, now), now);
});

function createSharedRunFunction(getContext: () => BackendContext) {
  let readSharedRun: SharedRunReader | undefined;
  return onRequest(SHARED_RUN_OPTIONS, async (request, response) => {
    readSharedRun ??= createSharedRunReader(getContext().db);
    const body = await readSharedRun(request.path.split('/').at(-1) ?? '', Date.now());
    response.set('Cache-Control', body.status === 'open' ? SHARED_RUN_CACHE_CONTROL : 'no-store');
    response.status(HTTP_STATUSES[body.status]).json(body);
  });
}

function createTvSessionFunction(getContext: () => BackendContext) {
  return onRequest(async (request, response) => {
    const token = tvSessionRequestSchema.safeParse(request.body).data?.token ?? '';
    const body = await createTvSession(getContext(), token);
    response.set('Cache-Control', 'no-store').status(HTTP_STATUSES[body.status]).json(body);
  });
}

export const shareFeature: BackendFeature = {
  handlers: [getLinkToken, getRecordings],
  createFunctions: (getContext) => ({
    sharedRun: createSharedRunFunction(getContext),
    tvSession: createTvSessionFunction(getContext),
  }),
};
