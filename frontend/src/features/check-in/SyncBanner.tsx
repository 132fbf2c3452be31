import { formatCount } from '@packhorn/domain/text/count';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/platform/network/connection';
import { space } from '@/theme';
import { RefusedRecordsBanner } from '../outbox/RefusedRecordsBanner';
import type { Roster } from './use-roster';

function describeSyncState({ hasStoredRecords }: Roster, isOnline: boolean): string {
  if (!hasStoredRecords) return "This run's list hasn't loaded, so names and ticks may be missing.";
  return isOnline ? 'Saved on this phone. Sending…' : 'Check-ins and cash will sync later.';
}

/** Sits below the list, so that a banner that comes and goes never moves a row under the officer's thumb. */
export function SyncBanner({ runId, roster }: { runId: string; roster: Roster }) {
  const isOnline = useIsOnline();
  const { pendingCount, attendances } = roster;
  const conflictCount = attendances.filter(({ syncState }) => syncState === 'conflict').length;
  return (
    <View style={styles.banners}>
      <RefusedRecordsBanner />
      {conflictCount > 0 && (
        <Banner
          icon="git-compare"
          title={formatCount(conflictCount, 'conflict')}
          message="Someone was checked in twice."
          action={{ label: 'Review', onPress: () => router.push(`/run/${runId}/conflicts`) }}
        />
      )}
      {(!isOnline || !roster.hasStoredRecords || pendingCount > 0) && (
        <Banner
          testID="sync-banner"
          icon={isOnline ? 'cloud-upload' : 'cloud-offline'}
          title={pendingCount > 0 ? `${pendingCount} pending` : "You're offline"}
          message={describeSyncState(roster, isOnline)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.md },
});
