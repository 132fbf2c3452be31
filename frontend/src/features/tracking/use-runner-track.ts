import { buildTrackFromChunks, type Track } from '@packhorn/domain/tracking/track';
import { type TrackChunk, trackChunkSchema } from '@packhorn/domain/tracking/track-chunk';
import { useEffect, useMemo } from 'react';
import type { QuerySpec } from '@/platform/firebase/query-spec';
import { LOADING_REMOTE, mapRemote, type Remote } from '@/platform/firebase/remote';
import { useQuery } from '@/platform/firebase/use-live-data';
import { useUserId } from '@/platform/session';
import { useIsScreenVisible } from '@/platform/use-is-screen-visible';
import { replaceSentChunks, useOwnChunks } from './own-chunks';
import { useTrackedRunId } from './use-tracked-run-id';

function getPublicChunksSpec(runId: string, userId: string): QuerySpec<TrackChunk> {
  return {
    collection: `runs/${runId}/trackPoints`,
    schema: trackChunkSchema,
    where: [['userId', '==', userId]],
  };
}

function getPrivateChunksSpec(runId: string, userId: string): QuerySpec<TrackChunk> {
  return { ...getPublicChunksSpec(runId, userId), collection: `runs/${runId}/privateTrackPoints` };
}

/** The signed-in user's track, including private and unsent points. */
export function useOwnTrack(runId: string, userId: string): Track {
  // While this phone tracks, the server has nothing that the phone lacks.
  const isTracking = useTrackedRunId() === runId;
  const isListening = useIsScreenVisible() && !isTracking;
  const { data: storedChunks, isStale } = useQuery(
    isListening ? [getPublicChunksSpec(runId, userId), getPrivateChunksSpec(runId, userId)] : null,
  );
  useEffect(() => {
    if (storedChunks && !isStale) replaceSentChunks(runId, userId, storedChunks);
  }, [runId, userId, storedChunks, isStale]);

  const chunks = useOwnChunks(runId, userId);
  return useMemo(() => buildTrackFromChunks(chunks), [chunks]);
}

/** One runner's whole track. Stays `loading` while `userId` is null. */
export function useRunnerTrack(runId: string, userId: string | null): Remote<Track> {
  const ownUserId = useUserId();
  const isOwn = userId === ownUserId;
  const ownTrack = useOwnTrack(runId, ownUserId);
  const isVisible = useIsScreenVisible();
  const chunks = useQuery(userId && !isOwn && isVisible ? getPublicChunksSpec(runId, userId) : null);
  const otherTrack = useMemo(() => mapRemote(chunks, buildTrackFromChunks), [chunks]);
  return isOwn ? { ...LOADING_REMOTE, status: 'ready', data: ownTrack } : otherTrack;
}
