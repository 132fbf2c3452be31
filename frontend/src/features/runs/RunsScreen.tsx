import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RemoteView } from '@/components/ui/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useIsOnline } from '@/platform/network/connection';
import { useUserId } from '@/platform/session';
import { space } from '@/theme';
import { OwnKennelsSheet } from '../memberships/OwnKennelsSheet';
import { saveFollow, useFollowedKennelIds } from '../memberships/use-memberships';
import { RefusedRecordsBanner } from '../outbox/RefusedRecordsBanner';
import { useOwnProfile } from '../people/use-profiles';
import { NearbyRuns } from './NearbyRuns';
import { RunList } from './RunList';
import { useFollowedRuns } from './use-followed-runs';

const LISTS = [
  { value: 'following', label: 'Following' },
  { value: 'nearby', label: 'Near me' },
];

function NoFollowedRuns() {
  const userId = useUserId();
  const homeKennelId = useOwnProfile().data?.homeKennelId;
  const hasFollows = Boolean(useFollowedKennelIds().data?.length);
  const action =
    homeKennelId && !hasFollows
      ? { label: 'Follow my home kennel', onPress: () => saveFollow(homeKennelId, userId, true) }
      : { label: 'Explore kennels', onPress: () => router.navigate('/explore') };
  return (
    <EmptyState
      icon="footsteps"
      title="No runs yet"
      message={hasFollows ? "Your kennels haven't posted their next run." : 'Follow a kennel to see runs.'}
      action={action}
    />
  );
}

function FollowedRuns() {
  const runs = useFollowedRuns();
  return (
    <RemoteView remote={runs} subject="your runs">
      {(list) => <RunList items={list.map((run) => ({ run }))} emptyState={<NoFollowedRuns />} />}
    </RemoteView>
  );
}

export function RunsScreen() {
  const [list, setList] = useState('following');
  const [isKennelSheetOpen, setIsKennelSheetOpen] = useState(false);
  const isOnline = useIsOnline();
  const kennelsButton = (
    <Button variant="link" label="My kennels" onPress={() => setIsKennelSheetOpen(true)} />
  );
  return (
    <Screen title="Runs" isTab action={kennelsButton} isScrollable={false}>
      <View style={styles.header}>
        <Segments options={LISTS} value={list} onChange={setList} />
        {!isOnline && (
          <Banner
            icon="cloud-offline"
            title="You're offline"
            message="RSVPs are sent when the signal is back."
          />
        )}
        <RefusedRecordsBanner />
      </View>
      {list === 'following' ? <FollowedRuns /> : <NearbyRuns />}
      {isKennelSheetOpen && <OwnKennelsSheet onClose={() => setIsKennelSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.md },
});
