import { findLinkRefusal } from '@packhorn/domain/share/link';
import type { TvSessionResponse } from '@packhorn/domain/share/tv-session';
import type { BackendContext } from '../platform/services';
import { findLinkedRun, getOrCreateLinkToken } from './links';

/** Trades a TV link's token for a custom token. The security rules end its access when the link expires. */
export async function createTvSession(
  { db, auth }: BackendContext,
  token: string,
): Promise<TvSessionResponse> {
  const run = await findLinkedRun(db, 'tv', token);
  if (!run) return { status: 'unknown' };
  const refusal = findLinkRefusal('tv', run, Date.now());
  if (refusal) return refusal;

  const [customToken, followToken] = await Promise.all([
    auth.createCustomToken(`tv-${run.id}`, { tvRunId: run.id }),
    getOrCreateLinkToken(db, run.id, 'follow'),
  ]);
  return { status: 'open', runId: run.id, customToken, followToken, serverTime: Date.now() };
}
