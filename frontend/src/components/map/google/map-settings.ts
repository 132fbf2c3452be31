/** The Maps JavaScript API's settings. Native maps take their keys from the app config instead. */
export interface GoogleMapSettings {
  apiKey: string;
  mapId: string;
}
