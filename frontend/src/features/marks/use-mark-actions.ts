import type { Position } from '@packhorn/domain/geo/position';
import { getCompassPoint } from '@packhorn/domain/pack/direction';
import { isMarkingOpen } from '@packhorn/domain/marks/dropping';
import { type Mark, MARK_LIMIT_MESSAGE, type MarkAnnotation } from '@packhorn/domain/marks/mark';
import type { Run } from '@packhorn/domain/runs/run';
import { ON_ON_CALL_SYMBOL } from '@packhorn/domain/symbols/legend';
import type { MarkSymbol } from '@packhorn/domain/symbols/symbol';
import { randomUUID } from 'expo-crypto';
import { showToast } from '@/components/ui/toast';
import { getNow, useNow } from '@/platform/clock';
import { playSuccessHaptic, playWarningHaptic } from '@/platform/haptics';
import { useUserId } from '@/platform/session';
import { useIsInPack } from '../tracking/use-pack';
import { useTrackedRunId } from '../tracking/use-tracked-run-id';
import type { TrailView } from '../trail/use-visible-trail';
import { enqueueTrailChange } from './enqueue-change';

export interface MarkActions {
  isHare: boolean;
  /** Whether the user may drop or change a mark now. */
  canMark: boolean;
  /** Queues a mark without any feedback. */
  addMark(symbol: MarkSymbol, position: Position, annotation: MarkAnnotation): Mark;
  dropMark(symbol: MarkSymbol, position: Position, annotation: MarkAnnotation): void;
  callOnOn(check: Position, bearingDeg: number): void;
  moveMark(mark: Mark, position: Position): void;
  annotateMark(mark: Mark, annotation: MarkAnnotation): void;
  deleteMark(mark: Mark): void;
}

function confirmChange(message: string, undoChange: () => void): void {
  playSuccessHaptic();
  showToast(message, { label: 'Undo', onPress: undoChange });
}

/** Changes to the user's own marks. Each is on disk before it returns, and is sent when there is a signal. */
export function useMarkActions(run: Run, { remainingMarkCount }: TrailView): MarkActions {
  const userId = useUserId();
  const now = useNow();
  const isInPack = useIsInPack(run);
  const isTracking = useTrackedRunId() === run.id;
  const isHare = run.hareIds.includes(userId);

  const saveMark = (mark: Mark) =>
    enqueueTrailChange(userId, { kind: 'saveMark', runId: run.id, mark, awaitsPackEntry: !isInPack });
  const discardMark = (mark: Mark) =>
    enqueueTrailChange(userId, { kind: 'deleteMark', runId: run.id, markId: mark.id });

  function addMark(symbol: MarkSymbol, { lat, lng }: Position, { note, bearingDeg }: MarkAnnotation): Mark {
    const mark: Mark = {
      id: randomUUID(),
      userId,
      typeId: symbol.id,
      meaning: symbol.meaning,
      lat,
      lng,
      at: getNow(),
      official: isHare,
      note: note.trim(),
      bearingDeg,
    };
    saveMark(mark);
    return mark;
  }

  function addMarkWithFeedback(message: string, ...markParameters: Parameters<typeof addMark>): void {
    if (remainingMarkCount === 0) {
      playWarningHaptic();
      showToast(MARK_LIMIT_MESSAGE);
      return;
    }
    const mark = addMark(...markParameters);
    confirmChange(message, () => discardMark(mark));
  }

  return {
    isHare,
    canMark: (isInPack || isTracking) && isMarkingOpen(run, userId, now),
    addMark,
    dropMark(symbol, position, annotation) {
      addMarkWithFeedback(`${symbol.label} dropped`, symbol, position, annotation);
    },
    callOnOn(check, bearingDeg) {
      const message = `On on called, to the ${getCompassPoint(bearingDeg).name}`;
      addMarkWithFeedback(message, ON_ON_CALL_SYMBOL, check, { note: '', bearingDeg });
    },
    moveMark(mark, { lat, lng }) {
      saveMark({ ...mark, lat, lng });
      confirmChange('Mark moved', () => saveMark(mark));
    },
    annotateMark(mark, { note, bearingDeg }) {
      saveMark({ ...mark, note: note.trim(), bearingDeg });
    },
    deleteMark(mark) {
      discardMark(mark);
      confirmChange('Mark deleted', () => saveMark(mark));
    },
  };
}
