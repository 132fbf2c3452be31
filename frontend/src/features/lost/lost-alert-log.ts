import { type LostAlert, lostAlertSchema } from '@packhorn/domain/lost/lost-alert';
import { z } from 'zod';
import { createUserValue } from '@/platform/storage/user-value';

const MAX_ANNOUNCED_KEY_COUNT = 500;

export const runAlertSchema = z.object({ runId: z.string(), alert: lostAlertSchema });
export type RunAlert = z.infer<typeof runAlertSchema>;

const logSchema = z.object({
  /** The user's own alert as the server last acknowledged it, until they dismiss its resolution. */
  acknowledged: runAlertSchema.nullable(),
  /** Other people's alerts that this phone has already announced. */
  announcedKeys: z.array(z.string()),
});

export const getLostAlertLog = createUserValue('lost-alerts', logSchema, {
  acknowledged: null,
  announcedKeys: [],
});

export function setAcknowledgedAlert(userId: string, acknowledged: RunAlert | null): void {
  const log = getLostAlertLog(userId);
  log.set({ ...log.get(), acknowledged });
}

/** Stays the same when the sender moves the pin. */
export const getAlertKey = (runId: string, alert: LostAlert): string =>
  `${runId}/${alert.userId}/${alert.raisedAt}`;

export function isAnnounced(userId: string, alertKey: string): boolean {
  return getLostAlertLog(userId).get().announcedKeys.includes(alertKey);
}

/** Returns true only the first time that it is called with `alertKey`, also across restarts. */
export function claimAnnouncement(userId: string, alertKey: string): boolean {
  if (isAnnounced(userId, alertKey)) return false;
  const log = getLostAlertLog(userId);
  const { announcedKeys } = log.get();
  log.set({ ...log.get(), announcedKeys: [...announcedKeys, alertKey].slice(-MAX_ANNOUNCED_KEY_COUNT) });
  return true;
}
