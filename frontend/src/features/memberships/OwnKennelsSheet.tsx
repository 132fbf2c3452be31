import type { Membership } from '@packhorn/domain/kennels/membership';
import { router } from 'expo-router';
import { MenuRow } from '@/components/ui/MenuRow';
import { RemoteView } from '@/components/ui/RemoteView';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { AddKennelRows } from '../explore/AddKennelRows';
import { useKennels } from '../kennels/use-kennels';
import { useOwnMemberships } from './use-memberships';

function KennelRows({ memberships, onNavigate }: { memberships: Membership[]; onNavigate: () => void }) {
  const kennelIds = memberships
    .filter(({ following, roles }) => following || roles.length > 0)
    .map(({ kennelId }) => kennelId);
  const kennelsById = useKennels(kennelIds);
  if (kennelIds.length === 0)
    return <Text color="textMuted">Kennels that you follow or join appear here.</Text>;

  function openKennel(kennelId: string): void {
    onNavigate();
    router.push(`/kennel/${kennelId}`);
  }

  return kennelIds
    .flatMap((kennelId) => kennelsById.get(kennelId) ?? [])
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(({ id, name, city }) => (
      <MenuRow key={id} icon="home" title={name} subtitle={city} onPress={() => openKennel(id)} />
    ));
}

export function OwnKennelsSheet({ onClose }: { onClose: () => void }) {
  return (
    <Sheet title="My kennels" onClose={onClose}>
      <RemoteView remote={useOwnMemberships()} subject="your kennels">
        {(memberships) => <KennelRows memberships={memberships} onNavigate={onClose} />}
      </RemoteView>
      <AddKennelRows onNavigate={onClose} />
    </Sheet>
  );
}
