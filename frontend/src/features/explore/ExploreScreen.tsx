import { router } from 'expo-router';
import { createMapLayer } from '@/components/map/map-layer';
import { SceneMap } from '@/components/map/SceneMap';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { KennelSearch } from './KennelSearch';
import { useDirectory } from './use-directory';

const WORLD_CAMERA = { center: { lat: 30, lng: 10 }, zoom: 2 };
const PIN_SIZE = { width: 32, height: 32 };

const KennelPin = () => <Icon name="paw" color="action" />;
const openKennel = (kennelId: string) => router.push(`/kennel/${kennelId}`);

export function ExploreScreen({ isTab }: { isTab: boolean }) {
  const pins = useDirectory().data?.map((kennel) => ({
    id: kennel.id,
    position: kennel,
    accessibilityLabel: kennel.name,
    appearance: {},
    size: PIN_SIZE,
  }));
  const layer = createMapLayer({
    name: 'kennel',
    scene: { pins },
    PinView: KennelPin,
    onPinPress: (pin) => openKennel(pin.id),
  });
  return (
    <Screen title="Explore" isTab={isTab}>
      <KennelSearch onSelect={openKennel} />
      <SceneMap layers={[layer]} camera={WORLD_CAMERA} />
    </Screen>
  );
}
