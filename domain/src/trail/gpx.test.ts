import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DEFAULT_SYMBOLS } from '../symbols/legend';
import { UserError } from '../user-error';
import { checkGpxSize, MAX_GPX_BYTES, readGpx } from './gpx-reader';
import { writeGpx } from './gpx-writer';
import { suggestWaypointMark } from './waypoint-marks';

const POINTS = '<trkpt lat="1.5" lon="-2"><ele>3</ele></trkpt>\n<trkpt lat="1.6" lon="-2.1"/>';
const TRACK = `<trk><name>Loop</name><trkseg>${POINTS}</trkseg></trk>`;
const ROUTE = '<rte><rtept lat="5" lon="6"/></rte>';
const SEGMENT = [
  { lat: 1.5, lng: -2 },
  { lat: 1.6, lng: -2.1 },
];

const createGpx = (body) => `<?xml version="1.0"?>\n<gpx version="1.1">${body}</gpx>`;
const GPX = createGpx(TRACK);

describe('readGpx', () => {
  test.each([
    ['spaces before the XML header', `  \n  ${GPX}`],
    ['a byte order mark', `\ufeff${GPX}`],
    ['Windows line ends', GPX.replaceAll('\n', '\r\n')],
    ['single quotes', GPX.replaceAll('"', "'")],
    ['a namespace prefix', GPX.replace(/<(\/?)(?=[a-z])/g, '<$1g:')],
    [
      'a link in its metadata',
      createGpx(`<metadata><link href="x"><text>y</text></link></metadata>${TRACK}`),
    ],
    ['a track in a comment', createGpx(`<!-- ${TRACK} -->${TRACK}`)],
    ['a document type', GPX.replace('<gpx', '<!DOCTYPE gpx [<!ELEMENT trkpt ANY>]><gpx')],
    ['a style sheet instruction', GPX.replace('<gpx', '<?xml-stylesheet href="a.xsl"?><gpx')],
    ['markup in CDATA', createGpx(`<desc><![CDATA[<style><br>${POINTS}</gpx>]]></desc>${TRACK}`)],
    ['escaped markup', createGpx(`<desc>&lt;trkpt lat="1" lon="2"/&gt;</desc>${TRACK}`)],
    ['a point in an extension', createGpx(`${TRACK}<extensions><last_trkpt lat="1" lon="2"/></extensions>`)],
    ['spaced attributes in another order', GPX.replace('lat="1.5" lon="-2"', 'lon = "-2E0"\nlat=" +1.5 "')],
    ['a point without a position', GPX.replace('<trkseg>', '<trkseg><trkpt><ele>3</ele></trkpt>')],
    ['an empty segment', GPX.replace('<trkseg>', '<trkseg/><trkseg>')],
    ['no segment element', createGpx(`<trk>${POINTS}</trk>`)],
    ['a route beside the track', createGpx(ROUTE + TRACK)],
    ['padding after its end', `${GPX}\0\0\0`],
  ])('reads a file with %s', (_name, text) => {
    expect(readGpx(text).segments).toEqual([SEGMENT]);
  });

  test('reads the route of a file without a track', () => {
    expect(readGpx(createGpx(ROUTE)).segments).toEqual([[{ lat: 5, lng: 6 }]]);
  });

  test('reads the route of a file whose track has one point', () => {
    const text = createGpx(`${ROUTE}<trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk>`);
    expect(readGpx(text).segments).toEqual([[{ lat: 5, lng: 6 }]]);
  });

  test('takes the comment of a waypoint without a description', () => {
    const text = createGpx('<wpt lat="1" lon="2"><cmt>By the oak</cmt></wpt>');
    expect(readGpx(text).waypoints[0].description).toBe('By the oak');
  });

  test('keeps several tracks apart', () => {
    expect(readGpx(createGpx(TRACK + TRACK)).segments).toEqual([SEGMENT, SEGMENT]);
  });

  test('decodes the text of a waypoint', () => {
    const text = createGpx(
      '<wpt lat="1" lon="2"><name>Fox &amp; H&#246;und</name><desc><![CDATA[a < b]]></desc></wpt>',
    );
    expect(readGpx(text).waypoints).toEqual([{ lat: 1, lng: 2, name: 'Fox & Höund', description: 'a < b' }]);
  });

  test.each([
    [' \n', 'This file is empty.'],
    ['<kml></kml>', "This isn't a GPX file."],
    [createGpx(''), 'no track, route or waypoints'],
    ['<gpx version="1.1"/>', 'no track, route or waypoints'],
    [GPX.slice(0, -30), 'cut short'],
    [`<!-- <gpx></gpx> -->${GPX.slice(0, GPX.lastIndexOf('<trkpt'))}`, 'cut short'],
    [GPX + GPX.slice(0, GPX.lastIndexOf('<trkpt')), 'cut short'],
    [GPX.replace('</ele>', ''), "tags don't match"],
    [GPX.replace('<ele>', '<style><ele>'), "tags don't match"],
    [GPX.replace('1.6', '96'), 'Point 2 in this file has an invalid latitude: "96".'],
    [GPX.replace('1.5', '1,5'), 'Point 1 in this file has an invalid latitude: "1,5".'],
    [GPX.replace('lon="-2"', 'lon=""'), 'Point 1 in this file has no longitude.'],
  ])('names the fault of broken file %#', (text, expectedMessage) => {
    expect(() => readGpx(text)).toThrow(expectedMessage);
  });

  test('refuses a file that is cut at any point', () => {
    for (let length = 0; length < GPX.length; length++)
      expect(() => readGpx(GPX.slice(0, length))).toThrow(UserError);
  });

  test('never silently loses a point when one character of markup is missing', () => {
    for (const { index } of GPX.matchAll(/[<>/"]/g)) {
      const text = GPX.slice(0, index) + GPX.slice(index + 1);
      try {
        expect(readGpx(text).segments, text).toEqual([SEGMENT]);
      } catch (error) {
        if (!(error instanceof UserError)) throw error;
      }
    }
  });

  test('refuses a file over 10 MB by its size', () => {
    expect(() => checkGpxSize(MAX_GPX_BYTES + 1)).toThrow('too large: 10.1 MB');
  });
});

describe('writeGpx', () => {
  test('any name survives a round trip as text', () => {
    const names = fc.string().map((text) => text.replace(/\s+/g, ' ').trim());
    fc.assert(
      fc.property(names, (name) => {
        const waypoints = [{ lat: 1, lng: 2, name, description: `</gpx>${name}` }];
        expect(readGpx(writeGpx(name, [{ name, segments: [SEGMENT] }], waypoints))).toEqual({
          name,
          segments: [SEGMENT],
          waypoints,
        });
      }),
    );
  });

  test("writes the time of a runner's points", () => {
    const text = writeGpx('Run', [{ name: 'Me', segments: [[{ lat: 1, lng: 2, t: 0 }]] }], []);
    expect(text).toContain(
      '<trkpt lat="1.000000" lon="2.000000"><time>1970-01-01T00:00:00.000Z</time></trkpt>',
    );
  });
});

test.each([
  ['DRINK STOP', 'Drink stop'],
  ['Beer at the bridge', 'Drink stop'],
  ['Check 3', 'Check'],
  ['Check back', 'False trail'],
  ['Car park', undefined],
])('waypoint "%s" is offered as %s', (name, expectedLabel) => {
  expect(suggestWaypointMark({ lat: 1, lng: 2, name, description: '' }, DEFAULT_SYMBOLS).symbol?.label).toBe(
    expectedLabel,
  );
});
