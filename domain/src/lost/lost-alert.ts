import { z } from 'zod';
import type { Endpoint } from '../api';
import { HOUR_MS, TRACKING_OPENS_BEFORE_START_MS } from '../constants';
import { positionSchema } from '../geo/position';
import { idSchema } from '../ids';
import type { NotificationPayload } from '../notification';
import type { TimedPosition } from '../pack/pack-list';
import { getFinishTime, type RunTimes } from '../runs/run-status';

/** Someone can still be out when the run is ended. */
export const LOST_ALERT_OPEN_AFTER_FINISH_MS = 6 * HOUR_MS;

/** `runs/{run}/lostAlerts/{userId}`: one per person, so sending again moves the pin. */
export const lostAlertSchema = z.object({
  id: idSchema,
  userId: idSchema,
  lat: positionSchema.shape.lat.nullable(),
  lng: positionSchema.shape.lng.nullable(),
  /** When the position was measured. Null, like `lat` and `lng`, while the sender has no position. */
  fixAt: z.number().nullable(),
  /** When the alert was first sent. It changes only for a new alert after a resolved one. */
  raisedAt: z.number(),
  /** When the alert was last sent. */
  at: z.number(),
  resolved: z.boolean(),
});
export type LostAlert = z.infer<typeof lostAlertSchema>;

/** A hare resolves another person's alert. The sender writes their own document instead. */
export const resolveLostAlertEndpoint = {
  name: 'resolveLostAlert',
  input: z.object({ runId: idSchema, userId: idSchema, raisedAt: z.number() }),
  output: z.null(),
} satisfies Endpoint;

export function acceptsLostAlerts(run: RunTimes, now: number): boolean {
  return (
    run.cancelledAt === null &&
    now >= run.startAt - TRACKING_OPENS_BEFORE_START_MS &&
    now <= getFinishTime(run) + LOST_ALERT_OPEN_AFTER_FINISH_MS
  );
}

export function getAlertPosition({ lat, lng, fixAt }: LostAlert): TimedPosition | null {
  return lat === null || lng === null || fixAt === null ? null : { lat, lng, t: fixAt };
}

/** Moves `previous` if it is open, and otherwise raises a new alert. */
export function createLostAlert(
  userId: string,
  fix: TimedPosition | null,
  previous: LostAlert | null,
  now: number,
): LostAlert {
  // `at` orders the versions, so it must increase even when the clock is corrected backwards.
  const at = Math.max(now, (previous?.at ?? 0) + 1);
  return {
    id: userId,
    userId,
    lat: fix?.lat ?? null,
    lng: fix?.lng ?? null,
    fixAt: fix && Math.min(fix.t, at),
    raisedAt: previous && !previous.resolved ? previous.raisedAt : at,
    at,
    resolved: false,
  };
}

/**
 * Applies a version from the sender's phone, which may be a retry or may not know that a hare resolved it.
 * Returns `stored` itself when nothing changes.
 */
export function mergeLostAlert(stored: LostAlert | null, incoming: LostAlert): LostAlert {
  if (!stored) return incoming;
  if (incoming.at < stored.at) return stored;
  if (incoming.resolved) return stored.resolved ? stored : { ...stored, resolved: true };
  if (incoming.at === stored.at) return stored;
  const isReopened = stored.resolved && incoming.raisedAt <= stored.at;
  return { ...incoming, raisedAt: isReopened ? incoming.at : Math.max(stored.raisedAt, incoming.raisedAt) };
}

/** A name is undefined while the sender's profile is missing. */
export function formatLostTitle(hashNames: readonly (string | undefined)[]): string {
  return hashNames.length > 1
    ? `${hashNames.length} hashers are lost`
    : `${hashNames[0] ?? 'A hasher'} is lost`;
}

/** Holds no position, because a push service and a lock screen both see it. */
export function buildLostNotification(
  runId: string,
  userId: string,
  hashName: string | undefined,
): NotificationPayload {
  return {
    title: formatLostTitle([hashName]),
    body: 'Open the map to help find them.',
    path: `/run/${runId}/pack?runnerId=${userId}`,
  };
}
