import { listSoleAdminKennelIds } from '@packhorn/domain/account/account-deletion';
import { hasRole, type Membership, membershipSchema } from '@packhorn/domain/kennels/membership';
import type { QuerySpec } from '@/platform/firebase/query-spec';
import { chainRemote, mapRemote, type Remote } from '@/platform/firebase/remote';
import { useQuery } from '@/platform/firebase/use-live-data';
import { useUserId } from '@/platform/session';
import { useOwnMemberships } from '../memberships/use-memberships';

export function useSoleAdminKennelIds(): Remote<string[]> {
  const userId = useUserId();
  const ownMemberships = useOwnMemberships();
  const adminQueries = ownMemberships.data
    ?.filter((membership) => hasRole(membership, 'admin'))
    .map(({ kennelId }): QuerySpec<Membership> => ({
      collection: 'memberships',
      schema: membershipSchema,
      where: [
        ['kennelId', '==', kennelId],
        ['roles', 'array-contains', 'admin'],
      ],
    }));
  const admins = chainRemote(ownMemberships, useQuery(adminQueries ?? null));
  return mapRemote(admins, (memberships) => listSoleAdminKennelIds(memberships, userId));
}
