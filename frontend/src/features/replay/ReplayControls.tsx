import Slider from '@react-native-community/slider';
import type { TimeRange } from '@packhorn/domain/replay/timeline';
import { formatElapsedTime } from '@packhorn/domain/tracking/figures';
import { getWallClock } from '@packhorn/domain/time/zoned-time';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { palette, sizes, space } from '@/theme';
import { type Playback, PLAYBACK_SPEEDS } from './use-playback';

const SPEED_OPTIONS = PLAYBACK_SPEEDS.map((speed) => ({ value: speed, label: `${speed}×` }));

interface Props {
  playback: Playback;
  range: TimeRange;
  timeZone: string;
}

export function ReplayControls({ playback, range, timeZone }: Props) {
  const { time, isPlaying } = playback;
  const durationMs = range.endAt - range.startAt;
  const elapsedText = formatElapsedTime(time - range.startAt);
  // Native sliders hold a 32-bit float, which cannot represent a timestamp.
  const fraction = (time - range.startAt) / durationMs;
  return (
    <View>
      <View style={styles.times}>
        <Text testID="replay-elapsed" variant="figure" style={styles.elapsed}>
          {elapsedText}
        </Text>
        <Text variant="caption" style={styles.fill}>
          of {formatElapsedTime(durationMs)}
        </Text>
        <Text variant="caption">{getWallClock(time, timeZone).time} local time</Text>
      </View>
      <Slider
        testID="replay-scrubber"
        aria-label="Time in the run"
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={elapsedText}
        value={fraction}
        tapToSeek
        onSlidingStart={playback.pause}
        onValueChange={(value) => playback.setTime(range.startAt + value * durationMs)}
        minimumTrackTintColor={palette.action}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.textStrong}
        style={styles.scrubber}
      />
      <View style={styles.buttons}>
        <IconButton
          variant="floating"
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          onPress={isPlaying ? playback.pause : playback.play}
        />
        <View style={styles.fill}>
          <Segments options={SPEED_OPTIONS} value={playback.speed} onChange={playback.setSpeed} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  times: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  elapsed: { fontVariant: ['tabular-nums'] },
  scrubber: { height: sizes.target },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
});
