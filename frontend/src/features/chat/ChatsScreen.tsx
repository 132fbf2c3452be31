import { isUnread } from '@packhorn/domain/chat/message';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RemoteView } from '@/components/ui/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useIsOnline } from '@/platform/network/connection';
import { useUserId } from '@/platform/session';
import { space } from '@/theme';
import { RefusedRecordsBanner } from '../outbox/RefusedRecordsBanner';
import { DirectChatList } from './DirectChatList';
import { GroupChatList } from './GroupChatList';
import { useReadTimes } from './read-times';
import { useDirectChats } from './use-direct-chats';

export function ChatsScreen() {
  const userId = useUserId();
  const isOnline = useIsOnline();
  const readTimes = useReadTimes();
  const directChats = useDirectChats();
  const [list, setList] = useState('groups');

  const unreadCount = directChats.data?.filter(({ id, lastMessage }) =>
    isUnread(lastMessage, userId, readTimes[id]),
  ).length;
  const listOptions = [
    { value: 'groups', label: 'Groups' },
    { value: 'friends', label: unreadCount ? `Friends · ${unreadCount} new` : 'Friends' },
  ];
  const findButton = (
    <Button variant="link" icon="search" label="Find a hasher" onPress={() => router.push('/find-hasher')} />
  );
  return (
    <Screen title="Chats" isTab action={findButton} isScrollable={false}>
      <View style={styles.header}>
        <Segments options={listOptions} value={list} onChange={setList} />
        <RefusedRecordsBanner />
        {!isOnline && (
          <Banner icon="cloud-offline" title="You're offline" message="Messages wait for a signal." />
        )}
      </View>
      {list === 'groups' ? (
        <GroupChatList />
      ) : (
        <RemoteView remote={directChats} subject="your chats">
          {(chats) => <DirectChatList chats={chats} />}
        </RemoteView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
