import type { Position } from '@packhorn/domain/geo/position';
import { findGroupAt } from '@packhorn/domain/marks/guidance';
import type { Mark } from '@packhorn/domain/marks/mark';
import type { MarkGroup } from '@packhorn/domain/marks/mark-groups';
import { useMemo, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import type { PackContext } from '../pack/pack-extension';
import type { TrailView } from '../trail/use-visible-trail';
import { DropMarkSheet } from './DropMarkSheet';
import { createMarksSceneLayer, createPickingLayer } from './marks-layer';
import { buildMarksScene } from './marks-scene';
import { MarkSheet } from './MarkSheet';
import { useMarkActions } from './use-mark-actions';

type Interaction =
  | { kind: 'dropping'; pickedPosition: Position | null }
  /** Waiting for a tap on the map, to move `movedMark` or else to drop a new mark. */
  | { kind: 'picking'; movedMark: Mark | null }
  | { kind: 'inspecting'; markIds: string[] };

interface Options extends Pick<PackContext, 'run' | 'fix' | 'viewport'> {
  trail: TrailView;
  /** The groups to draw. */
  groups: MarkGroup<Mark>[];
}

function listInspectedGroups(groups: MarkGroup<Mark>[], interaction: Interaction | null): MarkGroup<Mark>[] {
  if (interaction?.kind !== 'inspecting') return [];
  const markIds = new Set(interaction.markIds);
  return groups.filter(({ marks }) => marks.some(({ id }) => markIds.has(id)));
}

/** Dropping, inspecting and moving marks, for the PackTrack map and the hare's. */
export function useMarkTools({ run, trail, groups, fix, viewport }: Options) {
  const actions = useMarkActions(run, trail);
  const [interaction, setInteraction] = useState<Interaction | null>(null);
  const endInteraction = () => setInteraction(null);
  const startPicking = (movedMark: Mark | null) => setInteraction({ kind: 'picking', movedMark });
  const inspectGroup = ({ marks }: MarkGroup<Mark>) =>
    setInteraction({ kind: 'inspecting', markIds: marks.map(({ id }) => id) });

  const groupAtUser = useMemo(() => fix && findGroupAt(groups, fix), [groups, fix]);
  const layer = useMemo(
    () =>
      createMarksSceneLayer(buildMarksScene(groups, viewport, groupAtUser), (markIds) =>
        setInteraction({ kind: 'inspecting', markIds }),
      ),
    [groups, viewport, groupAtUser],
  );
  const inspectedGroups = listInspectedGroups(groups, interaction);
  if (interaction?.kind === 'inspecting' && inspectedGroups.length === 0) endInteraction();

  function finishPicking(movedMark: Mark | null, position: Position): void {
    if (!movedMark) return setInteraction({ kind: 'dropping', pickedPosition: position });
    actions.moveMark(movedMark, position);
    endInteraction();
  }

  const control = actions.canMark && (
    <IconButton
      variant="floating"
      icon="add"
      label="Drop mark"
      onPress={() => setInteraction({ kind: 'dropping', pickedPosition: null })}
    />
  );
  const pickingNotice = interaction?.kind === 'picking' && (
    <Banner
      icon="locate"
      title="Tap where the mark goes"
      action={{ label: 'Cancel', onPress: endInteraction }}
    />
  );
  const overlay = (
    <>
      {interaction?.kind === 'dropping' && (
        <DropMarkSheet
          kennelId={run.kennelId}
          trail={trail}
          actions={actions}
          fix={fix}
          pickedPosition={interaction.pickedPosition}
          onPickPosition={() => startPicking(null)}
          onClose={endInteraction}
        />
      )}
      {inspectedGroups.length > 0 && (
        <MarkSheet
          runId={run.id}
          groups={inspectedGroups}
          fix={fix}
          actions={actions}
          onSelect={inspectGroup}
          onMove={startPicking}
          onClose={endInteraction}
        />
      )}
    </>
  );

  return {
    actions,
    layer: interaction?.kind === 'picking' ? createPickingLayer(layer, viewport) : layer,
    control,
    pickingNotice,
    overlay,
    onMapPress:
      interaction?.kind === 'picking'
        ? (position: Position) => finishPicking(interaction.movedMark, position)
        : undefined,
    inspectGroup,
  };
}
