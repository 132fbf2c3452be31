import type { Run } from '@packhorn/domain/runs/run';
import type { GpxContent } from '@packhorn/domain/trail/gpx-reader';
import { chooseLineColor, type Segments } from '@packhorn/domain/trail/trail-line';
import { useMemo, useState } from 'react';
import { createMapLayer } from '@/components/map/map-layer';
import { Screen } from '@/components/ui/Screen';
import { useLiveFix } from '@/platform/location/use-live-fix';
import type { Viewport } from '@/platform/map-scene';
import { keepIfLive } from '../marks/live-fix';
import { createPickingLayer } from '../marks/marks-layer';
import { useMarkTools } from '../marks/use-mark-tools';
import { StatusPill } from '../pack/StatusPill';
import { createDirectionLayer } from './direction-layer';
import { DraftControls, DraftPanel, getDraftHint } from './DraftPanel';
import { ImportSheet } from './ImportSheet';
import { LinesPanel } from './LinesPanel';
import { RecordingPanel } from './RecordingPanel';
import { buildSceneLines, createTrailLayer } from './trail-layer';
import { useTrailRecording } from './trail-recording';
import { TrailMap } from './TrailMap';
import { TrailStatus } from './TrailStatus';
import { useLineEditor } from './use-line-editor';
import { useTrailCamera } from './use-trail-camera';
import { useVisibleTrail } from './use-visible-trail';

const TITLE = 'Lay the trail';

export function TrailEditor({ run }: { run: Run }) {
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [importedContent, setImportedContent] = useState<GpxContent | null>(null);
  const fix = useLiveFix();
  const trail = useVisibleTrail(run);
  const recording = useTrailRecording(run.id);
  const isRecording = recording.status === 'recording';
  const trailCamera = useTrailCamera(run, trail, fix, isRecording);
  const markTools = useMarkTools({ run, trail, groups: trail.groups, fix, viewport });
  const { editedLine, ...editor } = useLineEditor(run, trail.lines, viewport);

  const editedLineId = editedLine?.header.id;
  const linesLayer = useMemo(
    () => createTrailLayer(trail.lines.filter(({ id }) => id !== editedLineId)),
    [trail.lines, editedLineId],
  );
  const directionLayer = useMemo(() => createDirectionLayer(trail.lines, viewport), [trail.lines, viewport]);
  const mapProps = { start: run.start, fix, trailCamera, onViewportChange: setViewport };

  if (editedLine && editor.layer) {
    const { draft, header } = editedLine;
    const panel = (
      <DraftPanel
        draft={draft}
        initialName={header.name}
        onSave={editor.saveEditedLine}
        onCancel={editor.cancelEditing}
      />
    );
    return (
      <Screen title={TITLE} isScrollable={false} footer={panel}>
        <TrailMap
          {...mapProps}
          layers={[linesLayer, createPickingLayer(markTools.layer, viewport), editor.layer]}
          notices={<StatusPill icon="pencil" text={getDraftHint(draft)} />}
          controls={<DraftControls draft={draft} onAction={editor.applyAction} />}
          onPress={(position) => editor.applyAction({ type: 'pressMap', position })}
        />
      </Screen>
    );
  }

  function reviewImport(content: GpxContent): void {
    setImportedContent(content);
    trailCamera.fitPositions(content.segments.length > 0 ? content.segments.flat() : content.waypoints);
  }

  function reviewRecording(segments: Segments): void {
    editor.editRecording(segments);
    trailCamera.fitPositions(segments.flat());
  }

  const unsavedSegments = importedContent?.segments ?? recording.track.segments;
  const unsavedLayer = createMapLayer({
    name: 'unsaved',
    scene: { lines: buildSceneLines('line', unsavedSegments, chooseLineColor(trail.lines)) },
  });
  const officialMarkCount = trail.marks.filter((mark) => mark.official).length;
  const panel =
    recording.status === 'none' ? (
      <LinesPanel run={run} trail={trail} onEditLine={editor.editLine} onImport={reviewImport} />
    ) : (
      <RecordingPanel
        runId={run.id}
        recording={recording}
        officialMarkCount={officialMarkCount}
        onFinish={reviewRecording}
      />
    );
  return (
    <Screen title={TITLE} isScrollable={false} footer={panel}>
      <TrailMap
        {...mapProps}
        layers={[linesLayer, directionLayer, unsavedLayer, markTools.layer]}
        notices={
          markTools.pickingNotice || (
            <TrailStatus runId={run.id} trail={trail} isWaitingForFix={isRecording && !keepIfLive(fix)} />
          )
        }
        controls={markTools.control}
        onPress={markTools.onMapPress}
      />
      {markTools.overlay}
      {importedContent && (
        <ImportSheet
          run={run}
          content={importedContent}
          trail={trail}
          actions={markTools.actions}
          onClose={() => setImportedContent(null)}
        />
      )}
    </Screen>
  );
}
