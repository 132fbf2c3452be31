import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { inspectInput } from '../../dev/inspect/fixes';
import { generateFixes } from '../../dev/simulation/synthetic-run';

const directory = mkdtempSync(path.join(tmpdir(), 'packhorn-fixes-'));
afterAll(() => rmSync(directory, { recursive: true }));

function inspectText(text) {
  const filePath = path.join(directory, 'fixes.json');
  writeFileSync(filePath, text);
  return inspectInput(filePath);
}

test('reports the distance and the rejections by reason', () => {
  const fixes = generateFixes({ lat: 50, lng: 8, t: 0 }, [{ seconds: 100, speedMps: 3 }]);
  const result = inspectText(JSON.stringify([...fixes, null, { ...fixes[0], t: 1e12 }]));
  expect(result.distanceM).toBeCloseTo(300, -1);
  expect(result.rejections).toEqual({ tooSoon: 80, invalid: 1, future: 1 });
});

test('refuses JSON that is not an array', () => {
  expect(() => inspectText('{}')).toThrow('must hold a JSON array');
});
