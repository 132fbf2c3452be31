import type { Mark } from '@packhorn/domain/marks/mark';
import { findNewHazard, recordVisits, type VisitTimes } from '@packhorn/domain/marks/visits';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { AppState } from 'react-native';
import { z } from 'zod';
import { showToast } from '@/components/ui/toast';
import { playWarningHaptic } from '@/platform/haptics';
import { showLocalNotification } from '@/platform/notifications/local-notifications';
import { useUserId } from '@/platform/session';
import { createStoredValue, type StoredValue, useStoredValue } from '@/platform/storage/stored-value';

const HAZARD_TITLE = 'Hazard ahead';

const visitTimesSchema = z.record(z.string(), z.number());
const storedVisitsByName = new Map<string, StoredValue<VisitTimes>>();

function getStoredVisits(userId: string, runId: string): StoredValue<VisitTimes> {
  const name = `${userId}.mark-visits.${runId}`;
  const storedVisits = storedVisitsByName.get(name) ?? createStoredValue(name, visitTimesSchema, {});
  storedVisitsByName.set(name, storedVisits);
  return storedVisits;
}

export function useVisitTimes(runId: string): VisitTimes {
  return useStoredValue(getStoredVisits(useUserId(), runId));
}

async function warnOfHazard(runId: string, { id, note }: Mark): Promise<void> {
  const body = note || 'Slow down and take care.';
  if (AppState.currentState === 'active') {
    playWarningHaptic();
    showToast(`${HAZARD_TITLE}. ${body}`);
  } else {
    // Haptics do not play in the background; a notification vibrates instead.
    await showLocalNotification(`hazard-${id}`, { title: HAZARD_TITLE, body, path: `/run/${runId}/pack` });
  }
}

/** Notes which marks the user passes, and warns once of each hazard. */
export async function visitNearbyMarks(
  userId: string,
  runId: string,
  marks: readonly Mark[],
  fixes: readonly Fix[],
): Promise<void> {
  const storedVisits = getStoredVisits(userId, runId);
  const previousVisits = storedVisits.get();
  const currentVisits = fixes.reduce((visits, fix) => recordVisits(visits, marks, fix), previousVisits);
  if (currentVisits === previousVisits) return;
  storedVisits.set(currentVisits);
  const hazard = findNewHazard(marks, userId, previousVisits, currentVisits);
  if (hazard) await warnOfHazard(runId, hazard);
}
