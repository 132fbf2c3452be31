import { expect, test } from 'vitest';
import { createJpeg, RIO_GPS_TAGS, RIO_POSITION } from '../../../tests/support/images';
import { PHOTO_MAX_BYTES } from './photo';
import { readPhotoMetadata } from './photo-metadata';

const readMetadata = async (options) => readPhotoMetadata(await createJpeg(options), 'Pacific/Auckland');

test('south and west are negative', async () => {
  expect((await readMetadata({ gpsTags: RIO_GPS_TAGS })).position).toEqual(RIO_POSITION);
});

test('an image without tags has no position or time', async () => {
  expect(await readMetadata({})).toEqual({ position: null, takenAt: null });
});

test.each([
  ['zeros', { GPSLatitude: '0/1 0/1 0/1', GPSLongitude: '0/1 0/1 0/1' }],
  ['an impossible latitude', { GPSLatitude: '95/1 0/1 0/1' }],
])('a position of %s is none', async (_description, tags) => {
  expect((await readMetadata({ gpsTags: { ...RIO_GPS_TAGS, ...tags } })).position).toBeNull();
});

test.each([
  [{ DateTimeOriginal: '2027:01:09 09:00:30' }, Date.parse('2027-01-08T20:00:30Z')],
  [
    { DateTimeOriginal: '2027:01:09 09:00:30', OffsetTimeOriginal: '-03:00' },
    Date.parse('2027-01-09T12:00:30Z'),
  ],
  [{ DateTimeOriginal: '0000:00:00 00:00:00' }, null],
])('%j is the time %d', async (exifTags, expectedTime) => {
  expect((await readMetadata({ exifTags })).takenAt).toBe(expectedTime);
});

test.each(['', 'Minutes of the annual general meeting'])('the text "%s" is refused', (text) => {
  expect(() => readPhotoMetadata(Buffer.from(text), 'UTC')).toThrow("isn't a picture");
});

test('one byte over 15 MB is refused', () => {
  expect(() => readPhotoMetadata(new Uint8Array(PHOTO_MAX_BYTES + 1), 'UTC')).toThrow('over 15 MB');
});
