import type { Run } from '@packhorn/domain/runs/run';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { goBack } from '@/components/ui/TopBar';
import { getNow } from '@/platform/clock';
import { getServices } from '@/platform/services';
import { palette } from '@/theme';
import { useDistanceUnit } from '../people/use-profiles';
import { useLinkUrl } from '../share/use-link-url';
import { TvView } from './TvView';

/** The TV view inside the app, for mirroring a phone or tablet to a big screen. */
export function TvScreen({ run }: { run: Run }) {
  const followUrl = useLinkUrl(run.id, 'follow').data ?? null;
  const distanceUnit = useDistanceUnit();
  return (
    <SafeAreaView style={styles.page}>
      <Stack.Screen options={{ orientation: 'landscape', autoHideHomeIndicator: true }} />
      <StatusBar hidden />
      <TvView
        db={getServices().firebase.db}
        run={run}
        followUrl={followUrl}
        distanceUnit={distanceUnit}
        getNow={getNow}
        getMediaUrl={getServices().mediaStore.url}
        onClose={goBack}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
});
