import { formatRunTitle, type Run } from '@packhorn/domain/runs/run';
import { useState } from 'react';
import { SceneMap } from '@/components/map/SceneMap';
import { createStartLayer } from '@/components/map/start-layer';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/platform/clock';
import { requestLocationPermission, useLocationPermission } from '@/platform/location/permission';
import { TrackingButton } from '../tracking/TrackingButton';
import { useIsInPack, usePack } from '../tracking/use-pack';
import { createPackLayer } from './pack-layer';

export function PackScreen({ run }: { run: Run }) {
  const now = useNow();
  const runners = usePack(run).data ?? [];
  const isInPack = useIsInPack(run);
  const permission = useLocationPermission();
  const [camera] = useState(
    run.start ? { center: run.start, zoom: 14 } : { center: { lat: 0, lng: 0 }, zoom: 1 },
  );
  const footer = (
    <>
      {permission?.isGranted === false && (
        <Banner
          icon="location"
          title="Location is off"
          action={{ label: 'Allow', onPress: requestLocationPermission }}
        />
      )}
      {!isInPack && <Banner icon="people" title="Start tracking to join the pack" />}
      <TrackingButton run={run} />
    </>
  );
  return (
    <Screen title={formatRunTitle(run)} isScrollable={false} footer={footer}>
      <SceneMap
        camera={camera}
        layers={[
          createStartLayer(run.start),
          createPackLayer({ runners, start: run.start, now, viewport: null }),
        ]}
      />
    </Screen>
  );
}
