import { expect, test } from 'vitest';
import { buildRun } from '../../../dev/seed/builders';
import { formatCalendarFile } from './run-travel';

const formatRun = (overrides) =>
  formatCalendarFile(buildRun({ kennelId: 'k', ...overrides }), 'Zürich, "Föhn" H3', 0);
const unfoldLines = (text) => text.replaceAll('\r\n ', '').split('\r\n');

test("a user's text stays inside its property", () => {
  expect(unfoldLines(formatRun({ title: 'A;B\\\r\nEND:VEVENT' }))).toContain(
    'SUMMARY:Zürich\\, "Föhn" H3: A\\;B\\\\\\nEND:VEVENT',
  );
});

test('no line is longer than 75 octets', () => {
  const lines = formatRun({ description: '走🏃'.repeat(100) }).split('\r\n');
  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
});

test('a run whose start is not announced has no coordinates', () => {
  expect(formatRun({ start: null })).not.toMatch(/GEO|maps/);
});
