import type { Run } from '@packhorn/domain/runs/run';
import { isInPack, packMemberSchema } from '@packhorn/domain/tracking/pack-member';
import type { PackState, Runner } from '@packhorn/domain/tracking/pack-state';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { getNow } from '@/platform/clock';
import { reportError } from '@/platform/crash-reports';
import { mapRemote, type Remote } from '@/platform/firebase/remote';
import { useDocument, useQuery } from '@/platform/firebase/use-live-data';
import { getServices } from '@/platform/services';
import { useUserId } from '@/platform/session';
import { useMembership } from '../memberships/use-memberships';
import { listenToPack } from './listen-to-pack';

export function useIsInPack(run: Run): boolean {
  const userId = useUserId();
  const membership = useMembership(run.kennelId);
  const packMember = useDocument(
    { path: `runs/${run.id}/packMembers/${userId}`, schema: packMemberSchema },
    { cacheKey: `pack-member-${run.id}` },
  ).data;
  return isInPack(run, { userId, membership, packMember });
}

/** Everyone who has tracked in the run, the user included. Stays `loading` outside the pack. */
export function usePack(run: Run): Remote<Runner[]> {
  const isFocused = useIsFocused();
  const isListening = useIsInPack(run) && isFocused;
  const [pack, setPack] = useState<PackState>(new Map());
  const members = useQuery(
    isListening ? { collection: `runs/${run.id}/packMembers`, schema: packMemberSchema } : null,
  );

  useEffect(() => {
    if (!isListening) return;
    return listenToPack({
      db: getServices().firebase.db,
      runId: run.id,
      getNow,
      onPack: setPack,
      onError: reportError,
    });
  }, [isListening, run.id]);

  return useMemo(
    () =>
      mapRemote(members, (list) =>
        list.flatMap(({ userId, hashName }) => {
          const state = pack.get(userId);
          return state ? [{ ...state, hashName, isHare: run.hareIds.includes(userId) }] : [];
        }),
      ),
    [members, pack, run.hareIds],
  );
}
