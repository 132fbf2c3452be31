import type { Run } from '@packhorn/domain/runs/run';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, space } from '@/theme';
import { TrackingButton } from '../tracking/TrackingButton';
import { openPackTool } from './pack-routes';

function ToolbarButton({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} />
      <Text variant="tag" color="textBody" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

export function PackToolbar({ run, onOpenMenu }: { run: Run; onOpenMenu: () => void }) {
  return (
    <View style={styles.toolbar}>
      <View style={styles.trackingButton}>
        <TrackingButton run={run} />
      </View>
      <ToolbarButton icon="people" label="Pack" onPress={() => openPackTool('pack-list', run.id)} />
      <ToolbarButton icon="radio" label="Radar" onPress={() => openPackTool('radar', run.id)} />
      <ToolbarButton icon="compass" label="Compass" onPress={() => openPackTool('compass', run.id)} />
      <ToolbarButton icon="ellipsis-horizontal" label="More" onPress={onOpenMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingRight: space.xs },
  trackingButton: { flexShrink: 1, marginRight: space.xs },
  button: {
    flexGrow: 1,
    minWidth: sizes.target,
    minHeight: sizes.mapTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
