import { acceptsLostAlerts } from '@packhorn/domain/lost/lost-alert';
import { addNearbyOwnPosition, listOverviewPositions } from '@packhorn/domain/pack/overview';
import { isStillOut, type PackEntry } from '@packhorn/domain/pack/pack-list';
import { formatRunTitle, type Run } from '@packhorn/domain/runs/run';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import type { Viewport } from '@/platform/map-scene';
import { space } from '@/theme';
import { LostButton } from '../lost/LostButton';
import { LostSheet } from '../lost/LostSheet';
import { TrackingFigures } from '../tracking/TrackingFigures';
import { useRunnerTrack } from '../tracking/use-runner-track';
import { MapControls } from './MapControls';
import { openPackTool } from './pack-routes';
import { PackAlerts } from './PackAlerts';
import { PackMap } from './PackMap';
import { PackMenu } from './PackMenu';
import { PackToolbar } from './PackToolbar';
import { RunnerSheet } from './RunnerSheet';
import { StatusPill } from './StatusPill';
import { useLivePack } from './use-live-pack';
import { usePackCamera } from './use-pack-camera';
import { usePackExtensions } from './use-pack-extensions';
import { useRequestedRunner } from './use-requested-runner';

interface Props {
  run: Run;
  /** A runner to select and bring into view, from a notification or the pack list. */
  requestedRunnerId?: string;
}

export function PackScreen({ run, requestedRunnerId }: Props) {
  const pack = useLivePack(run);
  const { isInPack, others, fix, ownPosition } = pack;
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [openSheet, setOpenSheet] = useState<'menu' | 'lost' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const extensions = usePackExtensions({ run, isInPack, fix, viewport, closeMenu: closeSheet });
  const overviewPositions = listOverviewPositions({ others, ownPosition, start: run.start });
  const packCamera = usePackCamera({ overviewPositions, ownPosition, viewport });

  const [selectedRunnerId, setSelectedRunnerId] = useState<string | null>(null);
  const findEntry = (userId?: string | null) =>
    pack.entries.find((entry) => entry.userId === userId && entry.status !== 'untracked');
  const selectedEntry = findEntry(selectedRunnerId);
  const selectedTrack = useRunnerTrack(run.id, selectedEntry?.runner?.id ?? null);

  function showRunner({ userId, position }: PackEntry): void {
    setSelectedRunnerId(userId);
    if (position) packCamera.fitPositions(addNearbyOwnPosition([position], ownPosition));
  }

  function selectRunner(runnerId: string | null): void {
    setSelectedRunnerId(runnerId);
    if (!runnerId) packCamera.leaveSelection();
  }

  // Someone who was on the map only through their alert leaves it when that is resolved.
  if (selectedRunnerId && !selectedEntry) selectRunner(null);
  useRequestedRunner(findEntry(requestedRunnerId), showRunner);

  const stillOutButton = pack.runners.length > 0 && (
    <Button
      variant="link"
      label={`${pack.entries.filter(isStillOut).length} ${pack.isRunFinished ? 'out at the end' : 'still out'}`}
      onPress={() => openPackTool('pack-list', run.id)}
    />
  );

  return (
    <Screen title={formatRunTitle(run)} action={stillOutButton} isScrollable={false}>
      <View style={styles.figures}>
        <TrackingFigures run={run} />
      </View>
      <PackAlerts runId={run.id} pack={pack} selectedRunnerId={selectedRunnerId} onShowRunner={showRunner} />
      <View style={styles.mapArea}>
        <PackMap
          run={run}
          pack={pack}
          packCamera={packCamera}
          viewport={viewport}
          extensions={extensions}
          selectedRunnerId={selectedRunnerId}
          selectedTrack={selectedTrack.data}
          onSelectRunner={selectRunner}
          onViewportChange={setViewport}
        />
        <View style={styles.notices}>
          {!selectedEntry && extensions.notices}
          {packCamera.isMeMode && <StatusPill icon="navigate" text="Me mode: the pack is hidden" />}
        </View>
        {!selectedEntry && (
          <MapControls
            packCamera={packCamera}
            hasOwnPosition={ownPosition !== null}
            lostButton={
              acceptsLostAlerts(run, pack.now) && <LostButton onPress={() => setOpenSheet('lost')} />
            }
          >
            {extensions.controls}
          </MapControls>
        )}
      </View>
      {selectedEntry ? (
        <RunnerSheet
          run={run}
          pack={pack}
          entry={selectedEntry}
          track={selectedTrack}
          onFitPositions={packCamera.fitPositions}
          onClose={() => selectRunner(null)}
        />
      ) : (
        <PackToolbar run={run} onOpenMenu={() => setOpenSheet('menu')} />
      )}
      {openSheet === 'menu' && (
        <PackMenu onClose={closeSheet}>
          {extensions.menuRows}
          {extensions.destructiveMenuRows}
        </PackMenu>
      )}
      {openSheet === 'lost' && (
        <LostSheet runId={run.id} ownAlert={pack.ownAlert} position={ownPosition} onClose={closeSheet} />
      )}
      {extensions.overlays}
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { paddingHorizontal: space.gutter },
  mapArea: { flex: 1 },
  notices: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    gap: space.xs,
    pointerEvents: 'box-none',
  },
});
