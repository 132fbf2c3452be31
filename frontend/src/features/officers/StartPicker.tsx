import type { Position } from '@packhorn/domain/geo/position';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type MapCamera, SceneMap } from '@/components/map/SceneMap';
import { createStartLayer } from '@/components/map/start-layer';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useIsMotionReduced } from '@/components/ui/use-is-motion-reduced';
import { palette, space } from '@/theme';

interface Props {
  initialStart: Position | null;
  camera: MapCamera;
  onPick: (start: Position | null) => void;
  onClose: () => void;
}

/** A full-screen map, because one inside the form would compete with its scrolling. */
export function StartPicker({ initialStart, camera, onPick, onClose }: Props) {
  const [start, setStart] = useState(initialStart);
  const insets = useSafeAreaInsets();

  function confirmStart(): void {
    onPick(start);
    onClose();
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Pick the start"
      animationType={useIsMotionReduced() ? 'none' : 'slide'}
      onRequestClose={onClose}
    >
      <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.bar}>
          <IconButton icon="close" label="Close" onPress={onClose} />
          <Text role="heading" variant="barTitle" style={styles.title}>
            Tap where the run starts
          </Text>
        </View>
        <SceneMap
          testID="start-picker-map"
          layers={[createStartLayer(start)]}
          camera={camera}
          onPress={setStart}
        />
        <Button label="Start here" disabled={start === null} onPress={confirmStart} style={styles.button} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  title: { flex: 1 },
  button: { marginHorizontal: space.gutter, marginVertical: space.md },
});
