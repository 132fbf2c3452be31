import type { TermIndex } from '../search/term-index';
import { isAscii } from '../search/words';
import { type Place, PLACE_KINDS } from './place';

/** `partial` is some words of a name, and `code` is an abbreviation such as TX. */
export const NAME_KINDS = ['primary', 'alternate', 'partial', 'code'] as const;
export type NameKind = (typeof NAME_KINDS)[number];

export type PlaceRow = [
  /** An index of `PLACE_KINDS`. */
  kindIndex: number,
  name: string,
  country: string,
  lat: number,
  lng: number,
  /** About log10 of the population. */
  weight: number,
  /** The row of the smallest area that contains the place, or -1. */
  parentIndex: number,
  bounds?: [south: number, west: number, north: number, east: number],
];

/**
 * The output of `scripts/build-places.ts`. Hermes stores a string at one byte a character only if all of it is
 * ASCII, so the two largest are: `rows` escapes other characters, and `asciiCityNames` leaves such names out.
 */
export interface GazetteerData {
  /** One JSON `PlaceRow` a line, by descending weight. */
  placeRows: string;
  /** The postings of these four are from `encodeNamePosting`. */
  areaNames: TermIndex;
  asciiCityNames: TermIndex;
  nonAsciiCityNames: TermIndex;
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

export interface Gazetteer extends Omit<GazetteerData, 'placeRows'> {
  rowCount: number;
  getEntry(rowIndex: number): GazetteerEntry;
}

export const encodeNamePosting = (rowIndex: number, nameKind: NameKind): number =>
  rowIndex * NAME_KINDS.length + NAME_KINDS.indexOf(nameKind);
export const getRowIndex = (posting: number): number => Math.floor(posting / NAME_KINDS.length);
export const getNameKind = (posting: number): NameKind => NAME_KINDS[posting % NAME_KINDS.length] as NameKind;

export const getCityNameIndex = (gazetteer: Gazetteer, key: string): TermIndex =>
  isAscii(key) ? gazetteer.asciiCityNames : gazetteer.nonAsciiCityNames;

/** Rows are parsed on first use, so opening the gazetteer costs one string split. */
export function createGazetteer({ placeRows, ...indexes }: GazetteerData): Gazetteer {
  const lines = placeRows.split('\n');
  const entriesByIndex = new Map<number, GazetteerEntry>();

  function parseEntry(rowIndex: number): GazetteerEntry {
    const row: PlaceRow = JSON.parse(lines[rowIndex] ?? '');
    const [kindIndex, name, country, lat, lng, weight, parentIndex, edges] = row;
    const kind = PLACE_KINDS[kindIndex] as Place['kind'];
    const bounds = edges ? { south: edges[0], west: edges[1], north: edges[2], east: edges[3] } : null;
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
