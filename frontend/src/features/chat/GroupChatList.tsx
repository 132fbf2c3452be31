import { chatSchema } from '@packhorn/domain/chat/chat';
import { formatLocalDate } from '@packhorn/domain/time/format';
import { router } from 'expo-router';
import { SectionList, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { RemoteView } from '@/components/ui/RemoteView';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/platform/clock';
import { useDocument } from '@/platform/firebase/use-live-data';
import { palette, radii, space } from '@/theme';
import { ChatRow } from './ChatRow';
import { type GroupChat, useGroupChats } from './use-group-chats';

/** In screen heights. Each mounted row holds a listener, so the list keeps few rows mounted. */
const RENDER_WINDOW_SIZE = 3;

function GroupChatRow({ id, title, run }: GroupChat) {
  const chat = useDocument({ path: `chats/${id}`, schema: chatSchema }, { cacheKey: `chat-${id}` }).data;
  const now = useNow();
  const avatar = (
    <View style={[styles.avatar, chat && styles.activeAvatar]}>
      <Icon name={run ? 'footsteps' : 'home'} size={space.xl} color={chat ? 'actionText' : 'textMuted'} />
    </View>
  );
  return (
    <ChatRow
      chatId={id}
      title={title}
      avatar={avatar}
      isGroup
      dateText={run ? formatLocalDate(run.startAt, run.tz, now) : undefined}
      lastMessage={chat && chat.lastMessage}
    />
  );
}

export function GroupChatList() {
  const emptyState = (
    <EmptyState
      icon="chatbubbles"
      title="No group chats yet"
      message="Follow a kennel or RSVP to a run, and its chat appears here."
      action={{ label: 'Explore kennels', onPress: () => router.navigate('/explore') }}
    />
  );
  return (
    <RemoteView remote={useGroupChats()} subject="your chats">
      {(sections) => (
        <SectionList
          sections={sections}
          windowSize={RENDER_WINDOW_SIZE}
          stickySectionHeadersEnabled={false}
          renderSectionHeader={({ section }) => (
            <Text role="heading" variant="label" style={styles.sectionTitle}>
              {section.title}
            </Text>
          )}
          renderItem={({ item }) => <GroupChatRow {...item} />}
          ListEmptyComponent={emptyState}
          contentContainerStyle={styles.content}
        />
      )}
    </RemoteView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.gutter },
  sectionTitle: { paddingTop: space.md },
  avatar: { padding: space.sm, borderRadius: radii.standard, backgroundColor: palette.inset },
  activeAvatar: { backgroundColor: palette.actionTint },
});
