import { SECOND_MS } from '@packhorn/domain/constants';
import { type AttendedRun, getKennelName, type History } from '@packhorn/domain/history/history';
import { formatRunTitle } from '@packhorn/domain/runs/run';
import { getFinishTime } from '@packhorn/domain/runs/run-status';
import { formatLocalDate } from '@packhorn/domain/time/format';
import { router } from 'expo-router';
import { FlatList, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { RemoteView } from '@/components/ui/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/platform/clock';
import { describeError } from '@/platform/errors';
import { space } from '@/theme';
import { HistorySummary } from './HistorySummary';
import { useHistory } from './use-history';

/** Only long enough to keep the first focus from repeating the initial request. */
const HISTORY_MAX_AGE_MS = SECOND_MS;

function AttendedRunRow({ run, kennelName, now }: { run: AttendedRun; kennelName: string; now: number }) {
  const title = formatRunTitle(run);
  const details = [formatLocalDate(run.startAt, run.tz, now), kennelName, ...(run.isHare ? ['Hared'] : [])];
  const replayButton = now >= getFinishTime(run) && (
    <IconButton
      icon="play-circle-outline"
      color="actionText"
      label={`Replay ${title}`}
      onPress={() => router.push(`/run/${run.id}/replay`)}
    />
  );
  return (
    <MenuRow
      testID={`attended-run-${run.id}`}
      icon={run.isHare ? 'paw' : 'footsteps'}
      title={title}
      subtitle={details.join(' · ')}
      trailing={replayButton}
      onPress={() => router.push(`/run/${run.id}`)}
    />
  );
}

function HistoryList({ history, refreshError }: { history: History; refreshError: unknown }) {
  const now = useNow();
  const header = (
    <View style={styles.header}>
      {refreshError !== null && (
        <Banner
          icon="cloud-offline"
          title="Showing your saved history"
          message={describeError(refreshError)}
        />
      )}
      <HistorySummary history={history} now={now} />
      {history.runs.length > 0 && (
        <Text role="heading" variant="label" style={styles.listTitle}>
          Runs attended
        </Text>
      )}
    </View>
  );
  return (
    <FlatList
      data={history.runs}
      renderItem={({ item }) => (
        <AttendedRunRow run={item} kennelName={getKennelName(history, item.kennelId)} now={now} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="footsteps"
          title="No runs to show"
          message={'Get checked in at a run, or open a past run and tap "I was there".'}
        />
      }
      // The header's sheet is a descendant of this list, which would otherwise take its first tap.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

export function HistoryScreen() {
  const history = useHistory(HISTORY_MAX_AGE_MS);
  return (
    <Screen title="History" isTab isScrollable={false}>
      <RemoteView remote={history} subject="your history">
        {(data) => <HistoryList history={data} refreshError={history.error} />}
      </RemoteView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.gutter, paddingTop: space.sm },
  header: { gap: space.md },
  listTitle: { marginTop: space.md },
});
