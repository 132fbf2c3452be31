import type { Run } from '@packhorn/domain/runs/run';
import {
  createLineDraft,
  type DraftAction,
  getDraftSegments,
  type LineDraft,
  reduceLineDraft,
} from '@packhorn/domain/trail/line-draft';
import { decodeSegments } from '@packhorn/domain/trail/segment-codec';
import type { Segments, TrailLine } from '@packhorn/domain/trail/trail-line';
import { useCallback, useMemo, useState } from 'react';
import { playSuccessHaptic } from '@/platform/haptics';
import type { Viewport } from '@/platform/map-scene';
import { useUserId } from '@/platform/session';
import { createDraftLayer } from './draft-layer';
import { createLineHeader, type LineHeader, saveLine } from './save-line';
import { deleteTrailRecording } from './trail-recording';

interface EditedLine {
  header: LineHeader;
  draft: LineDraft;
  /** The recording stays on disk until the line is saved. */
  isFromRecording: boolean;
}

export function useLineEditor(run: Run, lines: TrailLine[], viewport: Viewport | null) {
  const userId = useUserId();
  const [editedLine, setEditedLine] = useState<EditedLine | null>(null);

  const applyAction = useCallback(
    (action: DraftAction) =>
      setEditedLine((current) => current && { ...current, draft: reduceLineDraft(current.draft, action) }),
    [],
  );
  const layer = useMemo(
    () => editedLine && createDraftLayer(editedLine.draft, editedLine.header.color, viewport, applyAction),
    [editedLine, viewport, applyAction],
  );

  /** A null `line` begins a new one at the run's start. */
  function editLine(line: TrailLine | null): void {
    const segments = line ? decodeSegments(line.path) : [run.start ? [run.start] : []];
    setEditedLine({
      header: line ?? createLineHeader(lines),
      draft: createLineDraft(segments),
      isFromRecording: false,
    });
  }

  function editRecording(segments: Segments): void {
    setEditedLine({
      header: createLineHeader(lines),
      draft: createLineDraft(segments),
      isFromRecording: true,
    });
  }

  function saveEditedLine(name: string): void {
    if (!editedLine) return;
    saveLine(userId, run.id, { ...editedLine.header, name }, getDraftSegments(editedLine.draft));
    if (editedLine.isFromRecording) deleteTrailRecording(userId, run.id);
    playSuccessHaptic();
    setEditedLine(null);
  }

  return {
    editedLine,
    layer,
    applyAction,
    editLine,
    editRecording,
    saveEditedLine,
    cancelEditing: () => setEditedLine(null),
  };
}
