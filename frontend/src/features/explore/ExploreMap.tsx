import { getExpansionBounds } from '@packhorn/domain/explore/clusters';
import { StyleSheet, View } from 'react-native';
import { createMapLayer } from '@/components/map/map-layer';
import { MAP_CREDIT_HEIGHT, SceneMap } from '@/components/map/SceneMap';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/theme';
import { CAMERA_PADDING, MAX_CLUSTER_ZOOM, type ResultScenePin } from './explore-scene';
import { createOriginLayer } from './origin-layer';
import { ResultPin } from './ResultPin';
import type { Explore } from './use-explore';

interface Props {
  explore: Explore;
  pins: ResultScenePin[];
  selectedPinId: string | null;
  onSelectPin: (pinId: string | null) => void;
}

export function ExploreMap({ explore, pins, selectedPinId, onSelectPin }: Props) {
  const { origin, place, filters } = explore;

  function openPin(pinId: string): void {
    const pin = pins.find(({ id }) => id === pinId);
    const bounds = pin && getExpansionBounds(pin.cluster, MAX_CLUSTER_ZOOM);
    onSelectPin(bounds ? null : pinId);
    if (bounds) explore.setCamera({ bounds, padding: CAMERA_PADDING, maxZoom: MAX_CLUSTER_ZOOM });
  }

  const layers = [
    createMapLayer({
      name: 'pin',
      scene: {
        pins: pins.map((pin) => ({
          ...pin,
          appearance: { ...pin.appearance, isSelected: pin.id === selectedPinId },
        })),
      },
      PinView: ResultPin,
      onPinPress: ({ id }) => openPin(id),
    }),
  ];
  if (origin) layers.push(createOriginLayer(origin, place?.name ?? 'You', filters.maxDistanceM));

  return (
    <View style={styles.container}>
      <SceneMap
        layers={layers}
        camera={explore.camera}
        onPress={() => onSelectPin(null)}
        onUserPan={() => onSelectPin(null)}
        onViewportChange={explore.setViewport}
      />
      <IconButton
        variant="map"
        icon={explore.isLocating ? 'ellipsis-horizontal' : 'locate'}
        label={explore.isLocating ? 'Finding your position' : 'Near me'}
        onPress={explore.showNearMe}
        style={styles.locateButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  locateButton: { position: 'absolute', right: space.sm, bottom: MAP_CREDIT_HEIGHT },
});
