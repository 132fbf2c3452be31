import { formatRunTitle, type Run } from '@packhorn/domain/runs/run';
import { isTrackingOpen } from '@packhorn/domain/runs/run-status';
import {
  AUTO_START_RADIUS_M,
  type AutoStartStatus,
  getAutoStartStatus,
} from '@packhorn/domain/tracking/auto-start';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { getNow } from '@/platform/clock';
import type { FixConsumer } from '@/platform/location/background-location';
import { useLocationPermission } from '@/platform/location/permission';
import { showLocalNotification } from '@/platform/notifications/local-notifications';
import { getServices } from '@/platform/services';
import { type AutoStartPlan, autoStartPlan, updatePlannedRun } from './auto-start-store';
import { announceTrackingChange } from './commit-session';
import { pollRun } from './poll-run';
import { beginSession } from './tracking-session';
import { findStopRecord, trackingSession } from './tracking-store';

/** In memory only: no position is stored or sent before tracking starts. */
let lastFix: Fix | null = null;

function getPlannedRunStatus(run: Run, userId: string, fix: Fix | null): AutoStartStatus {
  const conditions = {
    isEnabled: true,
    isGoing: true,
    isDisarmed: trackingSession.get() !== null || findStopRecord(run.id, userId) !== undefined,
    // A headless start has not read the permission yet, but only happens with it.
    hasPermission: useLocationPermission.getState()?.isGranted !== false,
    fix,
  };
  return getAutoStartStatus(run, conditions, getNow());
}

/** The planned runs whose auto-start depends only on the user's position. */
export function listRunsAwaitingFixes(plan: AutoStartPlan | null): Run[] {
  return plan?.runs.filter((run) => getPlannedRunStatus(run, plan.userId, null) === 'noFix') ?? [];
}

/** Location updates are already running when it triggers, because Android cannot start them from the background. */
export const autoStartFixConsumer: FixConsumer = {
  isActive: () => listRunsAwaitingFixes(autoStartPlan.get()).length > 0,

  handleFixes(fixes) {
    lastFix = fixes.at(-1) ?? lastFix;
    const plan = autoStartPlan.get();
    const dueRun = plan?.runs.find((run) => getPlannedRunStatus(run, plan.userId, lastFix) === 'due');
    if (!plan || !dueRun) return;
    beginSession(dueRun, plan.userId);
    announceTrackingChange(dueRun.id, 'Tracking started', `You're on ${formatRunTitle(dueRun)}. On on!`);
  },

  async syncInBackground() {
    await Promise.all(
      listRunsAwaitingFixes(autoStartPlan.get()).map((run) => pollRun(run.id, updatePlannedRun)),
    );
  },
};

export async function saveAutoStartPlan(plan: AutoStartPlan | null): Promise<void> {
  if (!plan && !autoStartPlan.get()) return;
  autoStartPlan.set(plan);
  await getServices().location.geofences.replaceAll(
    (plan?.runs ?? []).flatMap(({ id, start }) =>
      start ? { id, center: start, radiusM: AUTO_START_RADIUS_M } : [],
    ),
  );
}

/** A closed app cannot start location updates, so arriving at a start raises a notification instead. */
export async function showArrivalReminder(runId: string): Promise<void> {
  const plan = autoStartPlan.get();
  const run = plan?.runs.find(({ id }) => id === runId);
  if (!plan || !run || !isTrackingOpen(run, getNow())) return;
  const status = getPlannedRunStatus(run, plan.userId, lastFix);
  if (status !== 'tooEarly' && status !== 'noFix') return;
  await showLocalNotification('tracking', {
    title: `You're at ${formatRunTitle(run)}`,
    body: 'Tap to start tracking.',
    path: `/run/${run.id}/pack`,
  });
}
