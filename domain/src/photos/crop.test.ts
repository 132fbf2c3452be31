import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getLargestCrop, getUploadSize, moveCrop, roundCrop, zoomCrop } from './crop';

const IMAGE = { width: 4_000, height: 3_000 };

const edgeArbitrary = fc.integer({ min: 1, max: 9_000 });
const offsetArbitrary = fc.double({ min: -9_000, max: 9_000, noNaN: true });
const gestureArbitrary = fc.record({
  x: offsetArbitrary,
  y: offsetArbitrary,
  factor: fc.double({ min: 0.1, max: 10, noNaN: true }),
});

test('the largest square is centred', () => {
  expect(getLargestCrop(IMAGE, 1)).toEqual({ x: 500, y: 0, width: 3_000, height: 3_000 });
});

test('zooming keeps the centre', () => {
  expect(zoomCrop(getLargestCrop(IMAGE, 1), IMAGE, 2)).toEqual({
    x: 1_250,
    y: 750,
    width: 1_500,
    height: 1_500,
  });
});

test('after any gestures, the rounded crop has whole pixels inside the image', () => {
  fc.assert(
    fc.property(
      fc.record({ width: edgeArbitrary, height: edgeArbitrary }),
      fc.constantFrom(1, 16 / 9, 3 / 4),
      fc.array(gestureArbitrary),
      (image, aspectRatio, gestures) => {
        let crop = getLargestCrop(image, aspectRatio);
        for (const gesture of gestures)
          crop = moveCrop(zoomCrop(crop, image, gesture.factor), image, gesture);
        const { x, y, width, height } = roundCrop(crop, image);
        const margins = [x, y, width - 1, height - 1, image.width - x - width, image.height - y - height];
        expect(margins.filter((margin) => !Number.isInteger(margin) || margin < 0)).toEqual([]);
      },
    ),
  );
});

test.each([
  [IMAGE, { width: 1_600, height: 1_200 }],
  [
    { width: 300, height: 400 },
    { width: 300, height: 400 },
  ],
  [
    { width: 9_000, height: 1 },
    { width: 1_600, height: 1 },
  ],
])('%j is uploaded at %j', (size, expectedSize) => {
  expect(getUploadSize(size)).toEqual(expectedSize);
});
