import { groupBy } from '@packhorn/domain/collections';
import { DAY_MS } from '@packhorn/domain/constants';
import { createRecorder, recordRun } from '@packhorn/domain/tracking/recorder';
import { buildTrackFromChunks } from '@packhorn/domain/tracking/track';
import { type Fix, UNKNOWN_ACCURACY_M } from '@packhorn/domain/tracking/track-point';
import { UserError } from '@packhorn/domain/user-error';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

const INVALID_FIX: Fix = { t: NaN, lat: NaN, lng: NaN, accuracy: NaN };

/** A malformed element is passed on as `INVALID_FIX`, for the filter to reject and count. */
const fileSchema = z.array(
  z
    .object({
      t: z.union([z.number(), z.iso.datetime({ offset: true }).transform((text) => Date.parse(text))]),
      lat: z.number(),
      lng: z.number(),
      accuracy: z
        .number()
        .nullish()
        .transform((accuracy) => accuracy ?? UNKNOWN_ACCURACY_M),
    })
    .catch(INVALID_FIX),
);

function readFixes(filePath: string): Fix[] {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder().decode(readFileSync(filePath)));
  } catch (error) {
    throw new UserError(`Cannot read ${filePath} as JSON: ${(error as Error).message}`);
  }
  const fixes = fileSchema.safeParse(json).data;
  if (!fixes) throw new UserError(`${filePath} must hold a JSON array of {t, lat, lng, accuracy}.`);
  return fixes;
}

/** A file has no clock, so a fix counts as future when it is more than a day after the median timestamp. */
function estimateNow(fixes: Fix[]): number {
  const timestamps = fixes
    .map((fix) => fix.t)
    .filter(Number.isFinite)
    .sort((a, b) => a - b);
  return (timestamps[Math.floor((timestamps.length - 1) / 2)] ?? 0) + DAY_MS;
}

export function inspectInput(filePath: string) {
  const fixes = readFixes(filePath);
  const { chunks, rejections } = recordRun(createRecorder('runner', 'launch'), fixes, estimateNow(fixes));
  const { segments, distanceM } = buildTrackFromChunks(chunks);
  const rejectionsByReason = [...groupBy(rejections, (reason) => reason)];
  return {
    distanceM: Math.round(distanceM),
    fixCount: fixes.length,
    pointCount: segments.flat().length,
    segmentCount: segments.length,
    rejections: Object.fromEntries(rejectionsByReason.map(([reason, group]) => [reason, group.length])),
  };
}
