import { groupMarks } from '@packhorn/domain/marks/mark-groups';
import { summarizePack } from '@packhorn/domain/share/pack-summary';
import { type DistanceUnit, getDistanceParts } from '@packhorn/domain/text/distance';
import type { RunFrame } from './RunMap';

export interface RunFigure {
  testID: string;
  value: string;
  label: string;
}

/** The number tracking, the whole pack's distance and the number of distinct marks. */
export function listRunFigures({ runners, trail, time }: RunFrame, unit: DistanceUnit): RunFigure[] {
  const { trackingCount, distanceM } = summarizePack(runners, time);
  const distance = getDistanceParts(distanceM, unit);
  const markCount = groupMarks(trail.marks, trail.symbols).length;
  return [
    { testID: 'figure-tracking', value: String(trackingCount), label: 'Tracking' },
    { testID: 'figure-distance', value: distance.value, label: `${distance.unit} run` },
    { testID: 'figure-marks', value: String(markCount), label: markCount === 1 ? 'Mark' : 'Marks' },
  ];
}

/** For a web page, whose viewer has no account and so no unit setting. */
export const getBrowserDistanceUnit = (): DistanceUnit => (navigator.language === 'en-US' ? 'mi' : 'km');
