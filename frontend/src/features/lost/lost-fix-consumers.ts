import { HOUR_MS, SECOND_MS } from '@packhorn/domain/constants';
import { AppState } from 'react-native';
import { getNow } from '@/platform/clock';
import { fetchQuery } from '@/platform/firebase/query-spec';
import type { FixConsumer } from '@/platform/location/background-location';
import { isOnline } from '@/platform/network/connection';
import { getLaneSender } from '@/platform/outbox/outbox';
import { getServices } from '@/platform/services';
import { useSession } from '@/platform/session';
import { getTrackedRunId } from '../tracking/use-tracked-run-id';
import { announceAlerts } from './announce-alerts';
import { lostAlertLane } from './lost-alert-lane';
import { getOpenAlertsQuery } from './lost-alert-documents';

const POLL_INTERVAL_MS = 20 * SECOND_MS;
const MAX_BACKGROUND_RETRY_MS = 2 * HOUR_MS;

let lastPolledAt = 0;

/** Looks for alerts while the phone tracks in a pocket, where a headless start has no listener. */
export const alertPollingConsumer: FixConsumer = {
  isActive: () => getTrackedRunId() !== null,
  handleFixes() {},
  async syncInBackground() {
    const runId = getTrackedRunId();
    const { userId } = useSession.getState();
    const isDue = Math.abs(Date.now() - lastPolledAt) >= POLL_INTERVAL_MS;
    if (!runId || !userId || !isDue || !isOnline() || AppState.currentState === 'active') return;
    lastPolledAt = Date.now();

    const alerts = await fetchQuery(getServices().firebase.db, getOpenAlertsQuery(runId));
    await announceAlerts(userId, runId, alerts);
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
