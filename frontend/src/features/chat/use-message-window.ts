import type { Message } from '@packhorn/domain/chat/message';
import { appendOlderPage, applyLatestPage, EMPTY_MESSAGE_WINDOW } from '@packhorn/domain/chat/message-window';
import { useState } from 'react';
import { fetchQuery } from '@/platform/firebase/query-spec';
import { useQuery } from '@/platform/firebase/use-live-data';
import { getServices } from '@/platform/services';
import { useAction } from '@/platform/use-action';
import { buildLatestPageQuery, buildOlderPageQuery } from './message-queries';

/** Listens to the newest page of a chat, and fetches older pages on request. */
export function useMessageWindow(chatId: string) {
  const latestPage = useQuery(buildLatestPageQuery(chatId), { cacheKey: `messages-${chatId}` });
  const [messageWindow, setMessageWindow] = useState(EMPTY_MESSAGE_WINDOW);
  const [appliedPage, setAppliedPage] = useState<Message[]>();
  if (latestPage.data !== appliedPage) {
    setAppliedPage(latestPage.data);
    setMessageWindow(applyLatestPage(messageWindow, latestPage.data ?? []));
  }

  const loadOlderPage = useAction(async () => {
    const oldestMessage = messageWindow.messages.at(-1);
    if (!oldestMessage) return;
    const page = await fetchQuery(getServices().firebase.db, buildOlderPageQuery(chatId, oldestMessage));
    // The window can be replaced during the request, and the page would then not connect to it.
    setMessageWindow((current) =>
      current.messages.at(-1)?.id === oldestMessage.id ? appendOlderPage(current, page) : current,
    );
  });

  /** The listener does not report deletions beyond the newest page. */
  function removeMessage(messageId: string): void {
    setMessageWindow((current) => ({
      ...current,
      messages: current.messages.filter(({ id }) => id !== messageId),
    }));
  }

  return { ...messageWindow, latestPage, loadOlderPage, removeMessage };
}
