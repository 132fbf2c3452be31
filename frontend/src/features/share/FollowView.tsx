import { SECOND_MS } from '@packhorn/domain/constants';
import { getMediaPath } from '@packhorn/domain/photos/media-path';
import { SHARE_DELAY_MS } from '@packhorn/domain/share/following';
import type { SharedRun } from '@packhorn/domain/share/shared-run';
import { decodeTrackPoints } from '@packhorn/domain/tracking/track-codec';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { MapCamera } from '@/components/map/SceneMap';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';
import { addPhotoUrls } from '../photos/displayed-photo';
import { FollowPanel } from './FollowPanel';
import { PhotoLightbox } from './PhotoLightbox';
import { type RunFrame, RunMap } from './RunMap';
import { StatusBadge, type StatusBadgeProps } from './StatusBadge';
import { useOverviewCamera } from './use-overview-camera';

const MIN_WIDE_LAYOUT_WIDTH = 720;
const PANEL_WIDTH = 380;
const RUNNER_ZOOM = 16;

interface Props {
  sharedRun: SharedRun;
  isDisconnected: boolean;
}

function buildFrame({ cutoffAt, start, runners, trail, photos }: SharedRun): RunFrame {
  return {
    time: cutoffAt,
    start,
    trail,
    runners: runners.map((runner) => ({
      ...runner,
      segments: runner.segments.map((encoded) => decodeTrackPoints(encoded)),
      tail: [],
      batteryPercent: null,
    })),
    photos: photos.map((photo) => addPhotoUrls(photo, getMediaPath)),
  };
}

function getStatus({ sharedRun, isDisconnected }: Props): StatusBadgeProps {
  if (isDisconnected) return { label: 'Reconnecting…', color: 'caution' };
  if (sharedRun.isFinished) return { label: 'Finished', color: 'textMuted' };
  return { label: `Live · ${SHARE_DELAY_MS / SECOND_MS} s behind`, color: 'good' };
}

/** Shows the whole run or follows the selected runner, and stays still once the viewer has moved the map. */
function useFollowCamera(frame: RunFrame) {
  const [selectedRunnerId, setSelectedRunnerId] = useState<string | null>(null);
  const [frozenCamera, setFrozenCamera] = useState<MapCamera | null>(null);
  const overviewCamera = useOverviewCamera(frame);
  const center = frame.runners.find(({ id }) => id === selectedRunnerId)?.position;
  const camera = useMemo(
    // The map moves only for a new object, hence the copy.
    () => frozenCamera ?? (center ? { center, zoom: RUNNER_ZOOM } : { ...overviewCamera }),
    [frozenCamera, center, overviewCamera],
  );

  function selectRunner(runnerId: string | null): void {
    setSelectedRunnerId(runnerId);
    setFrozenCamera(null);
  }

  const isOverview = !frozenCamera && !center;
  return { camera, isOverview, selectedRunnerId, selectRunner, freezeCamera: () => setFrozenCamera(camera) };
}

export function FollowView(props: Props) {
  const { sharedRun } = props;
  const isWide = useWindowDimensions().width >= MIN_WIDE_LAYOUT_WIDTH;
  const frame = useMemo(() => buildFrame(sharedRun), [sharedRun]);
  const { camera, isOverview, selectedRunnerId, selectRunner, freezeCamera } = useFollowCamera(frame);
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);
  const viewedPhoto = frame.photos.find(({ id }) => id === viewedPhotoId);

  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="label" numberOfLines={1}>
            {sharedRun.kennelName}
          </Text>
          <Text role="heading" variant={isWide ? 'tabTitle' : 'sheetTitle'} numberOfLines={2}>
            {sharedRun.title}
          </Text>
        </View>
        <StatusBadge {...getStatus(props)} />
      </View>
      <View style={[styles.fill, isWide && styles.row]}>
        <View style={styles.map}>
          <RunMap
            frame={frame}
            camera={camera}
            selectedRunnerId={selectedRunnerId}
            onUserPan={freezeCamera}
            onPhotoPress={setViewedPhotoId}
          />
          {!isOverview && (
            <IconButton
              variant="map"
              icon="scan"
              label="Show the whole run"
              onPress={() => selectRunner(null)}
              style={styles.fitButton}
            />
          )}
        </View>
        <View style={isWide ? styles.sidePanel : styles.fill}>
          <FollowPanel
            frame={frame}
            selectedRunnerId={selectedRunnerId}
            onRunnerSelect={selectRunner}
            onPhotoPress={setViewedPhotoId}
          />
        </View>
      </View>
      {viewedPhoto && <PhotoLightbox photo={viewedPhoto} onClose={() => setViewedPhotoId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  titles: { flex: 1, gap: 2 },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  map: { flex: 1.5 },
  sidePanel: { width: PANEL_WIDTH },
  fitButton: { position: 'absolute', top: space.md, right: space.md },
});
