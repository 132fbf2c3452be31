import type { Position } from '@packhorn/domain/geo/position';
import { isLocated, type PackEntry } from '@packhorn/domain/pack/pack-list';
import type { Run } from '@packhorn/domain/runs/run';
import type { Track } from '@packhorn/domain/tracking/track';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Remote } from '@/platform/firebase/remote';
import { palette, space } from '@/theme';
import { ResolveAlertButton } from '../lost/ResolveAlertButton';
import { PersonRow } from '../people/PersonRow';
import { useDistanceUnit } from '../people/use-profiles';
import { describeEntry } from './entry-text';
import { openCompassToRunner } from './pack-routes';
import { RunnerFigures } from './RunnerFigures';
import type { LivePack } from './use-live-pack';

interface Props {
  run: Run;
  pack: LivePack;
  entry: PackEntry;
  track: Remote<Track>;
  onFitPositions: (positions: Position[]) => void;
  onClose: () => void;
}

/** Sits beneath the map instead of over it, so that the runner's track and the map's credit stay in view. */
export function RunnerSheet({ run, pack, entry, track, onFitPositions, onClose }: Props) {
  const unit = useDistanceUnit();
  const { userId, hashName, alert, position } = entry;
  const isOwn = userId === pack.ownUserId;
  const trackPositions = track.data?.segments.flat() ?? [];

  return (
    <ScrollView testID="runner-sheet" style={styles.sheet} contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <View style={styles.fill}>
          <PersonRow
            userId={userId}
            hashName={hashName}
            subtitle={describeEntry(entry, userId === pack.frontRunnerId, unit)}
          />
        </View>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      {isLocated(entry) ? (
        <RunnerFigures entry={entry} origin={isOwn ? null : pack.ownPosition} now={pack.now} />
      ) : (
        <Text>This alert came without a position. Try the chat, or phone.</Text>
      )}
      <View style={styles.actions}>
        {entry.runner && position && (
          <Button
            variant="secondary"
            label="Whole track"
            isPending={track.status === 'loading'}
            disabled={trackPositions.length === 0}
            onPress={() => onFitPositions([...trackPositions, position])}
            style={styles.fill}
          />
        )}
        {!isOwn && position && (
          <Button
            icon="compass"
            label="Guide me"
            onPress={() => openCompassToRunner(run.id, userId)}
            style={styles.fill}
          />
        )}
      </View>
      {alert && !isOwn && run.hareIds.includes(pack.ownUserId) && (
        <ResolveAlertButton key={userId} runId={run.id} alert={alert} hashName={hashName} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sheet: { flexGrow: 0, maxHeight: '55%', backgroundColor: palette.card },
  content: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  actions: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
});
