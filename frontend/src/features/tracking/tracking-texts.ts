import {
  HOUR_MS,
  MAX_TRACKERS_PER_RUN,
  PACK_JOIN_RADIUS_M,
  TRACKING_OPENS_BEFORE_START_MS,
} from '@packhorn/domain/constants';
import type { Run } from '@packhorn/domain/runs/run';
import { getRunStatus } from '@packhorn/domain/runs/run-status';
import { type DistanceUnit, formatDistance } from '@packhorn/domain/text/distance';
import { formatAge } from '@packhorn/domain/time/format';
import {
  AUTO_START_RADIUS_M,
  AUTO_START_WINDOW_MS,
  type AutoStartStatus,
} from '@packhorn/domain/tracking/auto-start';
import type { TrackingRefusalReason } from '@packhorn/domain/tracking/tracking-refusal';
import type { StopReason } from './tracking-store';

export const STOP_MESSAGES: Record<Exclude<StopReason, 'user'>, string> = {
  onInn: "You're at the On Inn.",
  runEnded: 'The run is over.',
  driving: "You seem to be driving. The drive wasn't shared.",
  interrupted: 'Your phone had no position for over an hour.',
};

export function describeClosedTracking(run: Run, now: number): string {
  const status = getRunStatus(run, now);
  if (status === 'cancelled') return 'This run was cancelled.';
  if (status === 'finished') return 'This run is over.';
  return `Tracking opens ${TRACKING_OPENS_BEFORE_START_MS / HOUR_MS} hours before the start.`;
}

export function describeRefusal(reason: TrackingRefusalReason, unit: DistanceUnit): string {
  const messages: Record<TrackingRefusalReason, string> = {
    tooFar: `You join the pack within ${formatDistance(PACK_JOIN_RADIUS_M, unit)} of the start.`,
    noStart: "The start isn't announced yet. Ask an officer to check you in.",
    full: `This run has reached its limit of ${MAX_TRACKERS_PER_RUN} trackers.`,
  };
  return messages[reason];
}

export function describeAutoStart(status: AutoStartStatus, unit: DistanceUnit): string {
  const window = formatAge(AUTO_START_WINDOW_MS);
  const messages: Record<AutoStartStatus, string> = {
    off: "Starts tracking for you at runs you're going to.",
    disarmed: "Not armed: you've already started on this run.",
    tooLate: `Not armed: this run is over, or began more than ${window} ago.`,
    notGoing: 'Not armed: RSVP to this run first.',
    noPermission: 'Not armed: Packhorn needs your location.',
    noStart: "Not armed: the start isn't announced yet.",
    tooEarly: `Not armed yet: open Packhorn in the last ${window} before the start.`,
    noFix: 'Not armed yet: waiting for GPS.',
    inaccurate: "Not armed: GPS is too weak to tell that you're at the start.",
    tooFar: `Not armed yet: get within ${formatDistance(AUTO_START_RADIUS_M, unit)} of the start.`,
    armed: 'Armed: tracking starts with the run. Nothing is shared until then.',
    due: 'Starting now.',
  };
  return messages[status];
}
