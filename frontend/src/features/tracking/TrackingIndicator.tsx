import { formatRunTitle } from '@packhorn/domain/runs/run';
import { formatDistance } from '@packhorn/domain/text/distance';
import { router, usePathname } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { palette, sizes, space } from '@/theme';
import { useDistanceUnit } from '../people/use-profiles';
import { useTrackingSession } from './tracking-store';

const PACKTRACK_ROUTES = ['pack', 'pack-list', 'radar', 'compass'];

/** A strip beneath the current screen. It takes its own space, so it covers no control. */
export function TrackingIndicator({ runId }: { runId: string }) {
  const session = useTrackingSession(runId);
  const pathname = usePathname();
  const unit = useDistanceUnit();
  const insets = useSafeAreaInsets();
  if (!session || PACKTRACK_ROUTES.some((route) => pathname === `/run/${runId}/${route}`)) return null;

  const title = formatRunTitle(session.run);
  // The screen above pads itself by the bottom inset; the strip takes that padding over.
  const insetStyle = { marginTop: -insets.bottom, paddingBottom: insets.bottom };
  return (
    <View style={[styles.strip, insetStyle]}>
      <Touchable
        testID="tracking-indicator"
        aria-label={`Tracking ${title}. Open the map`}
        onPress={() => router.navigate(`/run/${runId}/pack`)}
        style={styles.button}
      >
        <Icon name="radio-button-on" size={sizes.smallIcon} color="good" />
        <Text variant="label" color="good">
          Tracking
        </Text>
        <Text variant="caption" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text variant="rowTitle">{formatDistance(session.recorder.odometer.distanceM, unit)}</Text>
        <Icon name="chevron-forward" size={sizes.smallIcon} color="textMuted" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderTopWidth: 1, borderTopColor: palette.hairline, backgroundColor: palette.inset },
  button: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
  },
  title: { flex: 1 },
});
