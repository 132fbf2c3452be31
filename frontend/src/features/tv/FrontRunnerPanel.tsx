import { SECOND_MS } from '@packhorn/domain/constants';
import type { TrackedRunner } from '@packhorn/domain/replay/timeline';
import { summarizePack } from '@packhorn/domain/share/pack-summary';
import { findFrontRunner } from '@packhorn/domain/tracking/runner-status';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';
import { type RunFrame, RunMap } from '../share/RunMap';
import { TvPanel, TvPanelMessage } from './TvPanel';

const ZOOM = 16;
const GLIDE_DURATION_MS = 2 * SECOND_MS;

function FrontRunnerCamera({ frame, frontRunner }: { frame: RunFrame; frontRunner: TrackedRunner }) {
  const { lat, lng } = frontRunner.position;
  const camera = useMemo(
    () => ({ center: { lat, lng }, zoom: ZOOM, glideDurationMs: GLIDE_DURATION_MS }),
    [lat, lng],
  );
  return (
    <>
      <View style={styles.heading}>
        <Text variant="label" color="actionText">
          In front
        </Text>
        <Text testID="front-runner-name" variant="sheetTitle" numberOfLines={1} style={styles.name}>
          {frontRunner.hashName}
        </Text>
      </View>
      <RunMap
        testID="front-runner-map"
        frame={{ ...frame, runners: [frontRunner] }}
        camera={camera}
        isInteractive={false}
      />
    </>
  );
}

export function FrontRunnerPanel({ frame }: { frame: RunFrame }) {
  const { runners, start, time } = frame;
  const frontRunner = start && findFrontRunner(runners, start, time);
  const message = summarizePack(runners, time).isEveryoneIn ? 'Everyone is in' : 'No front runner right now';
  return (
    <TvPanel testID="front-runner">
      {frontRunner ? (
        <FrontRunnerCamera frame={frame} frontRunner={frontRunner} />
      ) : (
        <TvPanelMessage icon="flag" message={message} />
      )}
    </TvPanel>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  name: { flex: 1 },
});
