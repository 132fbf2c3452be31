import { RADAR_RANGE_M, RADAR_RING_SPACING_M, readRadar } from '@packhorn/domain/pack/radar';
import type { Run } from '@packhorn/domain/runs/run';
import { formatCount } from '@packhorn/domain/text/count';
import { formatDistance } from '@packhorn/domain/text/distance';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { useState } from 'react';
import { createStartLayer } from '@/components/map/start-layer';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Viewport } from '@/platform/map-scene';
import { useStoredValue } from '@/platform/storage/stored-value';
import { createLostLayer } from '../lost/lost-layer';
import { ConnectionNotice } from '../pack/ConnectionNotice';
import { storedMapTheme } from '../pack/map-preferences';
import { createPackLayer } from '../pack/pack-layer';
import { openCompassToRunner } from '../pack/pack-routes';
import { PositionGate } from '../pack/PositionGate';
import { type LivePack, useLivePack } from '../pack/use-live-pack';
import { useDistanceUnit } from '../people/use-profiles';
import { createRadarLayer } from './radar-layer';
import { RadarFigures } from './RadarFigures';
import { RadarMap } from './RadarMap';

function Radar({ run, pack, origin }: { run: Run; pack: LivePack; origin: Fix }) {
  const { ownUserId, now } = pack;
  const unit = useDistanceUnit();
  const theme = useStoredValue(storedMapTheme);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const reading = readRadar(origin, pack.others);
  const lostEntries = reading.contacts.filter((entry) => entry.status === 'lost');
  const guideToRunner = (runnerId: string) => runnerId !== ownUserId && openCompassToRunner(run.id, runnerId);

  const baseLayers = [
    createRadarLayer(origin, reading, theme),
    createStartLayer(run.start),
    createLostLayer({ lostEntries, ownUserId, onPress: guideToRunner }),
  ];
  const packLayer = createPackLayer({
    runners: reading.contacts.flatMap((entry) => entry.runner ?? []),
    // The front runner may be out of range, so the radar marks none.
    start: null,
    now,
    viewport,
    ownUserId,
    ownFix: origin,
    unlabelledIds: [ownUserId, ...lostEntries.map((entry) => entry.userId)],
    obstacles: baseLayers.flatMap((layer) => layer.pins),
    onRunnerPress: guideToRunner,
  });

  const rangeText = `${formatCount(reading.contacts.length, 'hasher')} within ${formatDistance(RADAR_RANGE_M, unit)}`;
  const caption = (
    <>
      <ConnectionNotice pack={pack} />
      <Text variant="caption" isCentered>
        {`Rings every ${formatDistance(RADAR_RING_SPACING_M, unit)}`}
        {pack.remote.status === 'ready' && ` · ${rangeText}`}
      </Text>
    </>
  );
  return (
    <>
      <RadarFigures origin={origin} reading={reading} pack={pack} />
      <RadarMap
        origin={origin}
        scaleM={reading.scaleM}
        layers={[...baseLayers, packLayer]}
        theme={theme}
        onViewportChange={setViewport}
        caption={caption}
      />
    </>
  );
}

export function RadarScreen({ run }: { run: Run }) {
  const pack = useLivePack(run);
  return (
    <Screen title="Radar" isScrollable={false}>
      <PositionGate position={pack.ownPosition}>
        {(origin) => <Radar run={run} pack={pack} origin={origin} />}
      </PositionGate>
    </Screen>
  );
}
