import { listGridCells } from '../geo/grid-cell';
import type { Position } from '../geo/position';
import { getDistanceM } from '../geo/sphere';
import { findPostings, type TermIndex } from '../search/term-index';
import { type Gazetteer, getCityNameIndex, getNameKind, getRowIndex, type NameKind } from './gazetteer';
import { getPlaceKey, type Place } from './place';

const SEARCH_RADII_M = [50_000, 500_000, 3_000_000];

function findExactRows(index: TermIndex, name: string, nameKinds: NameKind[]): number[] {
  return findPostings(index, getPlaceKey(name), 'exact')
    .filter((posting) => nameKinds.includes(getNameKind(posting)))
    .map(getRowIndex);
}

/** Finds a country by an ISO code or a whole name. */
export function findCountry(gazetteer: Gazetteer, name: string): Place | undefined {
  return (['code', 'primary', 'alternate'] as const)
    .flatMap((nameKind) => findExactRows(gazetteer.areaNames, name, [nameKind]))
    .map((rowIndex) => gazetteer.getEntry(rowIndex).place)
    .find((place) => place.kind === 'country');
}

/**
 * Lists the cities that a whole name can mean, largest first, leaving out those under a tenth of the largest's size.
 * `region` narrows the result when it names an area of `country`.
 */
export function findCities(
  gazetteer: Gazetteer,
  { city, region, country }: { city: string; region: string; country: string },
): Place[] {
  const isInCountry = (rowIndex: number) => gazetteer.getEntry(rowIndex).place.country === country;
  const regionIndexes = findExactRows(gazetteer.areaNames, region, ['primary', 'alternate', 'code']).filter(
    isInCountry,
  );
  for (const nameKind of ['primary', 'alternate'] as const) {
    const entries = findExactRows(getCityNameIndex(gazetteer, getPlaceKey(city)), city, [nameKind])
      .filter(isInCountry)
      .map(gazetteer.getEntry)
      .filter(
        ({ areaIndexes }) =>
          regionIndexes.length === 0 || areaIndexes.some((index) => regionIndexes.includes(index)),
      );
    const [largest] = entries;
    if (largest) return entries.filter(({ weight }) => weight > largest.weight - 1).map(({ place }) => place);
  }
  return [];
}

/** The city that a position belongs to. A large city reaches farther than a small one. */
export function findCityAt(gazetteer: Gazetteer, position: Position): Place | undefined {
  for (const radiusM of SEARCH_RADII_M) {
    const [nearest] = listGridCells(position, radiusM)
      .flatMap((cell) => findPostings(gazetteer.cityCells, cell, 'exact'))
      .map(gazetteer.getEntry)
      .map(({ place, weight }) => ({ place, cost: getDistanceM(position, place) / 10 ** (weight / 3) }))
      .sort((a, b) => a.cost - b.cost);
    if (nearest) return nearest.place;
  }
  return undefined;
}
