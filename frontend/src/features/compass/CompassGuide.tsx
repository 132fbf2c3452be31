import { SECOND_MS } from '@packhorn/domain/constants';
import type { Position } from '@packhorn/domain/geo/position';
import {
  describeTurn,
  formatBearing,
  getCompassPoint,
  getDirection,
  getTurnDeg,
  isStraightAhead,
} from '@packhorn/domain/pack/direction';
import { type DistanceUnit, formatDistance, getDistanceParts } from '@packhorn/domain/text/distance';
import { formatAge } from '@packhorn/domain/time/format';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import type { Heading } from '@/platform/heading/heading';
import { useHeading } from '@/platform/heading/use-heading';
import { useDistanceUnit } from '../people/use-profiles';
import { CompassDial } from './CompassDial';
import { useWalkingBearing } from './use-walking-bearing';

const ARRIVAL_RADIUS_M = 15;
const POOR_ACCURACY_M = 50;
const FIX_MAX_AGE_MS = 30 * SECOND_MS;

export interface CompassTarget {
  position: Position;
  /** Completes "to …". */
  description: string;
}

function findWarning(origin: Fix, heading: Heading | null, now: number, unit: DistanceUnit): string | null {
  if (now - origin.t > FIX_MAX_AGE_MS)
    return `Your position is ${formatAge(now - origin.t)} old. Open sky helps.`;
  if (origin.accuracy > POOR_ACCURACY_M)
    return `Your position may be ${formatDistance(origin.accuracy, unit)} out. Open sky helps.`;
  return heading?.needsCalibration ? 'The compass may be off. Wave the phone in a figure of eight.' : null;
}

function describeWalk(walkingBearingDeg: number | null, bearingDeg: number): string {
  if (walkingBearingDeg === null)
    return "North is at the top of the dial. Walk 20 paces in a straight line and we'll say which way to turn.";
  return `You're walking ${getCompassPoint(walkingBearingDeg).name}. ${describeTurn(getTurnDeg(walkingBearingDeg, bearingDeg))}.`;
}

export function CompassGuide({ origin, target, now }: { origin: Fix; target: CompassTarget; now: number }) {
  const unit = useDistanceUnit();
  const { heading, isCompassMissing } = useHeading();
  const walkingBearingDeg = useWalkingBearing(origin);
  const { distanceM, bearingDeg } = getDirection(origin, target.position);
  const distance = getDistanceParts(distanceM, unit);
  const hasArrived = distanceM <= ARRIVAL_RADIUS_M;
  const turnDeg = heading && getTurnDeg(heading.degrees, bearingDeg);
  const instruction =
    turnDeg === null
      ? `Head ${getCompassPoint(bearingDeg).name}`
      : `${describeTurn(turnDeg)} · ${formatBearing(bearingDeg)}`;
  const warning = findWarning(origin, heading, now, unit);

  return (
    <>
      <View accessible>
        <Text
          testID="compass-distance"
          variant="liveFigure"
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={styles.distance}
        >
          {distance.value}
          <Text variant="figure" color="textMuted">{` ${distance.unit}`}</Text>
        </Text>
        <Text isCentered>{`to ${target.description}`}</Text>
      </View>
      <CompassDial
        headingDeg={heading?.degrees ?? 0}
        bearingDeg={hasArrived ? null : bearingDeg}
        isOnCourse={turnDeg !== null && isStraightAhead(turnDeg)}
      />
      <Text testID="compass-instruction" variant="smallFigure" isCentered>
        {hasArrived ? "You're there" : instruction}
      </Text>
      {warning && (
        <Text variant="caption" color="caution" isCentered>
          {warning}
        </Text>
      )}
      {isCompassMissing && !hasArrived && (
        <Banner
          icon="walk"
          title="No compass on this device"
          message={describeWalk(walkingBearingDeg, bearingDeg)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  distance: { fontVariant: ['tabular-nums'] },
});
