import type { PixelSize } from '@packhorn/domain/geo/mercator';
import { type Crop, moveCrop, zoomCrop } from '@packhorn/domain/photos/crop';
import { Image } from 'expo-image';
import { type Dispatch, type SetStateAction, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { palette, space } from '@/theme';

const FRAME_MARGIN = space.lg;

interface Props {
  uri: string;
  imageSize: PixelSize;
  crop: Crop;
  onCropChange: Dispatch<SetStateAction<Crop>>;
}

function CropCanvas({ uri, imageSize, crop, onCropChange, viewSize }: Props & { viewSize: PixelSize }) {
  // Screen points per image pixel.
  const scale = Math.min(
    (viewSize.width - 2 * FRAME_MARGIN) / crop.width,
    (viewSize.height - 2 * FRAME_MARGIN) / crop.height,
  );
  const marginX = (viewSize.width - crop.width * scale) / 2;
  const marginY = (viewSize.height - crop.height * scale) / 2;

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      onCropChange((current) => moveCrop(current, imageSize, { x: -changeX / scale, y: -changeY / scale })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => onCropChange((current) => zoomCrop(current, imageSize, scaleChange)));

  // The image keeps one layout size and is transformed, because each new size would decode it again.
  const imageStyle = {
    width: viewSize.width,
    height: (viewSize.width * imageSize.height) / imageSize.width,
    transform: [
      { translateX: marginX - crop.x * scale },
      { translateY: marginY - crop.y * scale },
      { scale: (imageSize.width * scale) / viewSize.width },
    ],
  };
  const scrimStyle = {
    borderLeftWidth: marginX,
    borderRightWidth: marginX,
    borderTopWidth: marginY,
    borderBottomWidth: marginY,
  };
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View testID="crop-canvas" collapsable={false} style={StyleSheet.absoluteFill}>
        <View style={[styles.image, imageStyle]}>
          <Image source={{ uri }} accessibilityLabel="Your photo" style={StyleSheet.absoluteFill} />
        </View>
        <View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
          <View style={styles.frame}>
            <View style={[styles.thirds, styles.middleColumn]} />
            <View style={[styles.thirds, styles.middleRow]} />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

/** Pinch and pan move the image behind a fixed frame. */
export function CropView(props: Props) {
  const [viewSize, setViewSize] = useState<PixelSize>({ width: 0, height: 0 });
  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}>
      {viewSize.height > 2 * FRAME_MARGIN && <CropCanvas {...props} viewSize={viewSize} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  image: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
  scrim: { borderColor: palette.scrim },
  frame: { flex: 1, borderWidth: 2, borderColor: palette.textStrong },
  thirds: { position: 'absolute', borderColor: palette.textStrong, opacity: 0.5 },
  middleColumn: { top: 0, bottom: 0, left: '33.3%', right: '33.3%', borderLeftWidth: 1, borderRightWidth: 1 },
  middleRow: { left: 0, right: 0, top: '33.3%', bottom: '33.3%', borderTopWidth: 1, borderBottomWidth: 1 },
});
