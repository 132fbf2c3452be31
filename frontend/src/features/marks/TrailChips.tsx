import {
  findNextStop,
  findUncalledCheck,
  getCallBearingDeg,
  type NextStop,
} from '@packhorn/domain/marks/guidance';
import type { Mark } from '@packhorn/domain/marks/mark';
import type { MarkGroup } from '@packhorn/domain/marks/mark-groups';
import { type DistanceUnit, formatDistance } from '@packhorn/domain/text/distance';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { measurePath } from '@packhorn/domain/trail/measured-path';
import { decodeSegments } from '@packhorn/domain/trail/segment-codec';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { space } from '@/theme';
import { useDistanceUnit } from '../people/use-profiles';
import type { TrailView } from '../trail/use-visible-trail';
import { keepIfLive } from './live-fix';
import { useVisitTimes } from './mark-visits';
import type { MarkActions } from './use-mark-actions';

function describeStop({ group, distanceM, isAlongTrail }: NextStop, unit: DistanceUnit): string {
  return `${group.symbol.label} ${formatDistance(distanceM, unit)}${isAlongTrail ? '' : ' direct'}`;
}

interface Props {
  runId: string;
  lines: TrailView['lines'];
  groups: MarkGroup<Mark>[];
  fix: Fix | null;
  actions: MarkActions;
  onInspect: (group: MarkGroup<Mark>) => void;
  onOpenChalkTalk: () => void;
}

/** The chalk talk, the distance to the next stop and the call at a check, as chips over the map. */
export function TrailChips({ runId, lines, groups, fix, actions, onInspect, onOpenChalkTalk }: Props) {
  const unit = useDistanceUnit();
  const visitTimes = useVisitTimes(runId);
  const paths = useMemo(() => lines.map((line) => measurePath(decodeSegments(line.path))), [lines]);
  const nextStop = useMemo(
    () => fix && findNextStop(groups, paths, fix, visitTimes),
    [groups, paths, fix, visitTimes],
  );
  const uncalledCheck = actions.canMark && fix && findUncalledCheck(groups, fix, visitTimes);

  function callOnOn(check: MarkGroup<Mark>): void {
    const liveFix = keepIfLive(fix);
    const bearingDeg = liveFix && getCallBearingDeg(check.anchor, liveFix);
    if (bearingDeg === null) onInspect(check);
    else actions.callOnOn(check.anchor, bearingDeg);
  }

  return (
    <View style={styles.row}>
      <Chip icon="easel" label="Chalk talk" onPress={onOpenChalkTalk} />
      {nextStop && (
        <Chip icon="beer" label={describeStop(nextStop, unit)} onPress={() => onInspect(nextStop.group)} />
      )}
      {uncalledCheck && (
        <Chip
          icon="megaphone"
          label="On on!"
          accessibilityLabel="Call on on, my way"
          onPress={() => callOnOn(uncalledCheck)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, pointerEvents: 'box-none' },
});
