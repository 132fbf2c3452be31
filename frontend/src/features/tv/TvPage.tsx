import { SECOND_MS } from '@packhorn/domain/constants';
import { getMediaPath } from '@packhorn/domain/photos/media-path';
import { runSchema } from '@packhorn/domain/runs/run';
import { findLinkRefusal, getLinkUrl } from '@packhorn/domain/share/link';
import { TV_SESSION_PATH, type TvSession, tvSessionResponseSchema } from '@packhorn/domain/share/tv-session';
import { signInWithCustomToken } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import { useCallback, useMemo } from 'react';
import { getErrorCode } from '@/platform/errors';
import type { FirebaseClient } from '@/platform/firebase/client';
import { fetchJson } from '@/platform/network/fetch-json';
import { LinkPendingView, LinkRefusalView } from '../share/LinkRefusalView';
import { getBrowserDistanceUnit } from '../share/run-figures';
import { stopPolling, usePolling } from '../share/use-polling';
import { TvView } from './TvView';
import { useTvClock, useTvDocument } from './use-tv-sources';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

function TvSessionView({ db, session }: { db: Firestore; session: TvSession & { clockOffsetMs: number } }) {
  const { runId, followToken, clockOffsetMs } = session;
  const getNow = useCallback(() => Date.now() + clockOffsetMs, [clockOffsetMs]);
  const now = useTvClock(getNow);
  const runSpec = useMemo(() => ({ path: `runs/${runId}`, schema: runSchema }), [runId]);
  const { data: run, error } = useTvDocument(db, runSpec);

  if (getErrorCode(error) === 'permission-denied') return <LinkRefusalView refusal={{ status: 'expired' }} />;
  if (run === undefined) return <LinkPendingView isDisconnected={error !== null} />;
  if (run === null) return <LinkRefusalView refusal={{ status: 'unknown' }} />;
  const refusal = findLinkRefusal('tv', run, now);
  if (refusal) return <LinkRefusalView refusal={refusal} />;

  const followUrl = getLinkUrl(window.location.origin, 'follow', followToken);
  return (
    <TvView
      db={db}
      run={run}
      followUrl={followUrl}
      distanceUnit={getBrowserDistanceUnit()}
      getNow={getNow}
      getMediaUrl={getMediaPath}
    />
  );
}

/** The web page behind a TV link. */
export function TvPage({ token, firebase }: { token: string; firebase: FirebaseClient }) {
  const openSession = useCallback(async () => {
    const request = { method: 'POST', body: new URLSearchParams({ token }) };
    const { json } = await fetchJson(TV_SESSION_PATH, request, REQUEST_TIMEOUT_MS);
    const response = tvSessionResponseSchema.parse(json);
    if (response.status !== 'open') return response;
    const clockOffsetMs = response.serverTime - Date.now();
    await signInWithCustomToken(firebase.auth, response.customToken);
    return { ...response, clockOffsetMs };
  }, [token, firebase]);
  const { data: response, hasFailed } = usePolling(openSession, stopPolling);

  if (!response) return <LinkPendingView isDisconnected={hasFailed} />;
  if (response.status !== 'open') return <LinkRefusalView refusal={response} />;
  return <TvSessionView db={firebase.db} session={response} />;
}
