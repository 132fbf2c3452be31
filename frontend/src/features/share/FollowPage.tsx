import { MINUTE_MS, SECOND_MS } from '@packhorn/domain/constants';
import { getSharedRunPath, SHARE_REFRESH_INTERVAL_MS } from '@packhorn/domain/share/following';
import type { SharedRunResponse } from '@packhorn/domain/share/shared-run';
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
    const { status, json } = await fetchJson(getSharedRunPath(token), {}, REQUEST_TIMEOUT_MS);
    if (status >= 500) throw new Error(`The sharedRun function responded with status ${status}.`);
    // The server validates this response; zod would be a third of the page's size.
    return json as SharedRunResponse;
  }, [token]);
  const { data: response, hasFailed } = usePolling(fetchSharedRun, getPollDelayMs);

  if (!response) return <LinkPendingView isDisconnected={hasFailed} />;
  if (response.status !== 'open') return <LinkRefusalView refusal={response} />;
  return <FollowView sharedRun={response} isDisconnected={hasFailed} />;
}
