import type { Position } from '../geo/position';
import { MARK_NOTE_MAX_LENGTH } from '../marks/mark';
import type { MarkSymbol, Meaning } from '../symbols/symbol';
import { normalizeSearchText } from '../text/search-text';
import type { Waypoint } from './gpx-reader';

/** The first match wins, so "check back" is listed before "check". */
const MEANING_PATTERNS: [Meaning, RegExp][] = [
  ['hazard', /\b(caution|danger|hazard|crossing)\b/],
  ['falseTrail', /\b(false|falsie|ft|check ?back|dead end)\d*\b/],
  ['check', /\b(check|chk)\d*\b/],
  ['stop', /\b(drinks?|beer|bn|water stop)\d*\b/],
  ['finish', /\b(finish|on inn?)\b/],
];

export interface WaypointMark {
  name: string;
  position: Position;
  /** Null leaves the waypoint out. */
  symbol: MarkSymbol | null;
  note: string;
}

/** Cuts to `maxLength` UTF-16 units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

/** Suggests one of `symbols` from the waypoint's name. */
export function suggestWaypointMark(
  { name, description, lat, lng }: Waypoint,
  symbols: readonly MarkSymbol[],
): WaypointMark {
  const searchName = normalizeSearchText(name);
  const namedSymbol = symbols.find(({ label }) => normalizeSearchText(label) === searchName);
  const meaning = MEANING_PATTERNS.find(([, pattern]) => pattern.test(searchName))?.[0];
  return {
    name,
    position: { lat, lng },
    symbol: namedSymbol ?? symbols.find((symbol) => symbol.meaning === meaning) ?? null,
    note: truncateText(namedSymbol ? description : name, MARK_NOTE_MAX_LENGTH),
  };
}
