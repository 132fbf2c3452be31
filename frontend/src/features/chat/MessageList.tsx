import { Chat, type MessageType } from '@flyerhq/react-native-chat-ui';
import { UNKNOWN_HASH_NAME } from '@packhorn/domain/users/user';
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { getNow } from '@/platform/clock';
import { useUserId } from '@/platform/session';
import type { Action } from '@/platform/use-action';
import { useProfiles } from '../people/use-profiles';
import { chatTheme } from './chat-theme';
import { MessageBubble } from './MessageBubble';
import type { VisibleMessage } from './use-visible-messages';

interface Props {
  items: VisibleMessage[];
  isGroup: boolean;
  hasOlder: boolean;
  loadOlderPage: Action<[]>;
  onSelect: (messageId: string) => void;
}

function formatDateHeader(timestamp: number): string {
  const date = dayjs(timestamp);
  if (date.isSame(getNow(), 'day')) return date.format('[Today], HH:mm');
  return date.format(date.isSame(getNow(), 'year') ? 'ddd D MMM, HH:mm' : 'D MMM YYYY, HH:mm');
}

export function MessageList({ items, isGroup, hasOlder, loadOlderPage, onSelect }: Props) {
  const userId = useUserId();
  const profiles = useProfiles(items.map(({ message }) => message.userId));
  const itemsById = new Map(items.map((item) => [item.message.id, item]));
  const getHashName = (authorId: string) => profiles.get(authorId)?.hashName ?? UNKNOWN_HASH_NAME;
  const messages = items.map(({ message }): MessageType.Text => ({
    type: 'text',
    id: message.id,
    text: message.body,
    createdAt: message.at,
    author: { id: message.userId, firstName: getHashName(message.userId) },
  }));

  function renderTextMessage({ id, author }: MessageType.Text, _width: number, isNameShown: boolean) {
    const item = itemsById.get(id);
    return item && <MessageBubble item={item} authorName={isNameShown ? getHashName(author.id) : null} />;
  }

  // Scrolling loads the next page. The button is for a page that is too short to scroll.
  const olderPageControl = (
    <View style={styles.olderPageControl}>
      <Button
        variant="link"
        label="Earlier messages"
        isPending={loadOlderPage.isPending}
        onPress={loadOlderPage.run}
      />
      <ErrorText message={loadOlderPage.errorMessage} />
    </View>
  );

  return (
    <Chat
      theme={chatTheme}
      user={{ id: userId }}
      messages={messages}
      showUserNames={isGroup}
      usePreviewData={false}
      customDateHeaderText={formatDateHeader}
      renderTextMessage={renderTextMessage}
      renderBubble={({ child }) => child}
      onMessagePress={({ id }) => onSelect(id)}
      onMessageLongPress={({ id }) => onSelect(id)}
      isLastPage={!hasOlder}
      onEndReached={loadOlderPage.run}
      flatListProps={{
        testID: 'message-list',
        contentContainerStyle: styles.content,
        ListFooterComponent: hasOlder ? olderPageControl : null,
      }}
      // `MessageComposer` replaces the library's input, which cannot show a validation error.
      customBottomComponent={() => null}
      onSendPress={() => {}}
    />
  );
}

const styles = StyleSheet.create({
  // Replaces the library's style, which adds the bottom inset that `Screen` already applies.
  content: { paddingTop: 0 },
  olderPageControl: { alignItems: 'center' },
});
