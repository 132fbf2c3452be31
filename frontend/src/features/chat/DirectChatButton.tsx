import { getDirectChatId } from '@packhorn/domain/chat/chat';
import { router } from 'expo-router';
import { IconButton } from '@/components/ui/IconButton';
import { useSession } from '@/platform/session';

interface Props {
  userId: string;
  hashName: string;
  /** Runs before the chat opens. */
  onOpen?: () => void;
}

export function openDirectChat(userId: string, otherUserId: string): void {
  router.push(`/chat/${getDirectChatId(userId, otherUserId)}`);
}

/** Renders nothing for the signed-in user's own row. */
export function DirectChatButton({ userId, hashName, onOpen }: Props) {
  const ownUserId = useSession((session) => session.userId);
  if (!ownUserId || ownUserId === userId) return null;
  return (
    <IconButton
      icon="chatbubble-outline"
      color="actionText"
      label={`Chat with ${hashName}`}
      onPress={() => {
        onOpen?.();
        openDirectChat(ownUserId, userId);
      }}
    />
  );
}
