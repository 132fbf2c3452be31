import { clusterItems, getExpansionBounds } from '@packhorn/domain/explore/clusters';
import { containsPosition, getBounds } from '@packhorn/domain/geo/bounds';
import type { Kennel } from '@packhorn/domain/kennels/kennel';
import { formatRunTitle, type Run } from '@packhorn/domain/runs/run';
import { formatCount } from '@packhorn/domain/text/count';
import { router } from 'expo-router';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { createMapLayer } from '@/components/map/map-layer';
import { type MapCamera, SceneMap } from '@/components/map/SceneMap';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RemoteView } from '@/components/ui/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/platform/clock';
import type { Viewport } from '@/platform/map-scene';
import { sizes, space } from '@/theme';
import { PIN_SIZE } from '../explore/explore-scene';
import { ResultPin } from '../explore/ResultPin';
import { PastRunRow } from './PastRunRow';
import { usePastRuns } from './use-past-runs';

const TOWN_ZOOM = 11;
const MAX_START_ZOOM = 16;

function TrailMap({ kennel, runs }: { kennel: Kennel; runs: Run[] }) {
  const now = useNow();
  const starts = runs.flatMap((run) =>
    run.start ? { ...run.start, id: run.id, title: formatRunTitle(run) } : [],
  );
  const [camera, setCamera] = useState((): MapCamera => {
    const bounds = getBounds(starts);
    return bounds ? { bounds, maxZoom: MAX_START_ZOOM } : { center: kennel, zoom: TOWN_ZOOM };
  });
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [selectedRunIds, setSelectedRunIds] = useState<string[] | null>(null);
  const clusters = viewport
    ? clusterItems(
        starts.filter((start) => containsPosition(viewport.bounds, start)),
        viewport.zoom,
      )
    : [];
  const listedRuns = selectedRunIds ? runs.filter(({ id }) => selectedRunIds.includes(id)) : runs;

  function openCluster(clusterId: string): void {
    const cluster = clusters.find(({ id }) => id === clusterId);
    if (!cluster) return;
    if (cluster.members.length === 1) return router.push(`/run/${cluster.id}`);
    const bounds = getExpansionBounds(cluster, MAX_START_ZOOM);
    setSelectedRunIds(cluster.members.map(({ id }) => id));
    if (bounds) setCamera({ bounds, maxZoom: MAX_START_ZOOM });
  }

  const pins = clusters.map(({ id, lat, lng, members }) => ({
    id,
    position: { lat, lng },
    accessibilityLabel: (members.length === 1 && members[0]?.title) || formatCount(members.length, 'run'),
    appearance: { count: members.length, status: 'posted' as const },
    size: PIN_SIZE,
  }));
  const layer = createMapLayer({
    name: 'past-start',
    scene: { pins },
    PinView: ResultPin,
    onPinPress: ({ id }) => openCluster(id),
  });

  return (
    <>
      <SceneMap
        layers={[layer]}
        camera={camera}
        onPress={() => setSelectedRunIds(null)}
        onViewportChange={setViewport}
        style={styles.map}
      />
      <View style={styles.header}>
        <Text role="heading" variant="label">
          {selectedRunIds
            ? `${formatCount(listedRuns.length, 'run')} from here`
            : formatCount(runs.length, 'past run')}
        </Text>
        {selectedRunIds && <Button variant="link" label="Show all" onPress={() => setSelectedRunIds(null)} />}
      </View>
      <View style={styles.list}>
        <FlatList
          data={listedRuns}
          renderItem={({ item }) => <PastRunRow run={item} now={now} />}
          contentContainerStyle={styles.listContent}
        />
      </View>
    </>
  );
}

export function TrailMapScreen({ kennel }: { kennel: Kennel }) {
  return (
    <Screen title="Trail map" isScrollable={false}>
      <RemoteView remote={usePastRuns(kennel.id)} subject="past runs">
        {(runs) =>
          runs.length > 0 ? (
            <TrailMap kennel={kennel} runs={runs} />
          ) : (
            <EmptyState
              icon="map"
              title="No trails yet"
              message={`Each start appears here once ${kennel.name} has run from it.`}
            />
          )
        }
      </RemoteView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 3 },
  header: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.gutter,
  },
  list: { flex: 2 },
  listContent: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
});
