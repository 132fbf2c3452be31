import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { RemoteView } from '@/components/ui/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useIsOnline } from '@/platform/network/connection';
import { space } from '@/theme';
import { useFollowedKennelIds } from '../memberships/use-memberships';
import { RefusedRecordsBanner } from '../outbox/RefusedRecordsBanner';
import { NearbyRuns } from './NearbyRuns';
import { RunList } from './RunList';
import { useFollowedRuns } from './use-followed-runs';

const LISTS = [
  { value: 'following', label: 'Following' },
  { value: 'nearby', label: 'Near me' },
];

function FollowedRuns() {
  const runs = useFollowedRuns();
  const hasFollows = Boolean(useFollowedKennelIds().data?.length);
  const emptyState = (
    <EmptyState
      icon="footsteps"
      title="No runs yet"
      message={hasFollows ? "Your kennels haven't posted their next run." : 'Follow a kennel to see runs.'}
      action={{ label: 'Explore kennels', onPress: () => router.navigate('/explore') }}
    />
  );
  return (
    <RemoteView remote={runs} subject="your runs">
      {(list) => <RunList items={list.map((run) => ({ run }))} emptyState={emptyState} />}
    </RemoteView>
  );
}

export function RunsScreen() {
  const [list, setList] = useState('following');
  const isOnline = useIsOnline();
  return (
    <Screen title="Runs" isTab isScrollable={false}>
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.md },
});
