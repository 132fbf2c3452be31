import { getOtherMemberId, parseChatId } from '@packhorn/domain/chat/chat';
import { formatRunTitle } from '@packhorn/domain/runs/run';
import { profileSchema } from '@packhorn/domain/users/user';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useDocument } from '@/platform/firebase/use-live-data';
import { useUserId } from '@/platform/session';
import { BlockButton } from '../account/BlockButton';
import { useBlockedUserIds } from '../account/user-settings';
import { useKennel } from '../kennels/use-kennels';
import { useRun } from '../runs/use-runs';
import { Conversation } from './Conversation';
import { KennelJoinPrompt, RunJoinPrompt } from './JoinPrompt';

function KennelChat({ chatId, kennelId }: { chatId: string; kennelId: string }) {
  const kennel = useKennel(kennelId).data;
  return (
    <Conversation
      chatId={chatId}
      title={kennel?.name ?? 'Kennel chat'}
      isGroup
      action={<Button variant="link" label="Kennel" onPress={() => router.navigate(`/kennel/${kennelId}`)} />}
      renderJoinPrompt={(retry) => <KennelJoinPrompt kennelId={kennelId} onJoin={retry} />}
    />
  );
}

function RunChat({ chatId, runId }: { chatId: string; runId: string }) {
  const run = useRun(runId).data;
  if (run === null) return <ChatNotFound />;
  return (
    <Conversation
      chatId={chatId}
      title={run ? formatRunTitle(run) : 'Run chat'}
      isGroup
      action={<Button variant="link" label="Run" onPress={() => router.navigate(`/run/${runId}`)} />}
      renderJoinPrompt={(retry) => run && <RunJoinPrompt run={run} onJoin={retry} />}
    />
  );
}

function DirectChat({ chatId, otherUserId }: { chatId: string; otherUserId: string }) {
  const profile = useDocument(
    { path: `users/${otherUserId}`, schema: profileSchema },
    { cacheKey: `profile-${otherUserId}` },
  ).data;
  const isBlocked = useBlockedUserIds().includes(otherUserId);

  function getReadOnlyNotice(): string | undefined {
    if (profile === null) return 'This hasher has deleted their account.';
    return isBlocked ? "You've blocked this hasher. Unblock them to chat." : undefined;
  }

  return (
    <Conversation
      chatId={chatId}
      title={profile?.hashName ?? 'Chat'}
      isGroup={false}
      action={profile && <BlockButton variant="link" userId={otherUserId} hashName={profile.hashName} />}
      readOnlyNotice={getReadOnlyNotice()}
    />
  );
}

function ChatNotFound() {
  return (
    <Screen title="Chat">
      <EmptyState icon="help-circle" title="Chat not found" message="It's private, or it has been removed." />
    </Screen>
  );
}

export function ChatScreen({ chatId }: { chatId: string }) {
  const userId = useUserId();
  const scope = parseChatId(chatId);
  if (scope?.kind === 'kennel') return <KennelChat chatId={chatId} kennelId={scope.refId} />;
  if (scope?.kind === 'run') return <RunChat chatId={chatId} runId={scope.refId} />;
  if (scope?.kind === 'direct' && scope.memberIds.includes(userId)) {
    return <DirectChat chatId={chatId} otherUserId={getOtherMemberId(scope.memberIds, userId)} />;
  }
  return <ChatNotFound />;
}
