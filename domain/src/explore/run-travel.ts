import { HOUR_MS } from '../constants';
import type { Position } from '../geo/position';
import { formatRunStart, formatRunTitle, type Run } from '../runs/run';

const EVENT_DURATION_MS = 3 * HOUR_MS;
/** RFC 5545 allows 75 octets a line, including the space that starts a continuation. */
const MAX_LINE_BYTES = 74;

/** Opens the Google Maps app where it is installed, and the website otherwise. */
export const getDirectionsUrl = ({ lat, lng }: Position): string =>
  `https://www.google.com/maps/dir/?api=1&destination=${lat.toFixed(6)}%2C${lng.toFixed(6)}`;

export const getAppleDirectionsUrl = ({ lat, lng }: Position): string =>
  `https://maps.apple.com/?daddr=${lat.toFixed(6)},${lng.toFixed(6)}`;

const escapeText = (text: string) => text.replace(/[\\;,]/g, '\\$&').replace(/\r\n|[\r\n]/g, '\\n');
const formatUtcTime = (timestamp: number) => new Date(timestamp).toISOString().replace(/[-:]|\.\d+/g, '');

function foldLine(line: string): string {
  const encoder = new TextEncoder();
  let folded = '';
  let lineBytes = 0;
  for (const character of line) {
    const byteCount = encoder.encode(character).length;
    if (lineBytes + byteCount > MAX_LINE_BYTES) {
      folded += '\r\n ';
      lineBytes = 0;
    }
    folded += character;
    lineBytes += byteCount;
  }
  return folded;
}

/**
 * An iCalendar file with one event. Its UID is the run's, so adding it again updates the event.
 * The `ics` package is not used because it calls `crypto.getRandomValues`, which Hermes lacks.
 */
export function formatCalendarFile(run: Run, kennelName: string | undefined, now: number): string {
  const { start } = run;
  const summary = [kennelName, formatRunTitle(run)].filter(Boolean).join(': ');
  const description = [run.description, start && getDirectionsUrl(start)].filter(Boolean).join('\n\n');
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Packhorn//Runs//EN',
    'BEGIN:VEVENT',
    `UID:${run.id}@packhorn`,
    `DTSTAMP:${formatUtcTime(now)}`,
    `DTSTART:${formatUtcTime(run.startAt)}`,
    `DTEND:${formatUtcTime(run.startAt + EVENT_DURATION_MS)}`,
    `SUMMARY:${escapeText(summary)}`,
    `LOCATION:${escapeText(formatRunStart(run))}`,
    `DESCRIPTION:${escapeText(description)}`,
    ...(start ? [`GEO:${start.lat.toFixed(6)};${start.lng.toFixed(6)}`] : []),
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]
    .map(foldLine)
    .join('\r\n');
}
