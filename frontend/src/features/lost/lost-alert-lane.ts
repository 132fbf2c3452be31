import type { OutboxLane } from '@/platform/outbox/outbox-lane';
import { type RunAlert, runAlertSchema, setAcknowledgedAlert } from './lost-alert-log';
import { writeLostAlert } from './lost-alert-documents';

/** Keyed by run, so a newer version of the alert supersedes an unsent one. */
export const lostAlertLane: OutboxLane<RunAlert> = {
  name: 'lost-alerts',
  schema: runAlertSchema,
  batchSize: 1,
  describe: ({ alert }) => (alert.resolved ? 'Your "I\'m found" message' : 'Your "I\'m Lost" alert'),
  async send({ db }, payloads) {
    for (const { runId, alert } of payloads) {
      setAcknowledgedAlert(alert.userId, { runId, alert: await writeLostAlert(db, runId, alert) });
    }
  },
};
