import { formatCount } from '@packhorn/domain/text/count';
import { formatDistance } from '@packhorn/domain/text/distance';
import { simplifySegments } from '@packhorn/domain/trail/simplify-segments';
import type { Segments } from '@packhorn/domain/trail/trail-line';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { askConfirmation } from '@/components/ui/confirm';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useUserId } from '@/platform/session';
import { useAction } from '@/platform/use-action';
import { space } from '@/theme';
import { useDistanceUnit } from '../people/use-profiles';
import {
  deleteTrailRecording,
  pauseTrailRecording,
  readRecordedTrack,
  startTrailRecording,
  type TrailRecording,
} from './trail-recording';

interface Props {
  runId: string;
  recording: TrailRecording;
  officialMarkCount: number;
  onFinish: (segments: Segments) => void;
}

export function RecordingPanel({ runId, recording, officialMarkCount, onFinish }: Props) {
  const userId = useUserId();
  const unit = useDistanceUnit();
  const isPaused = recording.status === 'paused';

  const togglePause = useAction(() =>
    isPaused ? startTrailRecording(userId, runId) : pauseTrailRecording(),
  );
  const finish = useAction(async () => {
    await pauseTrailRecording();
    const segments = simplifySegments(readRecordedTrack(userId, runId).segments);
    if (segments.length > 0) onFinish(segments);
    else showToast('Too little has been recorded to make a line.');
  });

  async function discardRecording(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Discard this recording?',
      message: 'The line you walked is lost. The marks you laid stay.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) deleteTrailRecording(userId, runId);
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.fill}>
          <Text variant="label" color={isPaused ? 'caution' : 'good'}>
            {isPaused ? 'Paused' : 'Recording'} · {formatCount(officialMarkCount, 'mark')}
          </Text>
          <Text testID="recorded-length" variant="largeFigure" maxFontSizeMultiplier={1.2}>
            {formatDistance(recording.track.distanceM, unit)}
          </Text>
        </View>
        {isPaused && (
          <IconButton icon="trash" color="dangerText" label="Discard recording" onPress={discardRecording} />
        )}
      </View>
      <ErrorText message={togglePause.errorMessage ?? finish.errorMessage} />
      <View style={styles.row}>
        <Button
          variant="neutral"
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? 'Resume' : 'Pause'}
          onPress={togglePause.run}
          style={styles.fill}
        />
        <Button icon="checkmark" label="Finish" onPress={finish.run} style={styles.fill} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});
