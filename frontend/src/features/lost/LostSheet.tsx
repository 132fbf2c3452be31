import { POSITION_STALE_AFTER_MS } from '@packhorn/domain/constants';
import type { TimedPosition } from '@packhorn/domain/pack/pack-list';
import { formatAge } from '@packhorn/domain/time/format';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/platform/clock';
import { playWarningHaptic } from '@/platform/haptics';
import { requestLocationPermission, useLocationPermission } from '@/platform/location/permission';
import { sizes, space } from '@/theme';
import { openPackTool, type PackTool } from '../pack/pack-routes';
import type { OwnLostAlert } from './use-own-lost-alert';

interface Props {
  runId: string;
  ownAlert: OwnLostAlert;
  position: TimedPosition | null;
  onClose: () => void;
}

function PositionWarning({ position }: Pick<Props, 'position'>) {
  const now = useNow();
  const isPermissionMissing = useLocationPermission((permission) => permission?.isGranted === false);
  if (isPermissionMissing)
    return (
      <Banner
        icon="location"
        title="Location is off"
        message="Allow it so that they can see where you are."
        action={{ label: 'Allow', onPress: requestLocationPermission }}
      />
    );
  if (!position) return <Text color="caution">No position yet. Your pin follows once there is one.</Text>;
  if (now - position.t <= POSITION_STALE_AFTER_MS) return null;
  return <Text color="caution">{`Your last position is ${formatAge(now - position.t)} old.`}</Text>;
}

/** The rows at the foot lie over the button that opened the sheet, so a double tap cannot send an alert. */
export function LostSheet({ runId, ownAlert, position, onClose }: Props) {
  function sendAlert(): void {
    ownAlert.sendAlert(position);
    playWarningHaptic();
    onClose();
  }

  function openTool(tool: PackTool): void {
    onClose();
    openPackTool(tool, runId);
  }
  return (
    <Sheet title="Lost?" onClose={onClose}>
      <Text>
        Show the hares and everyone tracking where you are. Hurt or in danger? Call the emergency services.
      </Text>
      <PositionWarning position={position} />
      <Button
        variant="danger"
        icon="help-buoy"
        label={ownAlert.openAlert ? 'Move my pin here' : 'Send alert'}
        disabled={ownAlert.openAlert !== null && !position}
        onPress={sendAlert}
        style={styles.sendButton}
      />
      <Text variant="label" style={styles.label}>
        Find your own way
      </Text>
      <MenuRow
        icon="compass"
        title="Lost compass"
        subtitle="An arrow to the start or the last mark"
        onPress={() => openTool('compass')}
      />
      <MenuRow
        icon="radio"
        title="Pack radar"
        subtitle="Who is near you, and which way"
        onPress={() => openTool('radar')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sendButton: { minHeight: sizes.mapTarget + space.lg },
  label: { marginTop: space.sm },
});
