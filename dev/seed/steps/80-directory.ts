import { findTimeZone } from '@packhorn/backend/platform/time-zone';
import { loadGazetteer } from '@packhorn/domain/places/load-gazetteer';
import { searchPlaces } from '@packhorn/domain/places/search-places';
import {
  buildFictionalKennel,
  buildFictionalLiveRun,
  buildFictionalRuns,
  saveKennels,
} from '../fictional-kennels';
import type { SeedContext } from '../seed-demo';

/** City names, by how many kennels share each city's centre. */
const CITIES_BY_KENNEL_COUNT = {
  7: 'Bangkok,London,Kuala Lumpur,New York,Sydney,Singapore,Hong Kong,Washington,Nairobi,São Paulo',
  4: 'Tokyo,Jakarta,Dubai,Berlin,Paris,Chicago,San Diego,Atlanta,Seattle,Toronto,Melbourne,Auckland,Cape Town,Lagos,Buenos Aires,Manila,Edinburgh,Amsterdam,Houston,Perth',
  3: [
    'Chiang Mai,Phuket,Hanoi,Saigon,Phnom Penh,Yangon,Seoul,Taipei,Beijing,Shanghai,Osaka,Delhi,Mumbai,Colombo',
    'Kathmandu,Dhaka,Ulaanbaatar,Doha,Muscat,Istanbul,Munich,Vienna,Zurich,Madrid,Lisbon,Rome,Athens,Warsaw,Prague',
    'Oslo,Stockholm,Copenhagen,Helsinki,Dublin,Reykjavik,Cairo,Accra,Kampala,Addis Ababa,Dakar,Johannesburg',
    'Antananarivo,Casablanca,Vancouver,Calgary,Denver,Boston,Miami,San Francisco,Anchorage,Honolulu,Mexico City',
    'Panama City,Bridgetown,Bogota,Lima,Santiago,Asuncion,Quito,Brisbane,Darwin,Wellington,Suva,Apia,Port Moresby',
  ].join(),
};
const LIVE_KENNEL_INTERVAL = 45;

export async function runSeedStep({ db, now }: SeedContext): Promise<void> {
  const gazetteer = loadGazetteer();
  const kennels = Object.entries(CITIES_BY_KENNEL_COUNT)
    .flatMap(([count, names]) =>
      names
        .split(',')
        .flatMap((name) => searchPlaces(gazetteer, name, 1))
        .flatMap(({ place }) => Array.from({ length: Number(count) }, () => place)),
    )
    .map((city, index) => buildFictionalKennel(index, city, findTimeZone(city)));
  const runs = kennels.flatMap((kennel, index) => [
    ...(kennel.isClaimed ? buildFictionalRuns(index, kennel, index % 2 === 0 ? [-2, 0, 1] : [0], now) : []),
    ...(index % LIVE_KENNEL_INTERVAL === 0 ? [buildFictionalLiveRun(kennel, now)] : []),
  ]);
  await saveKennels(db, kennels, runs);
}
