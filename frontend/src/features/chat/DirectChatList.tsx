import { type Chat, getOtherMemberId } from '@packhorn/domain/chat/chat';
import { UNKNOWN_HASH_NAME } from '@packhorn/domain/users/user';
import { FlatList, StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { useUserId } from '@/platform/session';
import { space } from '@/theme';
import { useProfiles } from '../people/use-profiles';
import { ChatRow } from './ChatRow';

export function DirectChatList({ chats }: { chats: Chat[] }) {
  const userId = useUserId();
  const profiles = useProfiles(chats.map(({ memberIds }) => getOtherMemberId(memberIds, userId)));

  function renderChat({ id, memberIds, lastMessage }: Chat) {
    const otherUserId = getOtherMemberId(memberIds, userId);
    const hashName = profiles.get(otherUserId)?.hashName ?? UNKNOWN_HASH_NAME;
    const avatar = <Avatar userId={otherUserId} name={hashName} />;
    return <ChatRow chatId={id} title={hashName} avatar={avatar} isGroup={false} lastMessage={lastMessage} />;
  }

  return (
    <FlatList
      data={chats}
      renderItem={({ item }) => renderChat(item)}
      ListEmptyComponent={
        <EmptyState
          icon="people"
          title="No chats with friends yet"
          message="Search for a hash name, or tap the chat icon beside anyone on a run."
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.gutter },
});
