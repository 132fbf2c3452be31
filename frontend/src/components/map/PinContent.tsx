import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RenderedPin } from '@/platform/map-scene';

/** Android draws a marker into a bitmap, which needs a fixed-size root that is not flattened away. */
export const PinContent = memo(
  function PinContent({ pin }: { pin: RenderedPin }) {
    return (
      <View collapsable={false} style={[styles.root, pin.size]}>
        {pin.content}
      </View>
    );
  },
  ({ pin: previous }, { pin: next }) =>
    previous.appearanceKey === next.appearanceKey &&
    previous.size.width === next.size.width &&
    previous.size.height === next.size.height,
);

const styles = StyleSheet.create({
  root: { alignItems: 'center', justifyContent: 'center' },
});
