import { buildLostNotification, type LostAlert } from '@packhorn/domain/lost/lost-alert';
import { profileSchema } from '@packhorn/domain/users/user';
import { AccessibilityInfo, AppState } from 'react-native';
import { reportError } from '@/platform/crash-reports';
import { fetchQuery } from '@/platform/firebase/query-spec';
import { playWarningHaptic } from '@/platform/haptics';
import { showLocalNotification } from '@/platform/notifications/local-notifications';
import { getServices } from '@/platform/services';
import { claimAnnouncement, getAlertKey, isAnnounced } from './lost-alert-log';

/** Never rejects: an alert without a name is better than none. */
async function fetchHashName(userId: string): Promise<string | undefined> {
  try {
    const [profile] = await fetchQuery(getServices().firebase.db, {
      collection: 'users',
      schema: profileSchema,
      where: [['__name__', '==', userId]],
    });
    return profile?.hashName;
  } catch (error) {
    reportError(error);
    return undefined;
  }
}

/** Announces each of other people's alerts once: by a notification in the background, and otherwise by a haptic. */
export async function announceAlerts(
  userId: string,
  runId: string,
  alerts: readonly LostAlert[],
): Promise<void> {
  for (const alert of alerts) {
    const key = getAlertKey(runId, alert);
    if (alert.userId === userId || isAnnounced(userId, key)) continue;
    const payload = buildLostNotification(runId, alert.userId, await fetchHashName(alert.userId));
    // Claimed after the fetch, so that a kill during it does not lose the announcement.
    if (!claimAnnouncement(userId, key)) continue;
    if (AppState.currentState !== 'active') {
      await showLocalNotification(key, payload);
    } else {
      playWarningHaptic();
      AccessibilityInfo.announceForAccessibility(payload.title);
    }
  }
}
