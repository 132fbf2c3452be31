import type { PixelSize } from '@packhorn/domain/geo/mercator';
import type { DistanceUnit } from '@packhorn/domain/text/distance';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '@/theme';
import { TvLayout } from './TvLayout';
import { type TvSource, useTvFrame } from './use-tv-frame';

/** On a larger display the layout is magnified as a whole, so that map labels grow with everything else. */
const DESIGN_SIZE = { width: 960, height: 540 };

interface Props extends TvSource {
  followUrl: string | null;
  distanceUnit: DistanceUnit;
  onClose?: () => void;
}

export function TvView({ followUrl, distanceUnit, onClose, ...source }: Props) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { frame, isConnected } = useTvFrame(source);
  const [size, setSize] = useState<PixelSize>({ width: 0, height: 0 });
  const scale = Math.max(1, Math.min(size.width / DESIGN_SIZE.width, size.height / DESIGN_SIZE.height));
  const scaledStyle = { width: size.width / scale, height: size.height / scale, transform: [{ scale }] };

  return (
    <View testID="tv-view" style={styles.page} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size.width > 0 && (
        <View style={scaledStyle}>
          <TvLayout
            // A map fits its camera to the size at which it was mounted.
            key={size.width > size.height ? 'landscape' : 'portrait'}
            run={source.run}
            frame={frame}
            isConnected={isConnected}
            isCompact={size.height < DESIGN_SIZE.height}
            followUrl={followUrl}
            distanceUnit={distanceUnit}
            onClose={onClose}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.page,
  },
});
