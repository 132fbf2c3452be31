import { stringify, type TNode } from 'txml/txml';
import type { Position } from '../geo/position';
import type { Waypoint } from './gpx-reader';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
const ROOT_ATTRIBUTES = { version: '1.1', creator: 'Packhorn', xmlns: 'http://www.topografix.com/GPX/1/1' };
const COORDINATE_DECIMALS = 6;
/** XML cannot hold most control characters, even escaped. */
const CONTROL_CHARACTER_PATTERN = /[^\u0020-\ufffd]/g;

/** `t` is in epoch milliseconds. */
type GpxPoint = Position & { t?: number };

export interface GpxTrack {
  name: string;
  segments: readonly (readonly GpxPoint[])[];
}

function createElement(tagName: string, children: TNode['children'], attributes = {}): TNode {
  return { tagName, attributes, children };
}

function createTextElements(textsByTagName: Record<string, string>): TNode[] {
  return Object.entries(textsByTagName)
    .filter(([, text]) => text !== '')
    .map(([tagName, text]) => createElement(tagName, [text.replace(CONTROL_CHARACTER_PATTERN, ' ')]));
}

function createPointElement(tagName: string, { lat, lng }: Position, texts: Record<string, string>): TNode {
  const attributes = { lat: lat.toFixed(COORDINATE_DECIMALS), lon: lng.toFixed(COORDINATE_DECIMALS) };
  return createElement(tagName, createTextElements(texts), attributes);
}

function createSegmentElement(points: readonly GpxPoint[]): TNode {
  const formatTime = ({ t }: GpxPoint) => (t === undefined ? '' : new Date(t).toISOString());
  return createElement(
    'trkseg',
    points.map((point) => createPointElement('trkpt', point, { time: formatTime(point) })),
  );
}

export function writeGpx(title: string, tracks: readonly GpxTrack[], waypoints: readonly Waypoint[]): string {
  const children = [
    createElement('metadata', createTextElements({ name: title })),
    ...waypoints.map((waypoint) =>
      createPointElement('wpt', waypoint, { name: waypoint.name, desc: waypoint.description }),
    ),
    ...tracks.map(({ name, segments }) =>
      createElement('trk', [...createTextElements({ name }), ...segments.map(createSegmentElement)]),
    ),
  ];
  return `${XML_DECLARATION}\n${stringify(createElement('gpx', children, ROOT_ATTRIBUTES), { encodeEntities: true })}\n`;
}
