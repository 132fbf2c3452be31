import { getRunChatId } from '@packhorn/domain/chat/chat';
import type { Run } from '@packhorn/domain/runs/run';
import { router } from 'expo-router';
import { MenuRow } from '@/components/ui/MenuRow';
import { SongbookRow } from '../songs/SongbookRow';

export function RunClubRows({ run }: { run: Run }) {
  return (
    <>
      <MenuRow
        icon="chatbubbles"
        title="Chat"
        subtitle="Talk with everyone on this run"
        onPress={() => router.push(`/chat/${getRunChatId(run.id)}`)}
      />
      <SongbookRow kennelId={run.kennelId} onPress={() => router.push(`/run/${run.id}/songbook`)} />
    </>
  );
}
