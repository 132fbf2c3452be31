import { indexById } from '@packhorn/domain/collections';
import {
  getMembershipId,
  hasRole,
  type Membership,
  membershipSchema,
  type Role,
} from '@packhorn/domain/kennels/membership';
import { useMemo } from 'react';
import { mapRemote, type Remote } from '@/platform/firebase/remote';
import { useQuery } from '@/platform/firebase/use-live-data';
import { getLaneSender, usePendingPayloads } from '@/platform/outbox/outbox';
import { useSession } from '@/platform/session';
import { followLane } from './follow-lane';

export function saveFollow(kennelId: string, userId: string, following: boolean): void {
  getLaneSender(followLane, userId).enqueue(kennelId, { kennelId, userId, following });
}

/** The signed-in user's memberships, including follows that are still in the outbox. Stays `loading` when signed out. */
export function useOwnMemberships(): Remote<Membership[]> {
  const userId = useSession((session) => session.userId);
  const pendingFollows = usePendingPayloads(followLane);
  const stored = useQuery(
    userId
      ? { collection: 'memberships', schema: membershipSchema, where: [['userId', '==', userId]] }
      : null,
    { cacheKey: 'memberships' },
  );
  return useMemo(
    () =>
      mapRemote(stored, (memberships) => {
        const membershipsById = indexById(memberships);
        for (const follow of pendingFollows) {
          const id = getMembershipId(follow.kennelId, follow.userId);
          membershipsById.set(id, membershipSchema.parse({ ...membershipsById.get(id), ...follow, id }));
        }
        return [...membershipsById.values()];
      }),
    [stored, pendingFollows],
  );
}

export function useMembership(kennelId: string): Membership | undefined {
  return useOwnMemberships().data?.find((membership) => membership.kennelId === kennelId);
}

export function useHasRole(kennelId: string, role: Role): boolean {
  return hasRole(useMembership(kennelId), role);
}

export function useFollowedKennelIds(): Remote<string[]> {
  const memberships = useOwnMemberships();
  return useMemo(
    () =>
      mapRemote(memberships, (list) =>
        list
          .filter(({ following }) => following)
          .map(({ kennelId }) => kennelId)
          .sort(),
      ),
    [memberships],
  );
}
