import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { RemoteView } from '@/components/ui/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { getErrorCode } from '@/platform/errors';
import { useUserId } from '@/platform/session';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { MessageSheet } from './MessageSheet';
import { markChatRead } from './read-times';
import { useMessageWindow } from './use-message-window';
import { useVisibleMessages } from './use-visible-messages';

interface Props {
  chatId: string;
  title: string;
  isGroup: boolean;
  /** Shown at the right of the top bar. */
  action: ReactNode;
  /** Shown in place of the composer. */
  readOnlyNotice?: string;
  /** Rendered for a user who is not a member. `retry` checks their membership again. */
  renderJoinPrompt?: (retry: () => void) => ReactNode;
}

export function Conversation({ chatId, title, isGroup, action, readOnlyNotice, renderJoinPrompt }: Props) {
  const userId = useUserId();
  const isFocused = useIsFocused();
  const { messages, hasOlder, latestPage, loadOlderPage } = useMessageWindow(chatId);
  const items = useVisibleMessages(chatId, messages);
  const [selectedMessageId, setSelectedMessageId] = useState<string | null>(null);
  const selectedItem = items.find(({ message }) => message.id === selectedMessageId);

  const lastReceivedAt = messages.find((message) => message.userId !== userId)?.at;
  useEffect(() => {
    if (isFocused && lastReceivedAt !== undefined) markChatRead(userId, chatId, lastReceivedAt);
  }, [isFocused, userId, chatId, lastReceivedAt]);

  if (getErrorCode(latestPage.error) === 'permission-denied' && renderJoinPrompt) {
    return (
      <Screen title={title} action={action}>
        {renderJoinPrompt(latestPage.retry)}
      </Screen>
    );
  }

  const footer = readOnlyNotice ? (
    <Text color="textMuted" isCentered>
      {readOnlyNotice}
    </Text>
  ) : (
    <MessageComposer chatId={chatId} />
  );
  return (
    <Screen title={title} action={action} footer={footer} isScrollable={false}>
      {items.length > 0 || hasOlder ? (
        <MessageList
          items={items}
          isGroup={isGroup}
          hasOlder={hasOlder}
          loadOlderPage={loadOlderPage}
          onSelect={setSelectedMessageId}
        />
      ) : (
        <RemoteView remote={latestPage} subject="this chat">
          {() => <EmptyState icon="chatbubbles" title="No messages yet" message="Say the first on on." />}
        </RemoteView>
      )}
      {selectedItem && (
        <MessageSheet
          chatId={chatId}
          item={selectedItem}
          isGroup={isGroup}
          onClose={() => setSelectedMessageId(null)}
        />
      )}
    </Screen>
  );
}
