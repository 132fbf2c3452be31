import { getCountryDataList } from 'countries-list';
import { groupBy } from '../../src/collections';
import { getBounds } from '../../src/geo/bounds';
import { getDistanceM, wrapLongitude } from '../../src/geo/sphere';
import type { NameKind } from '../../src/places/gazetteer';
import { getPlaceKey, type Place, splitPlaceWords } from '../../src/places/place';
import {
  CITY_ALIASES,
  COUNTRY_ALIASES,
  COUNTRY_NAME_LOCALES,
  PARENT_COUNTRIES,
  POSTAL_CODE_COUNTRIES,
  POSTAL_CODES,
  REGION_ALIASES,
} from './aliases';
import { readAreaNames, readSettlements, type Settlement } from './read-sources';

const MIN_CITY_POPULATION = 5_000;
/** By GeoNames feature code: a capital, a regional capital and a district of a city. */
const FEATURE_WEIGHTS: Record<string, number> = { PPLC: 0.3, PPLA: 0.1, PPLX: -0.4 };
const RENOWN_WEIGHT_PER_NAME = 0.005;
const MAX_RENOWN_WEIGHT = 0.4;
const AREA_WEIGHTS = { country: 0.4, region: -0.4, county: -0.2 };
/** Countries where people name the county, and not the region, after a town. */
const COUNTY_COUNTRIES = ['GB', 'IE'];
const AREA_TYPE_PATTERN =
  /^(State of|Province of|County( of)?|City (and \w+ )?of|(Royal )?Borough of) | (Province|Region|State|County|Oblast|Governorate|Department|Prefecture)$| \(.*\)$/g;

export interface SourcePlace extends Omit<Place, 'region'> {
  /** The GeoNames code of an area; null for a city. */
  code: string | null;
  /** Smallest area first. */
  parentCodes: string[];
  weight: number;
  names: Record<NameKind, string[]>;
}

/** A city that has names in many languages is one that travellers look for. */
function getCityWeight({ population, featureCode, alternateNames }: Settlement): number {
  const renownWeight = Math.min(MAX_RENOWN_WEIGHT, alternateNames.length * RENOWN_WEIGHT_PER_NAME);
  return (
    Math.log10(Math.max(population, MIN_CITY_POPULATION)) + (FEATURE_WEIGHTS[featureCode] ?? 0) + renownWeight
  );
}

/** The leading and the trailing words of a name: "las" and "vegas". */
function listPartialKeys(name: string): string[] {
  const words = splitPlaceWords(name);
  return words
    .flatMap((_, index) => (index === 0 ? [] : [words.slice(0, index), words.slice(index)]))
    .map((part) => part.join(''))
    .filter((key) => key.length > 3);
}

function toCity(settlement: Settlement): SourcePlace {
  const { name, formerName, alternateNames, country, lat, lng } = settlement;
  const partial = listPartialKeys(name);
  // Part of a name that is also a recorded name is what people call the place: "Frankfurt", "Hull".
  const shortNames = alternateNames.filter((alternate) => partial.includes(getPlaceKey(alternate)));
  return {
    kind: 'city',
    code: null,
    name,
    country,
    lat,
    lng,
    bounds: null,
    parentCodes: [settlement.countyCode, settlement.regionCode, country],
    weight: getCityWeight(settlement),
    names: {
      primary: [name, formerName, CITY_ALIASES[`${country}/${name}`] ?? name, ...shortNames],
      alternate: alternateNames,
      partial,
      code: [],
    },
  };
}

