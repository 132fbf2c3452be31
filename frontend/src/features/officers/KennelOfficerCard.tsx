import type { Kennel } from '@packhorn/domain/kennels/kennel';
import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { useHasRole } from '../memberships/use-memberships';

export function KennelOfficerCard({ kennel: { id } }: { kennel: Kennel }) {
  const isCashier = useHasRole(id, 'cashier');
  const isAdmin = useHasRole(id, 'admin');
  if (!isCashier) return null;
  return (
    <Card title="Mismanagement" icon="briefcase">
      {isAdmin && (
        <>
          <MenuRow
            icon="add-circle"
            title="New run"
            subtitle="Date, start, hares and fee"
            onPress={() => router.push(`/kennel/${id}/new-run`)}
          />
          <MenuRow
            icon="people"
            title="Roles"
            subtitle="Members, officers and who is barred"
            onPress={() => router.push(`/kennel/${id}/roles`)}
          />
          <MenuRow
            icon="mail"
            title="House style and mailing list"
            subtitle="For write-ups"
            onPress={() => router.push(`/kennel/${id}/house-style`)}
          />
        </>
      )}
      <MenuRow
        icon="shirt"
        title="Products"
        subtitle="Memberships and merchandise"
        onPress={() => router.push(`/kennel/${id}/products`)}
      />
    </Card>
  );
}
