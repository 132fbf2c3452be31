import { type Chat, chatSchema, getOtherMemberId, parseChatId } from '@packhorn/domain/chat/chat';
import { indexById } from '@packhorn/domain/collections';
import { mapRemote, type Remote } from '@/platform/firebase/remote';
import { useQuery } from '@/platform/firebase/use-live-data';
import { useUserId } from '@/platform/session';
import { useBlockedUserIds } from '../account/user-settings';
import { usePendingMessages } from './use-pending-messages';

/** Direct chats with users who are not blocked, newest first, including those whose first message is in the outbox. */
export function useDirectChats(): Remote<Chat[]> {
  const userId = useUserId();
  const blockedUserIds = useBlockedUserIds();
  const storedChats = useQuery(
    { collection: 'chats', schema: chatSchema, where: [['memberIds', 'array-contains', userId]] },
    { cacheKey: 'direct-chats' },
  );
  const pendingChats = [...usePendingMessages()].flatMap(([id, lastMessage]): Chat[] => {
    const scope = parseChatId(id);
    return scope?.kind === 'direct' ? [{ ...scope, id, lastMessage }] : [];
  });
  return mapRemote(storedChats, (chats) =>
    [...indexById([...chats, ...pendingChats]).values()]
      .filter(({ memberIds }) => !blockedUserIds.includes(getOtherMemberId(memberIds, userId)))
      .sort((a, b) => b.lastMessage.at - a.lastMessage.at),
  );
}
