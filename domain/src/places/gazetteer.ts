import type { TermIndex } from '../search/term-index';
import type { Place } from './place';

/** `partial` is some words of a name, and `code` is an abbreviation such as TX. */
export const NAME_KINDS = ['primary', 'alternate', 'partial', 'code'] as const;
export type NameKind = (typeof NAME_KINDS)[number];

export type PlaceRow = [
  kind: Place['kind'],
  name: string,
  country: string,
  lat: number,
  lng: number,
  /** About log10 of the population. */
  weight: number,
  /** The row of the smallest area that contains the place, or -1. */
  parentIndex: number,
  bounds?: Place['bounds'],
];

/** The output of `scripts/build-places.ts`. */
export interface GazetteerData {
  /** One JSON `PlaceRow` a line, by descending weight. */
  rows: string;
  /** The postings of these three are from `encodeNamePosting`. */
  areaNames: TermIndex;
  cityNames: TermIndex;
  majorCityNames: TermIndex;
  /** The row indexes of the cities in each `getGridCell`. */
  cityCells: TermIndex;
}

export interface GazetteerEntry {
  place: Place;
  weight: number;
  /** The row indexes of the areas that contain the place. */
  areaIndexes: number[];
}

export interface Gazetteer extends Omit<GazetteerData, 'rows'> {
  rowCount: number;
  getEntry(rowIndex: number): GazetteerEntry;
}

export const encodeNamePosting = (rowIndex: number, nameKind: NameKind): number =>
  rowIndex * NAME_KINDS.length + NAME_KINDS.indexOf(nameKind);
export const getRowIndex = (posting: number): number => Math.floor(posting / NAME_KINDS.length);
export const getNameKind = (posting: number): NameKind => NAME_KINDS[posting % NAME_KINDS.length] as NameKind;

/** Rows are parsed on first use, so opening the gazetteer costs one string split. */
export function createGazetteer({ rows, ...indexes }: GazetteerData): Gazetteer {
  const lines = rows.split('\n');
  const entriesByIndex = new Map<number, GazetteerEntry>();

  function parseEntry(rowIndex: number): GazetteerEntry {
    const row: PlaceRow = JSON.parse(lines[rowIndex] ?? '');
    const [kind, name, country, lat, lng, weight, parentIndex, bounds = null] = row;
    const areaIndexes = parentIndex < 0 ? [] : [parentIndex, ...getEntry(parentIndex).areaIndexes];
    const region = areaIndexes.map((index) => getEntry(index).place).find((area) => area.kind === 'region');
    return {
      place: { kind, name, region: region?.name ?? '', country, lat, lng, bounds },
      weight,
      areaIndexes,
    };
  }

  function getEntry(rowIndex: number): GazetteerEntry {
    const entry = entriesByIndex.get(rowIndex) ?? parseEntry(rowIndex);
    entriesByIndex.set(rowIndex, entry);
    return entry;
  }

  return { ...indexes, rowCount: lines.length, getEntry };
}
