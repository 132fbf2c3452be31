import { encodeTrackPoints } from '../../domain/src/tracking/track-codec';
import { DEFAULT_POSITION } from '../../dev/seed/builders';
import { generateFixes } from '../../dev/simulation/synthetic-run';

/** A chunk of points 5 s apart, heading east from `origin` at 3 m/s. */
export function buildChunk(
  userId,
  { startAt = Date.now(), pointCount = 1, origin = DEFAULT_POSITION, sequence = 0, ...overrides } = {},
) {
  const fixes = generateFixes({ ...origin, t: startAt }, [{ seconds: (pointCount - 1) * 5, speedMps: 3 }]);
  const points = fixes.filter((_fix, index) => index % 5 === 0);
  return {
    id: `${userId}_launch_${sequence}`,
    userId,
    startAt,
    endAt: points.at(-1).t,
    points: encodeTrackPoints(points),
    distanceM: (pointCount - 1) * 15,
    batteryPercent: 80,
    activity: 'moving',
    ...overrides,
  };
}
