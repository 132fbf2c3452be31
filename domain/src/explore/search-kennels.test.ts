import { expect, test } from 'vitest';
import { buildKennel } from '../../../dev/seed/builders';
import { buildDirectoryEntry } from '../directory/entry';
import { loadGazetteer } from '../places/load-gazetteer';
import { buildKennelIndex, searchKennels } from './search-kennels';
import { listSuggestions } from './suggestions';

const KENNELS = [
  {
    id: 'fullMoon',
    name: 'Zürich Full Moon Hash House Harriers',
    shortName: 'ZFMH3',
    city: 'Zürich',
    country: 'CH',
  },
  { id: 'zurich', name: 'Zürich HHH', city: 'Zürich', country: 'CH' },
  { id: 'canberra', name: 'Capital Yeti H3', shortName: 'CH3', city: 'Canberra', country: 'AU' },
  { id: 'chicago', name: 'Cloud H3', shortName: 'CH3', city: 'Chicago', region: 'Illinois', country: 'US' },
  { id: 'arch', name: 'St. Louis Arch H3', city: 'St. Louis', country: 'US' },
  { id: 'gateway', name: 'Great Big Gateway Yeti H3', shortName: 'Arch H3', city: 'Alton', country: 'US' },
  { id: 'generic', name: 'Hash House Harriers', city: 'Ipoh', country: 'MY' },
];
const index = buildKennelIndex(
  KENNELS.map((fields) => buildDirectoryEntry(buildKennel({ region: '', ...fields }), [], 0)),
);
const findIds = (query) => searchKennels(index, query, 10).kennels.map(({ id }) => id);

test.each([
  'zurich h3',
  'ZÜRICH HHH',
  'Zurich Hash House Harriers',
  'zurich h.h.h.',
  'zurich hash ho',
  'zuirch',
  'the zurich hash',
  'hash in zurich',
  'zurich hashers',
  'zurich hash house harriors',
])('"%s" puts the kennel of that name first', (query) =>
  expect(findIds(query)).toEqual(['zurich', 'fullMoon']),
);

test.each([
  ['moon zurich', 'fullMoon'],
  ['zfmhhh', 'fullMoon'],
  ['saint louis h3', 'arch'],
  ['illinois', 'chicago'],
  ['austral', 'canberra'],
  ['ch3 chicago', 'chicago'],
  ['hash house harriers', 'generic'],
])('"%s" finds only %s', (query, id) => expect(findIds(query)).toEqual([id]));

test('two kennels with one short name are both found', () => {
  expect(findIds('CH3').sort()).toEqual(['canberra', 'chicago']);
});

test('a whole name comes before a name that only contains the query', () => {
  expect(findIds('arch h3')).toEqual(['gateway', 'arch']);
});

test('a kennel is suggested for another name of its city', () => {
  const entry = buildDirectoryEntry(
    buildKennel({ name: 'Yeti H3', city: 'Munich', region: 'Bavaria', country: 'DE' }),
    [],
    0,
  );
  const [suggestion] = listSuggestions(buildKennelIndex([entry]), loadGazetteer(), 'München H3');
  expect(suggestion).toEqual({ kind: 'kennel', kennel: entry });
});

test('punctuation alone finds nothing', () => expect(findIds(' ,. ')).toEqual([]));

test("control characters in a kennel's name do not break the index", () => {
  const entry = buildDirectoryEntry(buildKennel({ name: 'a\uffff\tb\nyeti' }), [], 0);
  expect(searchKennels(buildKennelIndex([entry]), 'yetti', 10).kennels).toEqual([entry]);
});
