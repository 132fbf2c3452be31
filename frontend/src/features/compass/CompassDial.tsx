import { getCompassPoint, getTurnDeg } from '@packhorn/domain/pack/direction';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { durationsMs, palette } from '@/theme';

const VIEW_BOX = '-100 -100 200 200';
const ARROW_PATH = 'M 0 -60 L 34 -10 L 11 -10 L 11 54 L -11 54 L -11 -10 L -34 -10 Z';
const MIN_DIAMETER = 180;
const MAX_DIAMETER = 360;
const TICK_ANGLES_DEG = Array.from({ length: 36 }, (_, index) => index * 10);
const CARDINAL_ANGLES_DEG = [0, 90, 180, 270];

/** Turns the shorter way round, so that crossing north is not a full spin. */
function RotatingView({ angleDeg, children }: { angleDeg: number; children: ReactNode }) {
  const unwrappedDegRef = useRef(angleDeg);
  const rotationDeg = useSharedValue(angleDeg);
  useEffect(() => {
    unwrappedDegRef.current += getTurnDeg(unwrappedDegRef.current, angleDeg);
    rotationDeg.set(
      withTiming(unwrappedDegRef.current, { duration: durationsMs.short, easing: Easing.linear }),
    );
  }, [angleDeg, rotationDeg]);
  const style = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotationDeg.get()}deg` }] }));
  return <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>;
}

const CompassRose = memo(function CompassRose() {
  return (
    <>
      <Svg viewBox={VIEW_BOX} width="100%" height="100%">
        <Circle r={99} fill={palette.card} stroke={palette.hairline} />
        {TICK_ANGLES_DEG.map((angleDeg) => (
          <Line
            key={angleDeg}
            y1={-96}
            y2={angleDeg % 30 === 0 ? -88 : -92}
            stroke={angleDeg % 90 === 0 ? palette.textStrong : palette.outline}
            strokeWidth={angleDeg % 90 === 0 ? 2 : 1}
            transform={`rotate(${angleDeg})`}
          />
        ))}
      </Svg>
      {CARDINAL_ANGLES_DEG.map((angleDeg) => (
        <View key={angleDeg} style={[styles.cardinal, { transform: [{ rotate: `${angleDeg}deg` }] }]}>
          <Text
            variant="sheetTitle"
            color={angleDeg === 0 ? 'textStrong' : 'textMuted'}
            allowFontScaling={false}
          >
            {getCompassPoint(angleDeg).abbreviation}
          </Text>
        </View>
      ))}
    </>
  );
});

interface Props {
  /** The bearing that points to the top of the screen. */
  headingDeg: number;
  /** Null once the user has arrived, where GPS error makes the bearing meaningless. */
  bearingDeg: number | null;
  isOnCourse: boolean;
}

export function CompassDial({ headingDeg, bearingDeg, isOnCourse }: Props) {
  const [diameter, setDiameter] = useState(MIN_DIAMETER);
  const turnDeg = bearingDeg === null ? null : Math.round(getTurnDeg(headingDeg, bearingDeg));
  const color = isOnCourse ? palette.good : palette.action;
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setDiameter(Math.min(layout.width, layout.height, MAX_DIAMETER))
      }
    >
      <View
        accessible
        testID="compass-dial"
        role="img"
        aria-label={
          turnDeg === null
            ? 'Arrived'
            : `Arrow ${Math.abs(turnDeg)}° to the ${turnDeg < 0 ? 'left' : 'right'}`
        }
        style={[styles.dial, { width: diameter, height: diameter }]}
      >
        <RotatingView angleDeg={-headingDeg}>
          <CompassRose />
        </RotatingView>
        {turnDeg === null ? (
          <View>
            <Icon name="checkmark-circle" size={diameter / 2} color="good" />
          </View>
        ) : (
          <RotatingView angleDeg={turnDeg}>
            <Svg viewBox={VIEW_BOX} width="100%" height="100%">
              <Path d={ARROW_PATH} fill={color} stroke={color} strokeWidth={8} strokeLinejoin="round" />
            </Svg>
          </RotatingView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: MIN_DIAMETER, alignItems: 'center', justifyContent: 'center' },
  dial: { position: 'absolute', alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  cardinal: { position: 'absolute', inset: '7%', alignItems: 'center' },
});
