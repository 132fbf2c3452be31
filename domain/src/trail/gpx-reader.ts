import { parse, type TNode } from 'txml/txml';
import type { Position } from '../geo/position';
import { UserError } from '../user-error';
import { countPoints, type Segments } from './trail-line';

const BYTES_PER_MB = 1024 * 1024;
export const MAX_GPX_BYTES = 10 * BYTES_PER_MB;

const ROOT_START_PATTERN = /<([\w.-]+:)?gpx[\s/>]/gi;
const ROOT_END_PATTERN = /<\/([\w.-]+:)?gpx\s*>|<([\w.-]+:)?gpx(\s[^<>]*)?\/>/gi;
/** txml treats these as HTML, and starts again from the top of the text when one is not closed. */
const RAW_TEXT_TAG_PATTERN = /<(\/?)(script|style)(?=[\s/>=])/g;
/** Dropping these before parsing halves the time that a long track takes. */
const UNUSED_ELEMENT_PATTERN = /<(ele|time)>[^<]*<\/\1>/g;
const DECIMAL_PATTERN = /^\s*[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?\s*$/i;
const UNPARSED_TEXT_PATTERN = /<!--[^]*?-->|<!\[CDATA\[[^]*?]]>/g;
const QUOTED_VALUE_MAX_LENGTH = 24;

const DAMAGED_MESSAGE = "This GPX file is damaged: its XML tags don't match. Export it again.";

export interface Waypoint extends Position {
  name: string;
  description: string;
}

export interface GpxContent {
  name: string;
  /** The track segments, or the routes of a file whose tracks make no line. Unfiltered. */
  segments: Segments;
  waypoints: Waypoint[];
}

/** Call it before reading the file. */
export function checkGpxSize(byteCount: number): void {
  if (byteCount <= MAX_GPX_BYTES) return;
  const sizeMb = Math.ceil((10 * byteCount) / BYTES_PER_MB) / 10;
  throw new UserError(
    `This file is too large: ${sizeMb} MB. A GPX file can be up to ${MAX_GPX_BYTES / BYTES_PER_MB} MB.`,
  );
}

const getLocalName = ({ tagName }: TNode) => tagName.slice(tagName.indexOf(':') + 1).toLowerCase();

function listChildren(parent: Pick<TNode, 'children'>, localName: string): TNode[] {
  return parent.children.filter(
    (child): child is TNode => typeof child !== 'string' && getLocalName(child) === localName,
  );
}

function readChildText(parent: TNode, localName: string): string {
  const texts =
    listChildren(parent, localName)[0]?.children.filter((child) => typeof child === 'string') ?? [];
  return texts.join(' ').replace(/\s+/g, ' ').trim();
}

function readCoordinate(node: TNode, attribute: 'lat' | 'lon', index: number): number {
  const text = node.attributes[attribute] ?? '';
  const value = Number(text);
  if (DECIMAL_PATTERN.test(text) && Math.abs(value) <= (attribute === 'lat' ? 90 : 180)) return value;

  const pointName = `${getLocalName(node) === 'wpt' ? 'Waypoint' : 'Point'} ${index + 1}`;
  const coordinateName = attribute === 'lat' ? 'latitude' : 'longitude';
  throw new UserError(
    text.trim() === ''
      ? `${pointName} in this file has no ${coordinateName}.`
      : `${pointName} in this file has an invalid ${coordinateName}: "${text.slice(0, QUOTED_VALUE_MAX_LENGTH)}".`,
  );
}

function readPosition(node: TNode, index: number): Position {
  return { lat: readCoordinate(node, 'lat', index), lng: readCoordinate(node, 'lon', index) };
}

/** A point without any attribute has no position to lose, so it is skipped instead of refused. */
const hasAttributes = ({ attributes }: TNode) => Object.keys(attributes).length > 0;

function readSegments(parents: TNode[], pointName: 'trkpt' | 'rtept'): Segments {
  let pointIndex = 0;
  return parents
    .map((parent) =>
      listChildren(parent, pointName)
        .filter(hasAttributes)
        .map((node) => readPosition(node, pointIndex++)),
    )
    .filter((segment) => segment.length > 0);
}

function parseXml(text: string): TNode['children'] {
  const xml = text.replace(UNUSED_ELEMENT_PATTERN, '').replace(RAW_TEXT_TAG_PATTERN, '<$1_$2');
  try {
    // By default txml treats `link` as an HTML void element, but GPX gives it children.
    return parse(xml, { selfClosingTags: [], decodeEntities: true });
  } catch {
    throw new UserError(DAMAGED_MESSAGE);
  }
}

const countMatches = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

/** txml skips over broken markup, so a point can be in the text and missing from the tree. */
function checkNoPointIsLost(markup: string, pointName: 'trkpt' | 'rtept', segments: Segments): void {
  // Matches a start tag with or without its `<`, but not a longer name, a prefixed one or one after `&lt;`.
  const startTagPattern = new RegExp(`[^\\w:;]${pointName}\\s+\\w+=`, 'g');
  if (countMatches(markup, startTagPattern) > countPoints(segments)) throw new UserError(DAMAGED_MESSAGE);
}

/** `markup` is `text` without its comments and CDATA sections. */
function parseRoot(text: string, markup: string): TNode {
  if (text.trim() === '') throw new UserError('This file is empty.');
  const rootCount = countMatches(markup, ROOT_START_PATTERN);
  if (rootCount > countMatches(markup, ROOT_END_PATTERN)) {
    throw new UserError('This GPX file is cut short: its end is missing. Export or download it again.');
  }
  const [root, ...otherRoots] = rootCount > 0 ? listChildren({ children: parseXml(text) }, 'gpx') : [];
  if (!root)
    throw new UserError("This isn't a GPX file. Export the trail as GPX, in UTF-8, and choose that file.");
  return { ...root, children: [root, ...otherRoots].flatMap(({ children }) => children) };
}

/** Reads GPX 1.0 or 1.1. Throws a `UserError` that names what is wrong with the file. */
export function readGpx(text: string): GpxContent {
  const markup = text.replace(UNPARSED_TEXT_PATTERN, '');
  const root = parseRoot(text, markup);
  const tracks = listChildren(root, 'trk');
  const routes = listChildren(root, 'rte');
  const trackSegments = readSegments(
    // Some loggers put their points directly in the track.
    tracks.flatMap((track) => [track, ...listChildren(track, 'trkseg')]),
    'trkpt',
  );
  checkNoPointIsLost(markup, 'trkpt', trackSegments);
  const usesRoutes = routes.length > 0 && countPoints(trackSegments) < 2;
  const segments = usesRoutes ? readSegments(routes, 'rtept') : trackSegments;
  if (usesRoutes) checkNoPointIsLost(markup, 'rtept', segments);
  const waypoints = listChildren(root, 'wpt').map((node, index) => ({
    ...readPosition(node, index),
    name: readChildText(node, 'name'),
    description: readChildText(node, 'desc') || readChildText(node, 'cmt'),
  }));
  if (segments.length === 0 && waypoints.length === 0) {
    throw new UserError('This GPX file has no track, route or waypoints in it.');
  }
  const names = (usesRoutes ? routes : tracks).map((node) => readChildText(node, 'name'));
  return { name: names.find(Boolean) ?? '', segments, waypoints };
}
