import { containsPosition } from '@packhorn/domain/geo/bounds';
import type { ListingLocation } from '@packhorn/domain/kennels/listing';
import { findCities, findCountry } from '@packhorn/domain/places/find-places';
import type { Gazetteer } from '@packhorn/domain/places/gazetteer';
import type { Place } from '@packhorn/domain/places/place';
import { UserError } from '@packhorn/domain/user-error';
import type { Cells } from './csv-table';
import { parseCoordinate } from './parse-cells';

function locateByCoordinates(cells: Cells, { country, name, bounds }: Place): ListingLocation {
  const lat = parseCoordinate(cells.lat, 'lat');
  const lng = parseCoordinate(cells.lng, 'lng');
  if (lat === 0 && lng === 0)
    throw new UserError('lat and lng are both 0. Leave them empty to use the city.');
  if (bounds && !containsPosition(bounds, { lat, lng }) && containsPosition(bounds, { lat: lng, lng: lat }))
    throw new UserError(`lat ${lat} and lng ${lng} are outside ${name}, and appear to be swapped.`);
  return { city: cells.city, region: cells.region, country, lat, lng };
}

function locateByCity(
  gazetteer: Gazetteer,
  { city, region }: Cells,
  { country, name }: Place,
): ListingLocation {
  if (city === '') throw new UserError('it needs a city, or both lat and lng.');
  const candidates = findCities(gazetteer, { city, region, country });
  const [place] = candidates;
  if (!place) {
    const area = [region, name].filter(Boolean).join(', ');
    throw new UserError(`city "${city}" is not known in ${area}. Correct it, or add lat and lng.`);
  }
  if (candidates.length > 1) {
    const regions = candidates.map((candidate) => candidate.region).join('; ');
    throw new UserError(`city "${city}" is ambiguous (${regions}). Add a region, or lat and lng.`);
  }
  return { city, region: region || place.region, country, lat: place.lat, lng: place.lng };
}

export function parseLocation(gazetteer: Gazetteer, cells: Cells): ListingLocation & { isCityCenter?: true } {
  if (cells.country === '') throw new UserError('it needs a country.');
  const country = findCountry(gazetteer, cells.country);
  if (!country) throw new UserError(`country "${cells.country}" is not a country's name or ISO code.`);
  if (cells.lat !== '' && cells.lng !== '') return locateByCoordinates(cells, country);
  return { ...locateByCity(gazetteer, cells, country), isCityCenter: true };
}
