import type { Position } from '@packhorn/domain/geo/position';
import { formatLostTitle } from '@packhorn/domain/lost/lost-alert';
import { formatDirection, getDirection } from '@packhorn/domain/pack/direction';
import type { LocatedPackEntry } from '@packhorn/domain/pack/pack-list';
import { openPackTool } from '../pack/pack-routes';
import { useDistanceUnit } from '../people/use-profiles';
import { LostBanner } from './LostBanner';

interface Props {
  runId: string;
  lostEntries: LocatedPackEntry[];
  ownPosition: Position | null;
  onSelect: (entry: LocatedPackEntry) => void;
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
      message={
        ownPosition
          ? `${formatDirection(getDirection(ownPosition, entry.position), unit)} of you`
          : 'Tap to see where.'
      }
      onPress={() => onSelect(entry)}
    />
  );
}