/** An area's position is that of the settlement nearest to its centre of population, so it is on land. */
function measureArea(
  kind: keyof typeof AREA_WEIGHTS,
  name: string,
  members: Settlement[],
  capital?: Settlement,
) {
  const sumValues = (getValue: (member: Settlement) => number) =>
    members.reduce(
      (total, member) =>
        total + getValue(member) * (member.featureCode === 'PPLX' ? 1 : member.population + 1),
      0,
    );
  const population = sumValues(() => 1);
  const baseLng = members[0]?.lng ?? 0;
  const center = {
    lat: sumValues(({ lat }) => lat) / population,
    lng: baseLng + sumValues(({ lng }) => wrapLongitude(lng - baseLng)) / population,
  };
  const { lat, lng, country } = members.reduce((nearest, member) =>
    getDistanceM(center, member) < getDistanceM(center, nearest) ? member : nearest,
  );
  // "Madrid" and "Washington" mean the city before the area.
  const key = getPlaceKey(name);
  const namesake = [...members, ...(capital ? [capital] : [])].find(
    (city) => city.population > population / 50 && getPlaceKey(city.name) === key,
  );
  const weight = namesake ? getCityWeight(namesake) - 1 : Math.log10(population) + AREA_WEIGHTS[kind];
  return { kind, name, country, lat, lng, bounds: getBounds(members), weight };
}

function listPostalCodes(regionCode: string): string[] {
  const [country = '', admin1 = '', admin2] = regionCode.split('.');
  if (admin2 !== undefined) return [];
  if (POSTAL_CODE_COUNTRIES.includes(country)) return [admin1];
  return [POSTAL_CODES[country]?.split(' ')[Number(admin1) - 1] ?? ''];
}

function listSubdivisions(kind: 'region' | 'county', settlements: Settlement[]): SourcePlace[] {
  const namesByCode = readAreaNames(kind === 'region' ? 'admin1' : 'admin2');
  const capitals = settlements.filter(({ featureCode }) => featureCode === 'PPLC');
  return [...groupBy(settlements, (settlement) => settlement[`${kind}Code`])].flatMap(([code, members]) => {
    const fullName = namesByCode.get(code);
    if (!fullName) return [];
    const [country = '', admin1] = code.split('.');
    const shortName = fullName.replace(AREA_TYPE_PATTERN, '');
    const capital = capitals.find((city) => city.country === country);
    const isNamedAfterCity = members.some((member) => member.name === shortName);
    return {
      ...measureArea(kind, shortName, members, capital),
      name: isNamedAfterCity ? shortName : fullName,
      code,
      parentCodes: kind === 'county' ? [`${country}.${admin1}`, country] : [country],
      names: {
        primary: [fullName, shortName, ...(REGION_ALIASES[code]?.split('|') ?? [])],
        alternate: [],
        partial: listPartialKeys(shortName),
        code: listPostalCodes(code),
      },
    };
  });
}

function listCountries(settlements: Settlement[]): SourcePlace[] {
  const membersByCountry = groupBy(settlements, ({ country }) => country);
  return getCountryDataList().flatMap(({ iso2, iso3, name, native, languages }) => {
    const members = membersByCountry.get(iso2);
    if (!members) return [];
    const translateName = (locale: string) =>
      new Intl.DisplayNames([locale, 'en'], { type: 'region' }).of(iso2) ?? name;
    return {
      ...measureArea('country', name, members),
      code: iso2,
      parentCodes: PARENT_COUNTRIES[iso2] ?? [],
      names: {
        primary: [name, native, translateName('en'), ...(COUNTRY_ALIASES[iso2]?.split('|') ?? [])],
        alternate: [...languages, ...COUNTRY_NAME_LOCALES].map(translateName),
        partial: listPartialKeys(name),
        code: [iso2, iso3],
      },
    };
  });
}

/** Every country, region, county and city of the gazetteer, by descending weight. */
export function listPlaces(): SourcePlace[] {
  const settlements = readSettlements();
  const cities = settlements.filter(
    ({ population, featureCode }) =>
      population >= MIN_CITY_POPULATION || ['PPLC', 'PPLA'].includes(featureCode),
  );
  return [
    ...listCountries(settlements),
    ...listSubdivisions('region', settlements),
    ...listSubdivisions(
      'county',
      settlements.filter(({ country }) => COUNTY_COUNTRIES.includes(country)),
    ),
    ...cities.map(toCity),
  ].sort((a, b) => b.weight - a.weight);
}
