import { formatDistance } from '@packhorn/domain/text/distance';
import { formatAge } from '@packhorn/domain/time/format';
import type { Runner } from '@packhorn/domain/tracking/pack-state';
import { isStale } from '@packhorn/domain/tracking/runner-status';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getUserColor } from '@/components/user-color';
import { palette, radii, space } from '@/theme';
import { describePhoto } from '../photos/displayed-photo';
import { getBrowserDistanceUnit, listRunFigures } from './run-figures';
import type { RunFrame } from './RunMap';

const THUMBNAIL_SIZE = 88;
const MAX_THUMBNAIL_COUNT = 60;

interface Props {
  frame: RunFrame;
  selectedRunnerId: string | null;
  onRunnerSelect: (runnerId: string | null) => void;
  onPhotoPress: (photoId: string) => void;
}

function describeProgress(runner: Runner, time: number): string {
  if (runner.activity === 'finished') return 'Finished';
  return isStale(runner, time) ? `Last seen ${formatAge(time - runner.position.t)} ago` : 'On trail';
}

function RunnerRows({ frame, selectedRunnerId, onRunnerSelect }: Props) {
  const runners = [...frame.runners].sort((a, b) => a.hashName.localeCompare(b.hashName));
  if (runners.length === 0)
    return <Text color="textMuted">Hashers appear here a minute after they start tracking.</Text>;
  return runners.map((runner) => {
    const isSelected = runner.id === selectedRunnerId;
    const facts = [
      isSelected && 'Following',
      runner.isHare && 'Hare',
      formatDistance(runner.distanceM, getBrowserDistanceUnit()),
      describeProgress(runner, frame.time),
    ];
    return (
      <ListRow
        key={runner.id}
        title={runner.hashName}
        subtitle={facts.filter(Boolean).join(' · ')}
        leading={<View style={[styles.dot, { backgroundColor: getUserColor(runner.id) }]} />}
        onPress={() => onRunnerSelect(isSelected ? null : runner.id)}
      />
    );
  });
}

export function FollowPanel(props: Props) {
  const { frame, onPhotoPress } = props;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.row}>
        {listRunFigures(frame, getBrowserDistanceUnit()).map((figure) => (
          <StatTile key={figure.testID} {...figure} />
        ))}
      </View>
      {frame.photos.length > 0 && (
        <Card title="Photos" icon="camera">
          <ScrollView horizontal contentContainerStyle={styles.row}>
            {frame.photos.slice(0, MAX_THUMBNAIL_COUNT).map((photo) => (
              <Touchable
                key={photo.id}
                aria-label={describePhoto(photo)}
                onPress={() => onPhotoPress(photo.id)}
              >
                <Image source={{ uri: photo.urls.thumbnail }} style={styles.thumbnail} />
              </Touchable>
            ))}
          </ScrollView>
        </Card>
      )}
      <Card title="The pack" icon="people">
        <RunnerRows {...props} />
      </Card>
      <Text variant="caption" isCentered>
        Shared from Packhorn, the free app for hash running clubs.
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.gutter },
  row: { flexDirection: 'row', gap: space.sm },
  dot: { width: space.lg, height: space.lg, borderRadius: radii.full },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.segment,
    backgroundColor: palette.inset,
  },
});
