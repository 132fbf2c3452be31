import type { TvSessionResponse } from '@packhorn/domain/share/tv-session';
import type { BackendContext } from '../platform/services';
import { getOrCreateLinkToken, openLink } from './links';

/** Trades a TV link's token for a custom token. The security rules end its access when the link expires. */
export async function createTvSession(
  { db, auth }: BackendContext,
  token: string,
): Promise<TvSessionResponse> {
  const link = await openLink(db, 'tv', token, Date.now());
  if (link.status !== 'open') return link;

  const { run } = link;
  const [customToken, followToken] = await Promise.all([
    auth.createCustomToken(`tv-${run.id}`, { tvRunId: run.id }),
    getOrCreateLinkToken(db, run.id, 'follow'),
  ]);
  return { status: 'open', runId: run.id, customToken, followToken, serverTime: Date.now() };
}
