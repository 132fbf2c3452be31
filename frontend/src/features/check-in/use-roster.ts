import { buildRoster, type NamedRosterEntry, sortRoster } from '@packhorn/domain/check-in/roster';
import { indexById } from '@packhorn/domain/collections';
import { hasRole } from '@packhorn/domain/kennels/membership';
import { isOnSale } from '@packhorn/domain/payments/line-items';
import type { Product } from '@packhorn/domain/products/product';
import type { Run } from '@packhorn/domain/runs/run';
import type { Profile } from '@packhorn/domain/users/user';
import { chainRemote, mapRemote, type Remote } from '@/platform/firebase/remote';
import { useProfiles } from '../people/use-profiles';
import { useProducts } from '../products/use-products';
import { useKennelMemberships } from '../roles/use-kennel-people';
import { useGoingUserIds } from '../runs/use-rsvps';
import { treatOfflineAsEmpty } from './empty-when-offline';
import { type LocalLedger, useLedger } from './use-ledger';

export interface Roster extends LocalLedger {
  entries: NamedRosterEntry[];
  products: Product[];
  /** Whether the ledger, the products, the RSVPs and the members' names have all loaded. */
  isComplete: boolean;
}

/** Everything that check-in needs. All of it is cached on disk, so using this hook prepares an offline start. */
export function useRoster(run: Run, searchResults: Profile[] = []): Remote<Roster> {
  const ledger = useLedger(run);
  const memberships = useKennelMemberships(run.kennelId);
  const products = useProducts(run.kennelId).data;
  const goingUserIds = useGoingUserIds(run.id).data;
  const entries = buildRoster({
    attendances: ledger.data?.attendances ?? [],
    charges: ledger.data?.charges ?? [],
    hareIds: run.hareIds,
    goingUserIds: goingUserIds ?? [],
    memberships: memberships.data ?? [],
    otherUserIds: searchResults.map(({ id }) => id),
  });
  const profiles = useProfiles(entries.flatMap(({ userId }) => userId ?? []));
  const hasMemberNames = memberships.data?.every(
    (membership) => !hasRole(membership, 'member') || profiles.has(membership.userId),
  );

  return mapRemote(chainRemote(treatOfflineAsEmpty(memberships), ledger), (data) => ({
    ...data,
    entries: sortRoster(entries, indexById([...profiles.values(), ...searchResults])),
    products: products?.filter((product) => isOnSale(product, run)) ?? [],
    isComplete: Boolean(data.hasStoredRecords && products && goingUserIds && hasMemberNames),
  }));
}
