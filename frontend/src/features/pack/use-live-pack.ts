import { MINUTE_MS, SECOND_MS } from '@packhorn/domain/constants';
import { buildPackList, type PackEntry } from '@packhorn/domain/pack/pack-list';
import type { Run } from '@packhorn/domain/runs/run';
import { getRunStatus } from '@packhorn/domain/runs/run-status';
import { packMemberSchema } from '@packhorn/domain/tracking/pack-member';
import type { Runner } from '@packhorn/domain/tracking/pack-state';
import { findFrontRunner } from '@packhorn/domain/tracking/runner-status';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { useMemo } from 'react';
import { useNow } from '@/platform/clock';
import type { Remote } from '@/platform/firebase/remote';
import { useQuery } from '@/platform/firebase/use-live-data';
import { useLiveFix } from '@/platform/location/use-live-fix';
import { useIsOnline } from '@/platform/network/connection';
import { useUserId } from '@/platform/session';
import { useIsScreenVisible } from '@/platform/use-is-screen-visible';
import { useIsSustained } from '@/platform/use-is-sustained';
import { useLateAlertPosition } from '../lost/use-late-alert-position';
import { useOpenLostAlerts } from '../lost/use-open-lost-alerts';
import { type OwnLostAlert, useOwnLostAlert } from '../lost/use-own-lost-alert';
import { useProfiles } from '../people/use-profiles';
import { useIsInPack, usePack } from '../tracking/use-pack';
import { useRecentFix } from './use-recent-fix';

/** A listener is briefly unconfirmed whenever it starts. */
const UNCONFIRMED_TIMEOUT_MS = 6 * SECOND_MS;
const NO_RUNNERS: Runner[] = [];

export interface LivePack {
  now: number;
  ownUserId: string;
  isInPack: boolean;
  /** Nobody tracks after the finish, so the count of those still out no longer changes. */
  isRunFinished: boolean;
  fix: Fix | null;
  /** The live fix or, until there is one, a recent fix or the last point of the user's unfinished track. */
  ownPosition: Fix | null;
  remote: Remote<Runner[]>;
  runners: Runner[];
  entries: PackEntry[];
  /** `entries` without the user. */
  others: PackEntry[];
  lostEntries: PackEntry[];
  frontRunnerId: string | null;
  ownAlert: OwnLostAlert;
  /** True when positions are old because this phone receives nothing, rather than because the runners send nothing. */
  isSignalLost: boolean;
}

/** Joins the run's tracks, lost alerts and check-ins, for the map, the list, the radar and the compass. */
export function useLivePack(run: Run): LivePack {
  const isVisible = useIsScreenVisible();
  const now = useNow(isVisible ? SECOND_MS : MINUTE_MS);
  const ownUserId = useUserId();
  const isInPack = useIsInPack(run);
  const remote = usePack(run);
  const runners = remote.data ?? NO_RUNNERS;
  const members = useQuery(
    isInPack && isVisible ? { collection: `runs/${run.id}/packMembers`, schema: packMemberSchema } : null,
  ).data;
  const storedAlerts = useOpenLostAlerts(isInPack ? run.id : null);
  const ownAlert = useOwnLostAlert(run.id);
  const profiles = useProfiles([ownUserId, ...storedAlerts.map((alert) => alert.userId)]);

  const lists = useMemo(() => {
    const openAlerts = storedAlerts.filter((alert) => alert.userId !== ownUserId);
    if (ownAlert.openAlert) openAlerts.push(ownAlert.openAlert);
    const people = [...(members ?? []), ...openAlerts.flatMap((alert) => profiles.get(alert.userId) ?? [])];
    const entries = buildPackList({ runners, openAlerts, people, hareIds: run.hareIds, now });
    return {
      entries,
      frontRunnerId: (run.start && findFrontRunner(runners, run.start, now)?.id) ?? null,
      others: entries.filter((entry) => entry.userId !== ownUserId),
      lostEntries: entries.filter((entry) => entry.status === 'lost'),
    };
  }, [runners, storedAlerts, ownAlert.openAlert, members, profiles, run, ownUserId, now]);

  const fix = useLiveFix();
  useLateAlertPosition(ownAlert, fix);
  const ownRunner = runners.find((runner) => runner.id === ownUserId && runner.activity !== 'finished');
  const ownPosition = useRecentFix(fix, now) ?? ownRunner?.position ?? null;

  const isOnline = useIsOnline();
  const isUnconfirmed = useIsSustained(
    isVisible && (remote.isStale || remote.status === 'offline'),
    UNCONFIRMED_TIMEOUT_MS,
  );
  const isSignalLost = !isOnline || (isUnconfirmed && remote.status !== 'error');
  const isRunFinished = getRunStatus(run, now) === 'finished';
  return {
    now,
    ownUserId,
    isInPack,
    isRunFinished,
    fix,
    ownPosition,
    remote,
    runners,
    ...lists,
    ownAlert,
    isSignalLost,
  };
}
