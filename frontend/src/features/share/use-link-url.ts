import { idSchema } from '@packhorn/domain/ids';
import { getLinkTokenEndpoint, getLinkUrl, type LinkKind } from '@packhorn/domain/share/link';
import { useCallback } from 'react';
import { callApi } from '@/platform/firebase/call-api';
import type { Remote } from '@/platform/firebase/remote';
import { getServices } from '@/platform/services';
import { useUserId } from '@/platform/session';
import { createCacheEntry } from '@/platform/storage/cache';
import { useRequest } from '@/platform/use-request';

/** A token never changes, so it is kept on disk and the link can be shown again without a signal. */
export function useLinkUrl(runId: string, kind: LinkKind): Remote<string> {
  const userId = useUserId();
  const loadUrl = useCallback(async () => {
    const cacheEntry = createCacheEntry(userId, `${kind}-link-${runId}`, idSchema);
    const token = cacheEntry.read() ?? (await callApi(getLinkTokenEndpoint, { runId, kind }));
    cacheEntry.write(token);
    return getLinkUrl(getServices().settings.publicUrl, kind, token);
  }, [userId, runId, kind]);
  return useRequest(loadUrl);
}
