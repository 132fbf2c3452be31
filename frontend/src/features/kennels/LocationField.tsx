import type { Position } from '@packhorn/domain/geo/position';
import { getDistanceM } from '@packhorn/domain/geo/sphere';
import { CITY_MAX_LENGTH, type ListingLocation } from '@packhorn/domain/kennels/listing';
import { findCityAt } from '@packhorn/domain/places/find-places';
import { formatLocation, type Place } from '@packhorn/domain/places/place';
import { searchPlaces } from '@packhorn/domain/places/search-places';
import { useDeferredValue, useMemo, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { type MapCamera, SceneMap } from '@/components/map/SceneMap';
import { ErrorText } from '@/components/ui/ErrorText';
import { Field } from '@/components/ui/Field';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { radii, sizes } from '@/theme';
import { WORLD_CAMERA } from '../explore/saved-view';
import { useGazetteer } from '../explore/search-indexes';
import { GazetteerNote, getPlaceRowKey, PlaceRow } from '../explore/suggestion-rows';
import { createKennelLayer, KENNEL_ZOOM } from './kennel-layer';

const MAX_SUGGESTIONS = 4;
/** A pin this close to the chosen town keeps its name and country, even where another town is nearer. */
const SAME_TOWN_RADIUS_M = 15_000;

interface Props {
  location: ListingLocation | null;
  errorMessage: string | undefined;
  onChange: (location: ListingLocation) => void;
}

function toLocation({ kind, name, region, country }: Place, { lat, lng }: Position): ListingLocation {
  const isSubdivision = kind === 'region' || kind === 'county';
  return { lat, lng, country, city: kind === 'city' ? name : '', region: isSubdivision ? name : region };
}

export function LocationField({ location, errorMessage, onChange }: Props) {
  const { gazetteer } = useGazetteer();
  const [text, setText] = useState('');
  const [town, setTown] = useState(location);
  const [camera, setCamera] = useState<MapCamera>(
    location ? { center: location, zoom: KENNEL_ZOOM } : WORLD_CAMERA,
  );
  const query = useDeferredValue(text.trim());
  const matches = useMemo(
    () => (gazetteer ? searchPlaces(gazetteer, query, MAX_SUGGESTIONS) : []),
    [gazetteer, query],
  );

  function selectTown(nextLocation: ListingLocation): void {
    setTown(nextLocation);
    onChange(nextLocation);
  }

  function selectPlace(place: Place): void {
    Keyboard.dismiss();
    setText('');
    setCamera(
      place.bounds ? { bounds: place.bounds, maxZoom: KENNEL_ZOOM } : { center: place, zoom: KENNEL_ZOOM },
    );
    selectTown(toLocation(place, place));
  }

  function movePin(position: Position): void {
    if (town && getDistanceM(town, position) < SAME_TOWN_RADIUS_M) return onChange({ ...town, ...position });
    const city = gazetteer && findCityAt(gazetteer, position);
    if (city) onChange(toLocation(city, position));
  }

  return (
    <>
      <Field
        label="Where it runs"
        hint={location ? 'Tap the map to move the pin.' : 'Or tap the map to drop a pin.'}
      >
        <SearchField placeholder="Search for a town or city" value={text} onChangeText={setText} />
        <ErrorText message={errorMessage} />
        {matches.map(({ place }) => (
          <PlaceRow key={getPlaceRowKey(place)} place={place} onPress={() => selectPlace(place)} />
        ))}
        {query !== '' && gazetteer && matches.length === 0 && (
          <Text color="textMuted">No such place is known.</Text>
        )}
        {(query !== '' || !gazetteer) && <GazetteerNote />}
        <SceneMap
          layers={location ? [createKennelLayer(location)] : []}
          camera={camera}
          onPress={movePin}
          style={styles.map}
        />
      </Field>
      {location && (
        <TextField
          label="Town or city"
          hint={formatLocation({ ...location, city: '' })}
          value={location.city}
          maxLength={CITY_MAX_LENGTH}
          onChangeText={(city) => selectTown({ ...location, city })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: sizes.mapPreview, borderRadius: radii.standard },
});
