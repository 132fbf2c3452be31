import sharp from 'sharp';

export const RIO_GPS_TAGS = {
  GPSLatitudeRef: 'S',
  GPSLatitude: '22/1 30/1 0/1',
  GPSLongitudeRef: 'W',
  GPSLongitude: '43/1 15/1 0/1',
};
export const RIO_POSITION = { lat: -22.5, lng: -43.25 };

/** A plain JPEG with the given EXIF tags. `width` and `height` are those stored, before `orientation` applies. */
export function createJpeg({ width = 400, height = 300, orientation = 1, gpsTags = {}, exifTags = {} } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'seagreen' } })
    .withMetadata({ orientation })
    .withExif({ IFD2: exifTags, IFD3: gpsTags })
    .jpeg()
    .toBuffer();
}
