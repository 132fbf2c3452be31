import { type ExpandedTags, load as loadTags } from 'exifreader';
import { SECOND_MS } from '../constants';
import { type Position, positionSchema } from '../geo/position';
import { getTimestamp } from '../time/zoned-time';
import { UserError } from '../user-error';
import { NOT_AN_IMAGE_MESSAGE, requireAllowedSize } from './photo';

const EXIF_TIME_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d):(\d\d)/;
const UTC_OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;

export interface PhotoMetadata {
  position: Position | null;
  takenAt: number | null;
}

function parseTags(bytes: Uint8Array): ExpandedTags {
  try {
    // XMP needs a DOM parser, which phones lack.
    return loadTags(bytes, { expanded: true, excludeTags: { xmp: true } });
  } catch (cause) {
    throw new UserError(NOT_AN_IMAGE_MESSAGE, { cause });
  }
}

function readPosition({ gps }: ExpandedTags): Position | null {
  const position = positionSchema.safeParse({ lat: gps?.Latitude, lng: gps?.Longitude }).data;
  // Cameras without a fix, and Android when it redacts the position, write zeros.
  return position && (position.lat !== 0 || position.lng !== 0) ? position : null;
}

function readTakenAt({ exif }: ExpandedTags, timeZone: string): number | null {
  const match = EXIF_TIME_PATTERN.exec(exif?.DateTimeOriginal?.description ?? '');
  if (!match) return null;
  const [, year, month, day, time = '', seconds] = match;
  const date = `${year}-${month}-${day}`;
  const localTime = `${date}T${time}:${seconds}`;
  if (!(Date.parse(`${localTime}Z`) > 0)) return null;

  const utcOffset = exif?.OffsetTimeOriginal?.description ?? '';
  if (UTC_OFFSET_PATTERN.test(utcOffset)) return Date.parse(localTime + utcOffset);
  return getTimestamp({ date, time }, timeZone) + Number(seconds) * SECOND_MS;
}

/**
 * Reads where and when an image was taken. A time without a UTC offset is read in `timeZone`.
 * Throws a `UserError` for a file that is too large or is not an image.
 */
export function readPhotoMetadata(bytes: Uint8Array, timeZone: string): PhotoMetadata {
  requireAllowedSize(bytes.length);
  const tags = parseTags(bytes);
  return { position: readPosition(tags), takenAt: readTakenAt(tags, timeZone) };
}
