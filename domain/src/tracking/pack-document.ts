import { z } from 'zod';
import { SECOND_MS } from '../constants';
import { applyUpdates, filterPack, type PackState } from './pack-state';
import { runnerTelemetrySchema } from './track-chunk';
import { decodeTrackPoints, encodeTrackPoints } from './track-codec';

/** The number of active runners from which the server publishes a pack document. */
export const LARGE_PACK_SIZE = 15;
export const PACK_DOCUMENT_INTERVAL_MS = 2.5 * SECOND_MS;
export const PACK_DOCUMENT_STALE_AFTER_MS = 3 * PACK_DOCUMENT_INTERVAL_MS;
/** Viewers build tails from successive documents; the overlap covers a few missed ones. */
const POINTS_PER_RUNNER = 3;

export const getPackDocumentPath = (runId: string): string => `runs/${runId}/live/pack`;

/** The latest position of every runner in a large pack, and the lease of the Function that writes it. */
export const packDocumentSchema = z.object({
  /** From this time another invocation may take over. */
  leaseExpiresAt: z.number(),
  /** 0 until the first publication. */
  publishedAt: z.number(),
  /** The output of `encodePackView`. One string is far smaller on the wire than Firestore maps. */
  runners: z.string(),
});
export type PackDocument = z.infer<typeof packDocumentSchema>;

export interface PackView {
  pack: PackState;
  /** Has an entry for every runner in `pack`. */
  hashNamesById: ReadonlyMap<string, string>;
}

export const EMPTY_PACK_VIEW: PackView = { pack: new Map(), hashNamesById: new Map() };

const telemetry = runnerTelemetrySchema.shape;
/** A row holds the user id, the hash name, the encoded points and the telemetry. */
const rowsSchema = z.array(
  z.tuple([
    z.string(),
    z.string(),
    z.string(),
    telemetry.distanceM,
    telemetry.batteryPercent,
    telemetry.activity,
  ]),
);

export function isPackDocumentStale({ publishedAt }: PackDocument, now: number): boolean {
  return now - publishedAt > PACK_DOCUMENT_STALE_AFTER_MS;
}

export function encodePackView({ pack, hashNamesById }: PackView): string {
  const rows: z.infer<typeof rowsSchema> = [...pack.values()].map((runner) => [
    runner.id,
    hashNamesById.get(runner.id) ?? '',
    encodeTrackPoints(runner.tail.slice(-POINTS_PER_RUNNER)),
    runner.distanceM,
    runner.batteryPercent,
    runner.activity,
  ]);
  return JSON.stringify(rows);
}

/** The document lists every runner, so one that it omits is removed from `pack`. */
export function applyPackDocument(pack: PackState, { runners }: Pick<PackDocument, 'runners'>): PackView {
  const rows = rowsSchema.parse(JSON.parse(runners));
  const hashNamesById = new Map(rows.map(([id, hashName]) => [id, hashName]));
  const updates = rows.map(([id, , points, distanceM, batteryPercent, activity]) => ({
    id,
    points: decodeTrackPoints(points),
    distanceM,
    batteryPercent,
    activity,
  }));
  return {
    pack: applyUpdates(
      filterPack(pack, (userId) => hashNamesById.has(userId)),
      updates,
    ),
    hashNamesById,
  };
}
