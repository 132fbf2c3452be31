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
/** A browser cannot be made to rotate, so a narrower window shows the landscape layout reduced. */
const MIN_SIZE = { width: 560, height: 360 };

interface Props extends TvSource {
  followUrl: string | null;
  distanceUnit: DistanceUnit;
  onClose?: () => void;
}

function fitLayout({ width, height }: PixelSize): PixelSize & { scale: number } {
  if (width < MIN_SIZE.width) return { ...MIN_SIZE, scale: width / MIN_SIZE.width };
  const scale = Math.max(1, Math.min(width / DESIGN_SIZE.width, height / DESIGN_SIZE.height));
  return { width: Math.round(width / scale), height: Math.round(height / scale), scale };
}

export function TvView({ followUrl, distanceUnit, onClose, ...source }: Props) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { frame, isConnected } = useTvFrame(source);
  const [size, setSize] = useState<PixelSize>({ width: 0, height: 0 });
  const { scale, ...layoutSize } = fitLayout(size);

  return (
    <View testID="tv-view" style={styles.page} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size.width > 0 && (
        <View style={[layoutSize, { transform: [{ scale }] }]}>
          <TvLayout
            run={source.run}
            frame={frame}
            isConnected={isConnected}
            isCompact={layoutSize.width < DESIGN_SIZE.width || layoutSize.height < DESIGN_SIZE.height}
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
