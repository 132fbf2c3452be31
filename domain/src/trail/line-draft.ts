import type { Position } from '../geo/position';
import { MAX_POINTS_PER_LINE, type Segments } from './trail-line';

export interface DraftPoint {
  position: Position;
  /** Whether a gap, not an edge, comes before it. */
  followsGap: boolean;
}

/** A line being drawn or edited on the map. */
export interface LineDraft {
  points: DraftPoint[];
  /** Earlier versions of `points`, oldest first. */
  undoStack: DraftPoint[][];
  selectedIndex: number | null;
}

export type DraftAction =
  /** Moves the selected point there, or else extends the line to it. */
  | { type: 'pressMap'; position: Position }
  | { type: 'pressPoint'; index: number }
  | { type: 'insertPoint'; index: number; position: Position }
  | { type: 'deleteSelected' }
  | { type: 'undo' };

export function createLineDraft(segments: Segments): LineDraft {
  const points = segments.flatMap((segment, segmentIndex) =>
    segment.map((position, index) => ({ position, followsGap: segmentIndex > 0 && index === 0 })),
  );
  return { points, undoStack: [], selectedIndex: null };
}

export function getDraftSegments({ points }: LineDraft): Segments {
  const segments: Position[][] = [[]];
  for (const { position, followsGap } of points) {
    if (followsGap) segments.push([]);
    segments.at(-1)?.push(position);
  }
  return segments.filter((segment) => segment.length > 1);
}

function replacePoints(
  draft: LineDraft,
  points: DraftPoint[],
  selectedIndex: number | null = null,
): LineDraft {
  if (points.length > MAX_POINTS_PER_LINE) return draft;
  return { points, undoStack: [...draft.undoStack, draft.points], selectedIndex };
}

/** A point inserted into a gap closes it. */
function insertPoint(points: DraftPoint[], index: number, position: Position): DraftPoint[] {
  return points.flatMap((point, pointIndex) =>
    pointIndex === index
      ? [
          { position, followsGap: false },
          { ...point, followsGap: false },
        ]
      : point,
  );
}

function deletePoint(points: DraftPoint[], index: number): DraftPoint[] {
  const followedGap = points[index]?.followsGap ?? false;
  return points
    .map((point, pointIndex) =>
      followedGap && pointIndex === index + 1 ? { ...point, followsGap: true } : point,
    )
    .filter((_, pointIndex) => pointIndex !== index);
}

export function reduceLineDraft(draft: LineDraft, action: DraftAction): LineDraft {
  const { points, selectedIndex, undoStack } = draft;
  switch (action.type) {
    case 'pressMap': {
      const { position } = action;
      if (selectedIndex === null) return replacePoints(draft, [...points, { position, followsGap: false }]);
      return replacePoints(
        draft,
        points.map((point, index) => (index === selectedIndex ? { ...point, position } : point)),
      );
    }
    case 'pressPoint':
      return { ...draft, selectedIndex: action.index === selectedIndex ? null : action.index };
    case 'insertPoint':
      return replacePoints(draft, insertPoint(points, action.index, action.position), action.index);
    case 'deleteSelected':
      return selectedIndex === null ? draft : replacePoints(draft, deletePoint(points, selectedIndex));
    case 'undo':
      return { points: undoStack.at(-1) ?? points, undoStack: undoStack.slice(0, -1), selectedIndex: null };
  }
}
