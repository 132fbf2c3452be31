import { getKennelChatId } from '@packhorn/domain/chat/chat';
import type { Kennel } from '@packhorn/domain/kennels/kennel';
import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { SongbookRow } from '../songs/SongbookRow';

export function KennelClubCard({ kennel }: { kennel: Kennel }) {
  return (
    <Card>
      <MenuRow
        icon="chatbubbles"
        title="Chat"
        subtitle="Talk with the whole club"
        onPress={() => router.push(`/chat/${getKennelChatId(kennel.id)}`)}
      />
      <SongbookRow kennelId={kennel.id} onPress={() => router.push(`/kennel/${kennel.id}/songbook`)} />
    </Card>
  );
}
