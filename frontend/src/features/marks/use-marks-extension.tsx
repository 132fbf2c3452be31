import { MINUTE_MS } from '@packhorn/domain/constants';
import type { Mark } from '@packhorn/domain/marks/mark';
import { groupMarks } from '@packhorn/domain/marks/mark-groups';
import { isTrackingOpen } from '@packhorn/domain/runs/run-status';
import { useEffect, useMemo, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useNow } from '@/platform/clock';
import { reportError } from '@/platform/crash-reports';
import { useUserId } from '@/platform/session';
import type { PackContext, PackExtension } from '../pack/pack-extension';
import { StatusPill } from '../pack/StatusPill';
import { ChalkTalkSheet } from '../symbols/ChalkTalkSheet';
import { stopTracking } from '../tracking/tracking-session';
import { useTrackedRunId } from '../tracking/use-tracked-run-id';
import { createDirectionLayer } from '../trail/direction-layer';
import { createTrailLayer } from '../trail/trail-layer';
import { TrailSummaryRows } from '../trail/TrailSummaryRows';
import { type TrailView, useVisibleTrail } from '../trail/use-visible-trail';
import { LayerChips, useHiddenLayers } from './LayerChips';
import { visitNearbyMarks } from './mark-visits';
import { TrailChips } from './TrailChips';
import { useMarkTools } from './use-mark-tools';

const FINISH_OFFER_DURATION_MS = MINUTE_MS;

/** Offers to stop tracking for a while after the user drops a finish mark. */
function FinishNotice({ runId, marks }: { runId: string; marks: Mark[] }) {
  const userId = useUserId();
  const now = useNow();
  const isTracking = useTrackedRunId() === runId;
  const isOwnRecentFinish = (mark: Mark) =>
    mark.meaning === 'finish' && mark.userId === userId && now - mark.at < FINISH_OFFER_DURATION_MS;
  if (!isTracking || !marks.some(isOwnRecentFinish)) return null;
  return (
    <Banner icon="flag" title="At the finish?" action={{ label: 'Stop tracking', onPress: stopTracking }} />
  );
}

/** The trail without the layers that the user has hidden. */
function useShownTrail({ marks, groups, lines, symbols }: TrailView, viewport: PackContext['viewport']) {
  const hiddenLayers = useHiddenLayers();
  const shownGroups = useMemo(() => {
    const shownMarks = marks.filter(
      (mark) =>
        mark.meaning === 'hazard' || !hiddenLayers.includes(mark.official ? 'officialMarks' : 'packMarks'),
    );
    return shownMarks.length === marks.length ? groups : groupMarks(shownMarks, symbols);
  }, [marks, groups, symbols, hiddenLayers]);
  const linesLayer = useMemo(() => createTrailLayer(lines), [lines]);
  const directionLayer = useMemo(() => createDirectionLayer(lines, viewport), [lines, viewport]);
  return {
    groups: shownGroups,
    lineLayers: hiddenLayers.includes('lines') ? [] : [linesLayer, directionLayer],
  };
}

export function useMarksExtension({ run, isInPack, fix, viewport, closeMenu }: PackContext): PackExtension {
  const userId = useUserId();
  const trail = useVisibleTrail(run);
  const { groups, lineLayers } = useShownTrail(trail, viewport);
  const tools = useMarkTools({ run, trail, groups, fix, viewport });
  const [isChalkTalkOpen, setIsChalkTalkOpen] = useState(false);

  // Walking past a mark on another day must not use up its warning.
  const runFix = isTrackingOpen(run, useNow()) ? fix : null;
  useEffect(() => {
    if (runFix) visitNearbyMarks(userId, run.id, trail.marks, [runFix]).catch(reportError);
  }, [userId, run.id, trail.marks, runFix]);

  return {
    layers: [...lineLayers, tools.layer],
    control: tools.control,
    onMapPress: tools.onMapPress,
    notices: tools.pickingNotice || (
      <>
        <FinishNotice runId={run.id} marks={trail.marks} />
        <TrailChips
          runId={run.id}
          lines={trail.lines}
          groups={groups}
          fix={runFix}
          actions={tools.actions}
          onInspect={tools.inspectGroup}
          onOpenChalkTalk={() => setIsChalkTalkOpen(true)}
        />
        {trail.isShownWhileLost && <StatusPill icon="eye" text="Hidden trail shown while you're lost" />}
      </>
    ),
    menuRows: isInPack && (
      <>
        <TrailSummaryRows run={run} trail={trail} onNavigate={closeMenu} />
        <LayerChips />
      </>
    ),
    overlay: (
      <>
        {tools.overlay}
        {isChalkTalkOpen && (
          <ChalkTalkSheet kennelId={run.kennelId} onClose={() => setIsChalkTalkOpen(false)} />
        )}
      </>
    ),
  };
}
