import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAP_CREDIT_HEIGHT } from '@/components/map/SceneMap';
import { IconButton } from '@/components/ui/IconButton';
import { palette, space } from '@/theme';
import type { PackCamera } from './use-pack-camera';

interface Props {
  packCamera: PackCamera;
  hasOwnPosition: boolean;
  lostButton: ReactNode;
  /** The other features' controls, the first of them in the corner. */
  children: ReactNode;
}

export function MapControls({ packCamera, hasOwnPosition, lostButton, children }: Props) {
  const { isMeMode, isOverview } = packCamera;
  return (
    <View style={styles.controls}>
      {!isOverview && (
        <IconButton variant="map" icon="scan" label="Fit the pack" onPress={packCamera.fitPack} />
      )}
      <View style={styles.bottomRow}>
        <View style={styles.group}>
          {children}
          {hasOwnPosition && (
            <IconButton
              variant="map"
              icon={isMeMode ? 'navigate' : 'navigate-outline'}
              color={isMeMode ? 'textOnBright' : 'textStrong'}
              label="Me mode"
              role="switch"
              aria-checked={isMeMode}
              onPress={packCamera.toggleMeMode}
              style={isMeMode && styles.activeControl}
            />
          )}
        </View>
        {lostButton}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: MAP_CREDIT_HEIGHT,
    alignItems: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  bottomRow: {
    alignSelf: 'stretch',
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  group: { flexDirection: 'row-reverse', gap: space.sm },
  activeControl: { borderColor: palette.page, backgroundColor: palette.information },
});
