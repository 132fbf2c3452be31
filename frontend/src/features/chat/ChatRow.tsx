import { isUnread, type Message } from '@packhorn/domain/chat/message';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getNow } from '@/platform/clock';
import { useUserId } from '@/platform/session';
import { palette, radii, space } from '@/theme';
import { useBlockedUserIds } from '../account/user-settings';
import { useProfiles } from '../people/use-profiles';
import { useReadTimes } from './read-times';
import { usePendingMessages } from './use-pending-messages';

interface Props {
  chatId: string;
  title: string;
  avatar: ReactNode;
  isGroup: boolean;
  /** A run's date, shown while there is no message to preview. */
  dateText?: string;
  /** Null for a chat without messages, and undefined until that is known. */
  lastMessage: Message | null | undefined;
}

function formatMessageTime(timestamp: number): string {
  const date = dayjs(timestamp);
  if (date.isSame(getNow(), 'day')) return date.format('HH:mm');
  return date.format(date.isSame(getNow(), 'year') ? 'D MMM' : 'D MMM YYYY');
}

export function ChatRow({ chatId, title, avatar, isGroup, dateText, lastMessage }: Props) {
  const userId = useUserId();
  const readAt = useReadTimes()[chatId];
  const pendingMessage = usePendingMessages().get(chatId);
  const profiles = useProfiles(lastMessage ? [lastMessage.userId] : []);
  const isAuthorBlocked = useBlockedUserIds().some((blockedId) => blockedId === lastMessage?.userId);
  const hasUnread = lastMessage && !isAuthorBlocked && isUnread(lastMessage, userId, readAt);

  function getPreview(): string {
    if (pendingMessage) return `Not sent yet: ${pendingMessage.body}`;
    if (lastMessage === undefined) return dateText ?? '…';
    if (lastMessage === null) return dateText ? `${dateText} · No messages` : 'No messages yet';
    if (isAuthorBlocked) return 'Message from a blocked hasher';
    if (lastMessage.userId === userId) return `You: ${lastMessage.body}`;
    const author = profiles.get(lastMessage.userId);
    return isGroup && author ? `${author.hashName}: ${lastMessage.body}` : lastMessage.body;
  }

  return (
    <Touchable testID={`chat-${chatId}`} onPress={() => router.push(`/chat/${chatId}`)} style={styles.row}>
      {avatar}
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="rowTitle" numberOfLines={1} style={styles.mainText}>
            {title}
          </Text>
          {lastMessage && (
            <Text variant="caption" color={hasUnread ? 'actionText' : 'textMuted'}>
              {formatMessageTime(lastMessage.at)}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <Text color={hasUnread ? 'textStrong' : 'textMuted'} numberOfLines={1} style={styles.mainText}>
            {getPreview()}
          </Text>
          {hasUnread && <View role="img" aria-label="Unread" style={styles.unreadDot} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  mainText: { flex: 1 },
  unreadDot: { width: space.md, height: space.md, borderRadius: radii.full, backgroundColor: palette.action },
});
