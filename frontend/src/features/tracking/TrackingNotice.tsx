import { MINUTE_MS } from '@packhorn/domain/constants';
import type { Run } from '@packhorn/domain/runs/run';
import { getRunStatus, isTrackingOpen } from '@packhorn/domain/runs/run-status';
import { formatAge } from '@packhorn/domain/time/format';
import { trackingRefusalSchema } from '@packhorn/domain/tracking/tracking-refusal';
import { Linking } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { useNow } from '@/platform/clock';
import { useDocument } from '@/platform/firebase/use-live-data';
import { requestLocationPermission, useLocationPermission } from '@/platform/location/permission';
import { useUserId } from '@/platform/session';
import type { PackContext } from '../pack/pack-extension';
import { useDistanceUnit } from '../people/use-profiles';
import { type TrackingSession, useStopRecord, useTrackingSession } from './tracking-store';
import { describeClosedTracking, describeRefusal, STOP_MESSAGES } from './tracking-texts';
import { useAutoStartStatus } from './use-auto-start-status';

const NO_FIX_WARNING_AFTER_MS = MINUTE_MS;

function SessionNotice({ run, session }: { run: Run; session: TrackingSession }) {
  const userId = useUserId();
  const unit = useDistanceUnit();
  const fixAgeMs = useNow() - (session.lastFix?.t ?? session.startedAt);
  const refusal = useDocument({
    path: `runs/${run.id}/trackingRefusals/${userId}`,
    schema: trackingRefusalSchema,
  }).data;

  if (fixAgeMs >= NO_FIX_WARNING_AFTER_MS) {
    return (
      <Banner
        icon="warning"
        title={`No GPS for ${formatAge(fixAgeMs)}`}
        message="The pack can't see where you are. Find open sky, and check that location is on."
      />
    );
  }
  if (session.recorder.driveDetector.suspectedDrive) {
    return (
      <Banner
        icon="speedometer"
        title="Going fast"
        message="Your position is held back until you carry on at trail pace."
      />
    );
  }
  if (refusal) {
    return (
      <Banner
        icon="eye-off"
        title="Only you can see your track"
        message={describeRefusal(refusal.reason, unit)}
      />
    );
  }
  if (run.concealedHareIds.includes(userId)) {
    return <Banner icon="eye-off" title="You're hidden from the pack until the trail is shown" />;
  }
  return null;
}

function IdleNotice({ run, fix, isInPack }: PackContext) {
  const stopReason = useStopRecord(run.id, useUserId())?.reason;
  const autoStartStatus = useAutoStartStatus(run, fix);

  if (stopReason && stopReason !== 'user' && stopReason !== 'runEnded') {
    return <Banner icon="stop-circle" title="Tracking stopped" message={STOP_MESSAGES[stopReason]} />;
  }
  if (autoStartStatus === 'armed') {
    return (
      <Banner
        icon="timer"
        title="Auto-start is armed"
        message="Pocket your phone. Tracking starts with the run."
      />
    );
  }
  if (!isInPack) {
    return (
      <Banner
        icon="people"
        title="Start tracking to join the pack"
        message="You see them once they can see you."
      />
    );
  }
  return null;
}

/** The one most urgent thing that the user should know about their own tracking. */
export function TrackingNotice(context: PackContext) {
  const { run, isInPack } = context;
  const now = useNow();
  const permission = useLocationPermission();
  const session = useTrackingSession(run.id);
  const status = getRunStatus(run, now);

  if (status === 'finished' || status === 'cancelled') {
    return <Banner icon="flag" title={describeClosedTracking(run, now)} />;
  }
  if (permission?.isGranted === false) {
    return (
      <Banner
        icon="location"
        title="Location is off"
        message={
          isInPack
            ? 'Allow it to see yourself on the map and to track.'
            : 'Allow it, then start tracking to join the pack.'
        }
        action={{ label: 'Allow', onPress: requestLocationPermission }}
      />
    );
  }
  if (permission?.isPrecise === false) {
    return (
      <Banner
        icon="locate"
        title="Your location is only approximate"
        message="Tracking needs precise location."
        action={{ label: 'Settings', onPress: () => Linking.openSettings() }}
      />
    );
  }
  if (!isTrackingOpen(run, now))
    return (
      <Banner
        icon="time"
        title={describeClosedTracking(run, now)}
        message={isInPack ? undefined : 'Then start tracking to join the pack.'}
      />
    );
  return session ? <SessionNotice run={run} session={session} /> : <IdleNotice {...context} />;
}
