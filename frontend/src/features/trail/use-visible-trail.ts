import { indexById } from '@packhorn/domain/collections';
import { type Mark, MAX_MARKS_PER_RUN } from '@packhorn/domain/marks/mark';
import { groupMarks, type MarkGroup } from '@packhorn/domain/marks/mark-groups';
import type { Run } from '@packhorn/domain/runs/run';
import { getRunStatus } from '@packhorn/domain/runs/run-status';
import { addBuiltInSymbols } from '@packhorn/domain/symbols/legend';
import type { MarkSymbol } from '@packhorn/domain/symbols/symbol';
import {
  getTrailAccess,
  isMarkVisible,
  releaseConcealedHaresEndpoint,
  type RevealMode,
  type TrailAccess,
} from '@packhorn/domain/trail/reveal';
import type { TrailLine } from '@packhorn/domain/trail/trail-line';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';
import { useNow } from '@/platform/clock';
import { reportError } from '@/platform/crash-reports';
import { callApi } from '@/platform/firebase/call-api';
import type { Remote } from '@/platform/firebase/remote';
import { useDocument, useQuery } from '@/platform/firebase/use-live-data';
import { useIsOnline } from '@/platform/network/connection';
import { usePendingPayloads } from '@/platform/outbox/outbox';
import { useUserId } from '@/platform/session';
import { markLane, type TrailChange } from '../marks/mark-lane';
import { useSymbols } from '../symbols/use-symbols';
import { useIsInPack } from '../tracking/use-pack';
import { getMarksCacheKey, getTrailStateSpec, listLineSpecs, listMarkSpecs } from './trail-queries';

const BUILT_IN_SYMBOLS = addBuiltInSymbols([]);
const lostAlertStateSchema = z.object({ resolved: z.boolean() });

/** What the user may see of a run's trail, with their unsent changes applied. */
export interface TrailView {
  marks: Mark[];
  groups: MarkGroup<Mark>[];
  lines: TrailLine[];
  symbols: MarkSymbol[];
  linesStatus: Remote<unknown>['status'];
  access: TrailAccess;
  /** Whether `access` is `all` only because the user has an open lost alert. */
  isShownWhileLost: boolean;
  revealMode: RevealMode;
  remainingMarkCount: number;
  unsentCount: number;
}

function applyChanges(marks: Mark[], lines: TrailLine[], changes: TrailChange[]) {
  const marksById = indexById(marks);
  const linesById = indexById(lines);
  for (const change of changes) {
    if (change.kind === 'saveMark') marksById.set(change.mark.id, change.mark);
    if (change.kind === 'deleteMark') marksById.delete(change.markId);
    if (change.kind === 'saveLine') linesById.set(change.line.id, change.line);
    if (change.kind === 'deleteLine') linesById.delete(change.lineId);
  }
  return {
    marks: [...marksById.values()],
    lines: [...linesById.values()].sort((a, b) => a.name.localeCompare(b.name)),
  };
}

/** A run can finish by time alone, so the first viewer afterwards asks the server to publish the hares' tracks. */
function useConcealedHareRelease(run: Run, isInPack: boolean, now: number): void {
  const isOnline = useIsOnline();
  const isDue =
    isOnline && isInPack && run.concealedHareIds.length > 0 && getRunStatus(run, now) === 'finished';
  useEffect(() => {
    if (isDue) callApi(releaseConcealedHaresEndpoint, { runId: run.id }).catch(reportError);
  }, [isDue, run.id]);
}

function useTrailAccess(
  run: Run,
  revealMode: RevealMode,
  isInPack: boolean,
  now: number,
): Pick<TrailView, 'access' | 'isShownWhileLost'> {
  const userId = useUserId();
  const access = run.hareIds.includes(userId) ? 'all' : getTrailAccess(run, revealMode, now);
  const lostAlert = useDocument(
    isInPack && access !== 'all'
      ? { path: `runs/${run.id}/lostAlerts/${userId}`, schema: lostAlertStateSchema }
      : null,
    { cacheKey: `trail-lost-alert-${run.id}` },
  ).data;
  const isShownWhileLost = lostAlert?.resolved === false;
  return { access: isShownWhileLost ? 'all' : access, isShownWhileLost };
}

/** Outside the pack it holds only the user's own unsent marks. */
export function useVisibleTrail(run: Run): TrailView {
  const now = useNow();
  const isInPack = useIsInPack(run);
  useConcealedHareRelease(run, isInPack, now);

  const state = useDocument(isInPack ? getTrailStateSpec(run.id) : null, {
    cacheKey: `trail-state-${run.id}`,
  }).data;
  const storedRevealMode = state?.revealMode ?? (run.concealedHareIds.length > 0 ? 'afterRun' : 'now');
  const { access, isShownWhileLost } = useTrailAccess(run, storedRevealMode, isInPack, now);

  // Every level of access shares one cache key, so losing access also overwrites the copy on disk.
  const storedMarks = useQuery(isInPack ? listMarkSpecs(run.id, access) : null, {
    cacheKey: getMarksCacheKey(run.id),
  });
  const storedLines = useQuery(isInPack ? listLineSpecs(run.id, access) : null, {
    cacheKey: `trail-lines-${run.id}`,
  });
  const symbols = useSymbols(run.kennelId).data ?? BUILT_IN_SYMBOLS;

  const allChanges = usePendingPayloads(markLane);
  const changes = useMemo(() => allChanges.filter(({ runId }) => runId === run.id), [allChanges, run.id]);
  const { marks, lines } = useMemo(() => {
    const visibleMarks = storedMarks.data?.filter((mark) => isMarkVisible(mark, access));
    return applyChanges(visibleMarks ?? [], storedLines.data ?? [], changes);
  }, [storedMarks.data, storedLines.data, access, changes]);
  const groups = useMemo(() => groupMarks(marks, symbols), [marks, symbols]);

  return {
    marks,
    groups,
    lines,
    symbols,
    linesStatus: storedLines.status,
    access,
    isShownWhileLost,
    revealMode: changes.find((change) => change.kind === 'setRevealMode')?.revealMode ?? storedRevealMode,
    remainingMarkCount: state?.isAtMarkLimit ? 0 : Math.max(0, MAX_MARKS_PER_RUN - marks.length),
    unsentCount: changes.length,
  };
}
