import { MINUTE_MS, SECOND_MS } from '@packhorn/domain/constants';
import {
  getSharedRunPath,
  SHARE_REFRESH_INTERVAL_MS,
  type SharedRunResponse,
  sharedRunResponseSchema,
} from '@packhorn/domain/share/shared-run';
import { useCallback } from 'react';
import { fetchJson } from '@/platform/network/fetch-json';
import { FollowView } from './FollowView';
import { LinkPendingView, LinkRefusalView } from './LinkRefusalView';
import { usePolling } from './use-polling';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

function getPollDelayMs(response: SharedRunResponse): number | null {
  if (response.status === 'open') return response.isFinished ? MINUTE_MS : SHARE_REFRESH_INTERVAL_MS;
  return response.status === 'notYet' ? MINUTE_MS / 2 : null;
}

/** The web page behind a share link. */
export function FollowPage({ token }: { token: string }) {
  const fetchSharedRun = useCallback(async () => {
    const { json } = await fetchJson(getSharedRunPath(token), {}, REQUEST_TIMEOUT_MS);
    return sharedRunResponseSchema.parse(json);
  }, [token]);
  const { data: response, hasFailed } = usePolling(fetchSharedRun, getPollDelayMs);

  if (!response) return <LinkPendingView isDisconnected={hasFailed} />;
  if (response.status !== 'open') return <LinkRefusalView refusal={response} />;
  return <FollowView sharedRun={response} isDisconnected={hasFailed} />;
}
