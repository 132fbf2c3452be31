import type { DirectoryEntry } from '@packhorn/domain/directory/entry';
import { formatLocation, type Place } from '@packhorn/domain/places/place';
import { ErrorText } from '@/components/ui/ErrorText';
import type { IconName } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';
import { useGazetteer } from './search-indexes';

const PLACE_STYLES: Record<Place['kind'], { icon: IconName; label?: string }> = {
  city: { icon: 'location' },
  county: { icon: 'map', label: 'County' },
  region: { icon: 'map', label: 'Region' },
  country: { icon: 'earth', label: 'Country' },
};

export const getPlaceRowKey = ({ kind, name, lat, lng }: Place): string => [kind, name, lat, lng].join();

export function PlaceRow({ place, onPress }: { place: Place; onPress: () => void }) {
  const { icon, label } = PLACE_STYLES[place.kind];
  const region = place.region === place.name ? '' : place.region;
  const location = place.kind !== 'country' && formatLocation({ city: '', region, country: place.country });
  return (
    <MenuRow
      testID="place-suggestion"
      icon={icon}
      title={place.name}
      subtitle={[label, location].filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}

export function KennelRow({ kennel, onPress }: { kennel: DirectoryEntry; onPress: () => void }) {
  return (
    <MenuRow
      testID="kennel-suggestion"
      icon="paw"
      title={kennel.name}
      subtitle={[kennel.shortName, formatLocation(kennel)].filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}

/** The credit for the list of places, or why the list is not there yet. */
export function GazetteerNote() {
  const { status } = useGazetteer();
  if (status === 'failed') return <ErrorText message="Places couldn't be loaded. Check your signal." />;
  return (
    <Text variant="caption">
      {status === 'ready' ? 'Places from GeoNames, CC BY 4.0' : 'Loading places…'}
    </Text>
  );
}
