import type { Position } from '@packhorn/domain/geo/position';
import { formatLostTitle } from '@packhorn/domain/lost/lost-alert';
import { formatDirection, getDirection } from '@packhorn/domain/pack/direction';
import type { PackEntry } from '@packhorn/domain/pack/pack-list';
import type { DistanceUnit } from '@packhorn/domain/text/distance';
import { openPackTool } from '../pack/pack-routes';
import { useDistanceUnit } from '../people/use-profiles';
import { LostBanner } from './LostBanner';

interface Props {
  runId: string;
  lostEntries: PackEntry[];
  ownPosition: Position | null;
  onSelect: (entry: PackEntry) => void;
}

function describePosition({ position }: PackEntry, ownPosition: Position | null, unit: DistanceUnit): string {
  if (!position) return 'Their phone has no position.';
  if (!ownPosition) return 'Tap to see where.';
  return `${formatDirection(getDirection(ownPosition, position), unit)} of you`;
}

/** Stays on the map for as long as someone else is lost. */
export function LostNotice({ runId, lostEntries, ownPosition, onSelect }: Props) {
  const unit = useDistanceUnit();
  const [entry] = lostEntries;
  if (!entry) return null;

  const title = formatLostTitle(lostEntries.map(({ hashName }) => hashName));
  if (lostEntries.length > 1)
    return (
      <LostBanner title={title} message="Tap to see who." onPress={() => openPackTool('pack-list', runId)} />
    );
  return (
    <LostBanner
      title={title}
      message={describePosition(entry, ownPosition, unit)}
      onPress={() => onSelect(entry)}
    />
  );
}
