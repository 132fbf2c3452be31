import { suggestPlaces } from '@packhorn/domain/explore/suggestions';
import { loadGazetteer } from '@packhorn/domain/places/load-gazetteer';

/** The places that Explore's search box offers for `query`, best first. */
export function inspectInput(query: string) {
  return suggestPlaces(loadGazetteer(), query).map(({ place: { name, country, lat, lng } }) => ({
    name,
    country,
    lat,
    lng,
  }));
}
