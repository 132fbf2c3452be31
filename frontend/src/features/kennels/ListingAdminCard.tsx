import { router } from 'expo-router';
import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { useHasRole } from '../memberships/use-memberships';
import { InviteSheet } from './InviteSheet';

export function ListingAdminCard({ kennelId }: { kennelId: string }) {
  const [isInviteSheetOpen, setIsInviteSheetOpen] = useState(false);
  if (!useHasRole(kennelId, 'admin')) return null;
  return (
    <Card title="Your listing" icon="earth">
      <MenuRow
        icon="create"
        title="Edit listing"
        subtitle="Name, place, schedule and fee"
        onPress={() => router.push(`/kennel/${kennelId}/edit`)}
      />
      <MenuRow
        icon="person-add"
        title="Invite members"
        subtitle="By link or QR code"
        onPress={() => setIsInviteSheetOpen(true)}
      />
      {isInviteSheetOpen && <InviteSheet kennelId={kennelId} onClose={() => setIsInviteSheetOpen(false)} />}
    </Card>
  );
}
