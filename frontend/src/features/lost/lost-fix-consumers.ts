import { HOUR_MS, SECOND_MS } from '@packhorn/domain/constants';
import { buildLostNotification } from '@packhorn/domain/lost/lost-alert';
import { profileSchema } from '@packhorn/domain/users/user';
import { doc, type Firestore, getDoc } from 'firebase/firestore';
import { AppState } from 'react-native';
import { getNow } from '@/platform/clock';
import { fetchQuery, parseSnapshot } from '@/platform/firebase/query-spec';
import type { FixConsumer } from '@/platform/location/background-location';
import { showLocalNotification } from '@/platform/notifications/local-notifications';
import { getLaneSender } from '@/platform/outbox/outbox';
import { getServices } from '@/platform/services';
import { useSession } from '@/platform/session';
import { getTrackedRunId } from '../tracking/use-tracked-run-id';
import { lostAlertLane } from './lost-alert-lane';
import { getAlertKey, listUnannouncedAlerts, recordAnnouncement } from './lost-alert-log';
import { getOpenAlertsQuery } from './open-alerts';

const POLL_INTERVAL_MS = 20 * SECOND_MS;
const MAX_BACKGROUND_RETRY_MS = 2 * HOUR_MS;

let lastPolledAt = 0;

async function fetchHashName(db: Firestore, userId: string): Promise<string | undefined> {
  const snapshot = await getDoc(doc(db, 'users', userId));
  return snapshot.exists() ? parseSnapshot(snapshot, profileSchema).hashName : undefined;
}

/** Raises a local notification for each new alert while the phone tracks with the app in the background. */
export const alertPollingConsumer: FixConsumer = {
  isActive: () => getTrackedRunId() !== null,
  handleFixes() {},
  async syncInBackground() {
    const runId = getTrackedRunId();
    const { userId } = useSession.getState();
    const isDue = Math.abs(Date.now() - lastPolledAt) >= POLL_INTERVAL_MS;
    if (!runId || !userId || !isDue || AppState.currentState === 'active') return;
    lastPolledAt = Date.now();

    const { db } = getServices().firebase;
    const alerts = await fetchQuery(db, getOpenAlertsQuery(runId));
    for (const alert of listUnannouncedAlerts(userId, runId, alerts)) {
      const payload = buildLostNotification(runId, alert.userId, await fetchHashName(db, alert.userId));
      await showLocalNotification(getAlertKey(runId, alert), payload);
      recordAnnouncement(userId, runId, alert);
    }
  },
};

/** Keeps the location task, and with it the outbox, running in a locked phone until the user's alert is sent. */
export const unsentAlertConsumer: FixConsumer = {
  isActive() {
    const { userId } = useSession.getState();
    const payloads = userId ? getLaneSender(lostAlertLane, userId).getSnapshot().pending : [];
    return payloads.some(({ alert }) => !alert.resolved && getNow() - alert.at < MAX_BACKGROUND_RETRY_MS);
  },
  handleFixes() {},
};
