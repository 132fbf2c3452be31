import { zodResolver } from '@hookform/resolvers/zod';
import { getDistanceM } from '@packhorn/domain/geo/sphere';
import { MARK_LIMIT_MESSAGE } from '@packhorn/domain/marks/mark';
import type { Run } from '@packhorn/domain/runs/run';
import { listActiveSymbols } from '@packhorn/domain/symbols/legend';
import type { MarkSymbol } from '@packhorn/domain/symbols/symbol';
import { formatCount } from '@packhorn/domain/text/count';
import { type DistanceUnit, formatDistance } from '@packhorn/domain/text/distance';
import type { GpxContent } from '@packhorn/domain/trail/gpx-reader';
import {
  getSegmentsLengthM,
  LINE_NAME_MAX_LENGTH,
  lineFormSchema,
  type Segments,
} from '@packhorn/domain/trail/trail-line';
import { suggestWaypointMark, truncateText, type WaypointMark } from '@packhorn/domain/trail/waypoint-marks';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useUserId } from '@/platform/session';
import type { MarkActions } from '../marks/use-mark-actions';
import { useDistanceUnit } from '../people/use-profiles';
import { SymbolRow } from '../symbols/SymbolRow';
import { SymbolTiles } from '../symbols/SymbolTiles';
import { createLineHeader, saveLine } from './save-line';
import type { TrailView } from './use-visible-trail';

const MAX_OFFERED_WAYPOINTS = 200;

/** The distance from the run's start gives away a file for another run. */
function describeLine(segments: Segments, { start }: Run, unit: DistanceUnit): string {
  const length = `${formatDistance(getSegmentsLengthM(segments), unit)} long.`;
  const firstPosition = segments[0]?.[0];
  if (!start || !firstPosition) return length;
  return `${length} It begins ${formatDistance(getDistanceM(start, firstPosition), unit)} from the run's start.`;
}

function WaypointRow({
  waypoint,
  index,
  onPress,
}: {
  waypoint: WaypointMark;
  index: number;
  onPress: () => void;
}) {
  const title = waypoint.name || `Waypoint ${index + 1}`;
  if (!waypoint.symbol)
    return (
      <MenuRow icon="add" title={title} subtitle="Left out. Tap to give it a symbol." onPress={onPress} />
    );
  return (
    <SymbolRow
      symbol={waypoint.symbol}
      isOfficial
      title={title}
      subtitle={waypoint.symbol.label}
      onPress={onPress}
    />
  );
}

interface Props {
  run: Run;
  content: GpxContent;
  trail: TrailView;
  actions: MarkActions;
  onClose: () => void;
}

/** Reviews a GPX file. The trail changes only when the hare confirms. */
export function ImportSheet({ run, content, trail, actions, onClose }: Props) {
  const userId = useUserId();
  const unit = useDistanceUnit();
  const symbols = listActiveSymbols(trail.symbols);
  const [header] = useState(() => createLineHeader(trail.lines));
  const [waypoints, setWaypoints] = useState(() =>
    content.waypoints
      .slice(0, MAX_OFFERED_WAYPOINTS)
      .map((waypoint) => suggestWaypointMark(waypoint, symbols)),
  );
  const [editedWaypoint, setEditedWaypoint] = useState<WaypointMark | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(lineFormSchema),
    defaultValues: { name: truncateText(content.name, LINE_NAME_MAX_LENGTH) || header.name },
  });
  const hasLine = content.segments.length > 0;
  const markCount = waypoints.filter(({ symbol }) => symbol).length;
  const exceedsLimit = markCount > trail.remainingMarkCount;

  function chooseSymbol(symbol: MarkSymbol | null): void {
    setWaypoints(
      waypoints.map((waypoint) => (waypoint === editedWaypoint ? { ...waypoint, symbol } : waypoint)),
    );
    setEditedWaypoint(null);
  }

  function addToTrail({ name }: { name: string }): void {
    if (hasLine) saveLine(userId, run.id, { ...header, name }, content.segments);
    for (const { symbol, position, note } of waypoints) {
      if (symbol) actions.addMark(symbol, position, { note, bearingDeg: null });
    }
    onClose();
  }

  if (editedWaypoint) {
    return (
      <Sheet
        title={editedWaypoint.name || 'Waypoint'}
        onClose={() => setEditedWaypoint(null)}
        footer={<Button variant="neutral" label="Leave it out" onPress={() => chooseSymbol(null)} />}
      >
        <SymbolTiles
          symbols={symbols}
          isOfficial
          selectedId={editedWaypoint.symbol?.id}
          onPress={chooseSymbol}
        />
      </Sheet>
    );
  }

  const additions = [hasLine && 'line', markCount > 0 && formatCount(markCount, 'mark')].filter(Boolean);
  const footer = (
    <>
      <ErrorText message={exceedsLimit ? MARK_LIMIT_MESSAGE : null} />
      <Button
        label={`Add ${additions.join(' and ') || 'marks'}`}
        disabled={exceedsLimit || additions.length === 0}
        onPress={handleSubmit(addToTrail)}
      />
    </>
  );
  return (
    <Sheet title="Import GPX" onClose={onClose} footer={footer}>
      {hasLine && (
        <FormTextField
          control={control}
          name="name"
          label="Line name"
          hint={describeLine(content.segments, run, unit)}
        />
      )}
      {waypoints.length > 0 && <Text variant="label">Waypoints as marks</Text>}
      {content.waypoints.length > waypoints.length && (
        <Text variant="caption">
          This file has {formatCount(content.waypoints.length, 'waypoint')}. Only the first{' '}
          {MAX_OFFERED_WAYPOINTS} can be imported.
        </Text>
      )}
      {waypoints.map((waypoint, index) => (
        <WaypointRow
          key={index}
          waypoint={waypoint}
          index={index}
          onPress={() => setEditedWaypoint(waypoint)}
        />
      ))}
    </Sheet>
  );
}
