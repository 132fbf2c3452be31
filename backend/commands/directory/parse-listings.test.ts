import { loadGazetteer } from '@packhorn/domain/places/load-gazetteer';
import { expect, test } from 'vitest';
import { MAX_IMPORT_ROWS, parseTable } from './csv-table';
import { parseListings } from './parse-listings';

const gazetteer = loadGazetteer();
const parseText = (text) => parseListings(gazetteer, parseTable(text));

function parseRow(overrides) {
  const cells = { name: 'Yeti H3', country: 'GB', lat: '51.5', lng: '-0.12', ...overrides };
  return parseText(`${Object.keys(cells).join('\t')}\n${Object.values(cells).join('\t')}`);
}

test.each([
  ['commas and quotes', 'name,country,lat,lng\n"Zürich, ""Föhn"" H3",CH,47.37,8.55\n'],
  [
    'semicolons and decimal commas',
    '\ufeffName;Country;Latitude;Longitude\r\n"Zürich, ""Föhn"" H3";ch;47,37;8,55',
  ],
  [
    'a title and empty rows',
    'Kennels, 2027\n\n lng | Kennel name |lat|country\n|||\n8.55|Zürich, "Föhn" H3|47.37|Switzerland\n\n',
  ],
  [
    'a row of dashes and a total',
    'name;country;lat;lng\n;;-;-\nZürich, "Föhn" H3;CH;47.37;8.55\nTotal;;47.37;8.55',
  ],
])('a file with %s gives the same listing', (_form, text) => {
  expect(parseText(text)).toMatchObject({
    listings: [{ name: 'Zürich, "Föhn" H3', country: 'CH', lat: 47.37, lng: 8.55 }],
    rowErrors: [],
  });
});

test.each([
  [{ weekday: 'Saturday;Sunday' }, { schedule: { weekdays: [6, 0] } }],
  [{ weekday: 'tues & THURSDAYS' }, { schedule: { weekdays: [2, 4] } }],
  [{ time: '6:30:00 PM' }, { schedule: { time: '18:30' } }],
  [{ time: '9.05' }, { schedule: { time: '09:05' } }],
  [{ time: '12pm' }, { schedule: { time: '12:00' } }],
  [{ time: 'N/A' }, { schedule: { time: null } }],
  [{ frequency: 'Full Moon' }, { schedule: { frequency: 'full moon' } }],
  [{ founded: '1,979' }, { foundedYear: 1979 }],
  [{ lng: '0.12° W' }, { lng: -0.12 }],
  [{ lng: '(0.12)' }, { lng: -0.12 }],
  [{ lng: '0.12-' }, { lng: -0.12 }],
  [
    { city: 'Leeds', lat: 'NaN' },
    { lat: expect.closeTo(53.8, 1), isCityCenter: true },
  ],
  [{ name: '\u001b[32mYeti H3\u001b[0m\0' }, { name: 'Yeti H3' }],
  [{ country: 'UK' }, { country: 'GB' }],
  [{ country: 'NA', lat: '-22.56', lng: '17.08' }, { country: 'NA' }],
])('the cells %j are read as %j', (cells, expected) => {
  expect(parseRow(cells).listings).toMatchObject([expected]);
});

test('a row without coordinates is placed at its city', () => {
  const { listings } = parseRow({ city: 'Portland', region: 'ME', country: 'USA', lat: '', lng: '' });
  expect(listings).toMatchObject([{ lat: expect.closeTo(43.66, 1), lng: expect.closeTo(-70.26, 1) }]);
});

test.each([
  [{ name: '' }, 'name is not valid'],
  [{ country: '' }, 'needs a country'],
  [{ country: 'Narnia' }, 'country "Narnia"'],
  [{ lat: '95' }, 'lat "95"'],
  [{ lng: '' }, 'both lat and lng'],
  [{ lat: '-0.12', lng: '51.5' }, 'swapped'],
  [{ lat: '', lng: '' }, 'needs a city'],
  [{ city: 'Springfield', country: 'US', lat: '', lng: '' }, 'ambiguous'],
  [{ weekday: 'Mon-Fri' }, 'weekday "Mon-Fri"'],
  [{ time: '7' }, 'time "7"'],
  [{ frequency: 'bimonthly' }, 'frequency "bimonthly"'],
])('a row with %j is refused with its cause', (cells, cause) => {
  expect(parseRow(cells)).toEqual({ listings: [], rowErrors: [expect.stringContaining(cause)] });
});

test('a bad row is named by its spreadsheet row, and the others are kept', () => {
  const { listings, rowErrors } = parseText(
    'Title\nname,city,country\nYeti, Big H3,Oslo,NO\n\nTroll H3,Oslo,NO',
  );
  expect([listings.length, rowErrors]).toEqual([
    1,
    [expect.stringMatching(/^Row 3 \(Yeti\): it has more cells/)],
  ]);
});

test('a repeated kennel is refused', () => {
  expect(parseText('name,city,country\nYeti H3,Oslo,NO\nYeti HHH,Oslo,NO').rowErrors).toEqual([
    'Row 3 (Yeti HHH): it repeats the kennel of row 2.',
  ]);
});

test('namesakes in different cities are both kept', () => {
  const { listings } = parseText('name,short_name,city,country\nYeti H3,YH3,Oslo,NO\nYeti H3,YH3,Bergen,NO');
  expect(listings.map(({ city }) => city)).toEqual(['Oslo', 'Bergen']);
});

test('a file without a header is refused', () => {
  expect(() => parseTable('Yeti H3,Oslo,NO')).toThrow('No header');
});

test('an unclosed quote is refused, because it would swallow the following rows', () => {
  expect(() => parseTable('name,city,country\n"Yeti H3,Oslo,NO\nTroll H3,Oslo,NO')).toThrow('Row 2');
});

test('a file over the row limit is refused', () => {
  expect(() => parseTable(`name,country\n${'a,NO\n'.repeat(MAX_IMPORT_ROWS + 1)}`)).toThrow('the limit is');
});
