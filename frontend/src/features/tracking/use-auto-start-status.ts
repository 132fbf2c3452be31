import type { Run } from '@packhorn/domain/runs/run';
import { type AutoStartStatus, getAutoStartStatus } from '@packhorn/domain/tracking/auto-start';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { useNow } from '@/platform/clock';
import { useLocationPermission } from '@/platform/location/permission';
import { useUserId } from '@/platform/session';
import { useStoredValue } from '@/platform/storage/stored-value';
import { useGoingRunIds } from '../runs/use-rsvps';
import { getAutoStartSetting } from './auto-start-store';
import { useStopRecord } from './tracking-store';
import { useTrackedRunId } from './use-tracked-run-id';

export function useAutoStartStatus(run: Run, fix: Fix | null): AutoStartStatus {
  const userId = useUserId();
  const isTracking = useTrackedRunId() !== null;
  const hasStopped = useStopRecord(run.id, userId) !== undefined;
  const conditions = {
    isEnabled: useStoredValue(getAutoStartSetting(userId)),
    isDisarmed: isTracking || hasStopped,
    isGoing: useGoingRunIds().includes(run.id),
    hasPermission: useLocationPermission()?.isGranted === true,
    fix,
  };
  return getAutoStartStatus(run, conditions, useNow());
}
