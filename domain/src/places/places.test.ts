import { expect, test } from 'vitest';
import { findCityAt } from './find-places';
import { loadGazetteer } from './load-gazetteer';
import { formatPlace } from './place';
import { searchPlaces } from './search-places';

const gazetteer = loadGazetteer();
const findBestPlace = (query) => searchPlaces(gazetteer, query, 5)[0]?.place;

test.each([
  ['asuncion', 'Asunción', 'PY'],
  ['LODZ', 'Łódź', 'PL'],
  ['München', 'Munich', 'DE'],
  ['Saigon', 'Ho Chi Minh City', 'VN'],
  ['Bombay', 'Mumbai', 'IN'],
  ['東京', 'Tokyo', 'JP'],
  ['서울', 'Seoul', 'KR'],
  ['Chiangmai', 'Chiang Mai', 'TH'],
  ['saint louis', 'St. Louis', 'US'],
  ['lond', 'London', 'GB'],
  ['Bnagkok', 'Bangkok', 'TH'],
  ['Cincinatti', 'Cincinnati', 'US'],
  ['Warsaw', 'Warsaw', 'PL'],
  ['Moab', 'Moab', 'US'],
  ['Deutschland', 'Germany', 'DE'],
  ['UK', 'United Kingdom', 'GB'],
  ['Bali', 'Bali', 'ID'],
  ['Hong Kong, China', 'Hong Kong', 'HK'],
  ['Thailand, Bangkok', 'Bangkok', 'TH'],
  ['japan osaka', 'Osaka', 'JP'],
  ['Austin TX 78701', 'Austin', 'US'],
  ['Cornwall', 'Cornwall', 'GB'],
])('"%s" finds %s, %s first', (query, name, country) => {
  expect(findBestPlace(query)).toMatchObject({ name, country });
});

test.each([
  ['Warsaw, IN', 'Indiana'],
  ['warsaw indiana', 'Indiana'],
  ['London, Canada', 'Ontario'],
  ['Paris, Tex', 'Texas'],
  ['Perth, Scotland', 'Scotland'],
  ['Boston, Lincolnshire', 'England'],
  ['Kansas City, MO', 'Missouri'],
  ['Portland ME USA', 'Maine'],
])('"%s" finds the city in %s', (query, region) => {
  expect(findBestPlace(query)).toMatchObject({ kind: 'city', region });
});

test('the text that the search box shows for a city finds that city again', () => {
  const cities = Array.from({ length: 200 }, (_, index) => gazetteer.getEntry(index * 271).place).filter(
    ({ kind }) => kind === 'city',
  );
  const texts = cities.map(formatPlace);
  expect(texts.map((text) => formatPlace(findBestPlace(text)))).toEqual(texts);
});

test.each(['', ' , ', 'xqzzyk', 'Bangkok, Vietnam', '\t\n'])('%j finds nothing', (query) => {
  expect(findBestPlace(query)).toBeUndefined();
});

test('a pin is named after the city that it is in', () => {
  expect(findCityAt(gazetteer, { lat: 57.686, lng: 11.943 }).name).toBe('Gothenburg');
});

test('a pin east of the date line finds a city west of it', () => {
  expect(findCityAt(gazetteer, { lat: -16.8, lng: -179.99 }).country).toBe('FJ');
});
