import { type Message, MESSAGE_PAGE_SIZE, messageSchema } from '@packhorn/domain/chat/message';
import { useState } from 'react';
import type { QuerySpec } from '@/platform/firebase/query-spec';
import { useQuery } from '@/platform/firebase/use-live-data';
import type { Action } from '@/platform/use-action';

function buildMessagesQuery(chatId: string, limit: number): QuerySpec<Message> {
  return { collection: `chats/${chatId}/messages`, schema: messageSchema, orderBy: [['at', 'desc']], limit };
}

/** Listens to the newest messages of a chat. Every loaded message is under a listener, so deletions show at once. */
export function useMessageWindow(chatId: string) {
  const [requestedLimit, setRequestedLimit] = useState(MESSAGE_PAGE_SIZE);
  const isExtended = requestedLimit > MESSAGE_PAGE_SIZE;
  // Only the latest page is kept on disk.
  const latestPage = useQuery(buildMessagesQuery(chatId, MESSAGE_PAGE_SIZE), {
    cacheKey: `messages-${chatId}`,
  });
  const extendedRange = useQuery(isExtended ? buildMessagesQuery(chatId, requestedLimit) : null);

  // The previous range stays on screen while a longer one loads.
  const [loadedRange, setLoadedRange] = useState<{ messages: Message[]; limit: number }>();
  if (extendedRange.data && extendedRange.data !== loadedRange?.messages) {
    setLoadedRange({ messages: extendedRange.data, limit: requestedLimit });
  }
  const { messages, limit } = loadedRange ?? { messages: latestPage.data ?? [], limit: MESSAGE_PAGE_SIZE };

  const hasFailed = extendedRange.status === 'offline' || extendedRange.status === 'error';
  const loadOlderPage: Action<[]> = {
    // A new listener reads its whole range. Doubling keeps the total below two reads per loaded message.
    run: async () => setRequestedLimit(2 * limit),
    isPending: isExtended && extendedRange.status === 'loading',
    errorMessage: hasFailed ? "They'll load as soon as Packhorn can be reached." : null,
  };
  return { messages, hasOlder: messages.length === limit, latestPage, loadOlderPage };
}
