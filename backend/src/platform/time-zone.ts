import type { Position } from '@packhorn/domain/geo/position';
// The default data set merges zones that currently agree, and so names Kampala "Asia/Riyadh".
import { find } from 'geo-tz/all';

export function findTimeZone({ lat, lng }: Position): string {
  const [timeZone] = find(lat, lng);
  if (!timeZone) throw new Error(`No time zone at lat=${lat}, lng=${lng}.`);
  return timeZone;
}
