import {
  createLostAlert,
  type LostAlert,
  lostAlertSchema,
  mergeLostAlert,
} from '@packhorn/domain/lost/lost-alert';
import type { TimedPosition } from '@packhorn/domain/pack/pack-list';
import { useMemo } from 'react';
import { getNow } from '@/platform/clock';
import { reportError } from '@/platform/crash-reports';
import { useDocument } from '@/platform/firebase/use-live-data';
import { syncBackgroundLocation } from '@/platform/location/background-location';
import { useLocationPermission } from '@/platform/location/permission';
import { getLaneSender, usePendingPayloads } from '@/platform/outbox/outbox';
import { useUserId } from '@/platform/session';
import { useStoredValue } from '@/platform/storage/stored-value';
import { lostAlertLane } from './lost-alert-lane';
import { getLostAlertLog, setAcknowledgedAlert } from './lost-alert-log';

/** `sent` and `resolved` require the server's acknowledgement. `resolving` is a resolution still in the outbox. */
export type OwnAlertStatus = 'none' | 'notSent' | 'refused' | 'sent' | 'resolving' | 'resolved';

export interface OwnLostAlert {
  status: OwnAlertStatus;
  /** The unresolved alert, whether or not it has been sent. */
  openAlert: LostAlert | null;
  sendAlert(fix: TimedPosition | null): void;
  resolveAlert(): void;
  dismissResolution(): void;
}

export function useOwnLostAlert(runId: string): OwnLostAlert {
  const userId = useUserId();
  const sender = getLaneSender(lostAlertLane, userId);
  const stored = useDocument({ path: `runs/${runId}/lostAlerts/${userId}`, schema: lostAlertSchema }).data;
  const log = useStoredValue(getLostAlertLog(userId));
  const acknowledged = log.acknowledged?.runId === runId ? log.acknowledged.alert : null;
  const pending = usePendingPayloads(lostAlertLane).find((payload) => payload.runId === runId)?.alert;
  const isRefused = sender.getSnapshot().refused.some(({ key }) => key === runId);

  const alert = useMemo(() => {
    const confirmed = stored ? mergeLostAlert(acknowledged, stored) : acknowledged;
    return pending ? mergeLostAlert(confirmed, pending) : confirmed;
  }, [stored, acknowledged, pending]);
  const openAlert = alert && !alert.resolved ? alert : null;

  function getStatus(): OwnAlertStatus {
    if (pending && !pending.resolved && openAlert) return 'notSent';
    if (pending?.resolved) return 'resolving';
    if (isRefused) return 'refused';
    if (openAlert) return 'sent';
    return acknowledged ? 'resolved' : 'none';
  }

  return {
    status: getStatus(),
    openAlert,
    sendAlert(fix) {
      sender.enqueue(runId, { runId, alert: createLostAlert(userId, fix, alert, getNow()) });
      if (useLocationPermission.getState()?.isGranted) syncBackgroundLocation().catch(reportError);
    },
    resolveAlert() {
      if (openAlert) sender.enqueue(runId, { runId, alert: { ...openAlert, resolved: true } });
    },
    dismissResolution: () => setAcknowledgedAlert(userId, null),
  };
}
