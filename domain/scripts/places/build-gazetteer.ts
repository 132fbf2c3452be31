import { getGridCell } from '../../src/geo/grid-cell';
import {
  encodeNamePosting,
  type GazetteerData,
  NAME_KINDS,
  type NameKind,
  type PlaceRow,
} from '../../src/places/gazetteer';
import { getPlaceKey, PLACE_KINDS } from '../../src/places/place';
import { buildTermIndex, type TermIndex } from '../../src/search/term-index';
import { isAscii } from '../../src/search/words';
import type { SourcePlace } from './list-places';

const MIN_MAJOR_CITY_WEIGHT = 5;
const MAX_ALTERNATE_KEY_LENGTH = 24;

const roundNumber = (value: number, digits: number) => Number(value.toFixed(digits));

const escapeNonAscii = (json: string) =>
  json.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

function buildNameIndex(
  places: SourcePlace[],
  isIncluded: (place: SourcePlace, key: string) => boolean,
  nameKinds: readonly NameKind[] = NAME_KINDS,
): TermIndex {
  return buildTermIndex(
    places.flatMap((place, rowIndex) => {
      const postingsByKey = new Map<string, number>();
      for (const nameKind of nameKinds) {
        for (const key of place.names[nameKind].map(getPlaceKey)) {
          const isTooLong = nameKind === 'alternate' && key.length > MAX_ALTERNATE_KEY_LENGTH;
          if (!isTooLong && !postingsByKey.has(key))
            postingsByKey.set(key, encodeNamePosting(rowIndex, nameKind));
        }
      }
      return [...postingsByKey].filter(([key]) => isIncluded(place, key));
    }),
  );
}

export function buildGazetteer(places: SourcePlace[]): GazetteerData {
  const rowIndexesByCode = new Map(places.map(({ code }, rowIndex) => [code, rowIndex]));
  const rows = places.map(({ kind, name, country, lat, lng, weight, parentCodes, bounds }) => {
    const [parentIndex = -1] = parentCodes.flatMap((code) => rowIndexesByCode.get(code) ?? []);
    const row: PlaceRow = [
      PLACE_KINDS.indexOf(kind),
      name,
      country,
      roundNumber(lat, 4),
      roundNumber(lng, 4),
      roundNumber(weight, 2),
      parentIndex,
    ];
    return JSON.stringify(bounds ? [...row, [bounds.south, bounds.west, bounds.north, bounds.east]] : row);
  });
  return {
    placeRows: escapeNonAscii(rows.join('\n')),
    areaNames: buildNameIndex(places, ({ kind }) => kind !== 'city'),
    asciiCityNames: buildNameIndex(places, ({ kind }, key) => kind === 'city' && isAscii(key)),
    nonAsciiCityNames: buildNameIndex(places, ({ kind }, key) => kind === 'city' && !isAscii(key)),
    majorCityNames: buildNameIndex(
      places,
      ({ kind, weight }) => kind === 'city' && weight >= MIN_MAJOR_CITY_WEIGHT,
      ['primary'],
    ),
    cityCells: buildTermIndex(
      places.flatMap((place, rowIndex) =>
        place.kind === 'city' ? [[getGridCell(place), rowIndex] as const] : [],
      ),
    ),
  };
}
