import { formatRunTitle, type Run } from '@packhorn/domain/runs/run';
import { getRunStatus } from '@packhorn/domain/runs/run-status';
import type { DistanceUnit } from '@packhorn/domain/text/distance';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { QrCode } from '@/components/ui/QrCode';
import { Text } from '@/components/ui/Text';
import { radii, space } from '@/theme';
import { RUN_STATUS_STYLES } from '../runs/run-status-styles';
import { listRunFigures } from '../share/run-figures';
import { type RunFrame, RunMap } from '../share/RunMap';
import { StatusBadge } from '../share/StatusBadge';
import { useOverviewCamera } from '../share/use-overview-camera';
import { FrontRunnerPanel } from './FrontRunnerPanel';
import { PhotoFeedPanel } from './PhotoFeedPanel';

const QR_CODE_SIZE = 112;
const COMPACT_QR_CODE_SIZE = 76;

interface Props {
  run: Run;
  frame: RunFrame;
  isConnected: boolean;
  /** True on a display as low as a phone's. */
  isCompact: boolean;
  followUrl: string | null;
  distanceUnit: DistanceUnit;
  onClose?: () => void;
}

export function TvLayout({ run, frame, isConnected, isCompact, followUrl, distanceUnit, onClose }: Props) {
  const camera = useOverviewCamera(frame);
  // On a small map, thumbnails would cover the tracks.
  const mapFrame = isCompact ? { ...frame, photos: [] } : frame;
  return (
    <View style={styles.page}>
      <View style={styles.main}>
        <View style={styles.row}>
          {onClose && <IconButton icon="close" label="Close the TV view" onPress={onClose} />}
          <Text
            role="heading"
            variant={isCompact ? 'sheetTitle' : 'tabTitle'}
            numberOfLines={1}
            style={styles.fill}
          >
            {formatRunTitle(run)}
          </Text>
          {isConnected ? (
            <StatusBadge {...RUN_STATUS_STYLES[getRunStatus(run, frame.time)]} />
          ) : (
            <StatusBadge label="Connecting…" color="caution" />
          )}
        </View>
        <RunMap frame={mapFrame} camera={camera} isInteractive={false} style={styles.map} />
        <View style={styles.figures}>
          {listRunFigures(frame, distanceUnit).map(({ testID, value, label }) => (
            <View key={testID} testID={testID} style={styles.figure}>
              <Text variant={isCompact ? 'figure' : 'largeFigure'} color="actionText">
                {value}
              </Text>
              <Text variant={isCompact ? 'label' : 'button'}>{label}</Text>
            </View>
          ))}
        </View>
      </View>
      <View style={styles.side}>
        <FrontRunnerPanel frame={frame} />
        <PhotoFeedPanel photos={frame.photos} captionLineCount={isCompact ? 1 : 2} />
        {followUrl && (
          <View style={styles.row}>
            <QrCode url={followUrl} size={isCompact ? COMPACT_QR_CODE_SIZE : QR_CODE_SIZE} />
            <Text variant={isCompact ? 'rowTitle' : 'smallFigure'} style={styles.fill}>
              Scan to follow on your phone
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', gap: space.md, padding: space.md },
  main: { flex: 7, gap: space.sm },
  side: { flex: 3, minWidth: 220, gap: space.sm },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  map: { flex: 1, borderRadius: radii.standard },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', columnGap: space.md },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
});
