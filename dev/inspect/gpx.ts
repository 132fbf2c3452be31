import { checkGpxSize, readGpx } from '@packhorn/domain/trail/gpx-reader';
import { countPoints, getSegmentsLengthM } from '@packhorn/domain/trail/trail-line';
import { UserError } from '@packhorn/domain/user-error';
import { readFileSync, statSync } from 'node:fs';

export function inspectInput(filePath: string) {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new UserError(`There is no file at ${filePath}.`);
  checkGpxSize(stats.size);
  const { segments, waypoints } = readGpx(readFileSync(filePath, 'utf8'));
  return {
    points: countPoints(segments),
    waypoints: waypoints.length,
    lengthM: Number(getSegmentsLengthM(segments).toFixed(2)),
  };
}
