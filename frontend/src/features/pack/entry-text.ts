import type { PackEntry, PackStatus } from '@packhorn/domain/pack/pack-list';
import { type DistanceUnit, formatDistance } from '@packhorn/domain/text/distance';

export const STATUS_LABELS: Record<PackStatus, string> = {
  lost: 'Lost',
  stale: 'No recent update',
  out: 'Out',
  standing: 'Standing',
  in: 'In',
  untracked: 'No position',
};

/** "Hare · Standing · 3.2 km run". */
export function describeEntry(entry: PackEntry, isFrontRunner: boolean, unit: DistanceUnit): string {
  return [
    entry.isHare && 'Hare',
    isFrontRunner && 'Front runner',
    STATUS_LABELS[entry.status],
    entry.runner && `${formatDistance(entry.runner.distanceM, unit)} run`,
  ]
    .filter(Boolean)
    .join(' · ');
}
