import { indexById } from '@packhorn/domain/collections';
import { SECOND_MS } from '@packhorn/domain/constants';
import type { Run } from '@packhorn/domain/runs/run';
import { isInPack, packMemberSchema } from '@packhorn/domain/tracking/pack-member';
import { applyChunks, type Runner } from '@packhorn/domain/tracking/pack-state';
import { UNKNOWN_HASH_NAME } from '@packhorn/domain/users/user';
import { useMemo, useSyncExternalStore } from 'react';
import { LOADING_REMOTE, mapRemote, type Remote } from '@/platform/firebase/remote';
import { useDocument } from '@/platform/firebase/use-live-data';
import { useIsOnline } from '@/platform/network/connection';
import { useUserId } from '@/platform/session';
import { useIsScreenVisible } from '@/platform/use-is-screen-visible';
import { useIsSustained } from '@/platform/use-is-sustained';
import { useMembership } from '../memberships/use-memberships';
import { useOwnProfile } from '../people/use-profiles';
import { useOwnChunks } from './own-chunks';
import { getPackLiveSource, type NamedRunners } from './pack-live-source';

/** A network can be connected and still reach nothing. */
const LOADING_TIMEOUT_MS = 15 * SECOND_MS;
/** A tail can begin in the chunk before the last. */
const TAIL_CHUNK_COUNT = 2;

const subscribeToNothing = () => () => {};

export function useIsInPack(run: Run): boolean {
  const userId = useUserId();
  const membership = useMembership(run.kennelId);
  const packMember = useDocument(
    { path: `runs/${run.id}/packMembers/${userId}`, schema: packMemberSchema },
    { cacheKey: `pack-member-${run.id}` },
  ).data;
  return isInPack(run, { userId, membership, packMember });
}

/** The user as the phone knows them, which is ahead of the server while points are unsent. Empty before they track. */
function useOwnRunner(runId: string, userId: string): NamedRunners {
  const chunks = useOwnChunks(runId, userId);
  const hashName = useOwnProfile().data?.hashName ?? UNKNOWN_HASH_NAME;
  return useMemo(() => {
    const runner = applyChunks(new Map(), chunks.slice(-TAIL_CHUNK_COUNT)).get(userId);
    return runner ? [{ ...runner, hashName }] : [];
  }, [chunks, hashName, userId]);
}

/** Everyone who has tracked in the run, the user included. Stays `loading` outside the pack. */
export function usePack(run: Run): Remote<Runner[]> {
  const userId = useUserId();
  const isInPack = useIsInPack(run);
  const isListening = useIsScreenVisible() && isInPack;
  const source = getPackLiveSource(run.id, userId);
  const remote = useSyncExternalStore(isListening ? source.subscribe : subscribeToNothing, source.getState);
  const ownRunner = useOwnRunner(run.id, userId);

  const isLoading = isListening && remote.status === 'loading';
  const hasTimedOut = useIsSustained(isLoading, LOADING_TIMEOUT_MS);
  const isOffline = (!useIsOnline() && isLoading) || hasTimedOut;

  const { hareIds, concealedHareIds } = run;
  return useMemo(() => {
    if (!isInPack) return LOADING_REMOTE;
    const runners = mapRemote(remote, (received) => {
      const visibleRunners = received.filter((runner) => !concealedHareIds.includes(runner.id));
      return [...indexById([...visibleRunners, ...ownRunner]).values()].map((runner) => ({
        ...runner,
        isHare: hareIds.includes(runner.id),
      }));
    });
    return isOffline ? { ...runners, status: 'offline' } : runners;
  }, [isInPack, remote, ownRunner, isOffline, hareIds, concealedHareIds]);
}
