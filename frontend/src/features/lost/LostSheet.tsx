import { POSITION_STALE_AFTER_MS } from '@packhorn/domain/constants';
import type { TimedPosition } from '@packhorn/domain/pack/pack-list';
import { formatAge } from '@packhorn/domain/time/format';
import { StyleSheet } from 'react-native';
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

function SendButton({ ownAlert, position, onClose }: Props) {
  const isPermissionMissing = useLocationPermission((permission) => permission?.isGranted === false);
  if (isPermissionMissing)
    return (
      <Button
        icon="location"
        label="Allow location to send"
        onPress={requestLocationPermission}
        style={styles.sendButton}
      />
    );

  function sendAlert(): void {
    if (!position) return;
    ownAlert.sendAlert(position);
    playWarningHaptic();
    onClose();
  }
  const label = ownAlert.openAlert ? 'Move my pin here' : 'Send alert';
  return (
    <Button
      variant="danger"
      icon="help-buoy"
      label={position ? label : 'Finding your position'}
      isPending={!position}
      onPress={sendAlert}
      style={styles.sendButton}
    />
  );
}

/** The rows at the foot lie over the button that opened the sheet, so a double tap cannot send an alert. */
export function LostSheet(props: Props) {
  const { runId, position, onClose } = props;
  const now = useNow();
  const positionAgeMs = position ? now - position.t : 0;

  function openTool(tool: PackTool): void {
    onClose();
    openPackTool(tool, runId);
  }
  return (
    <Sheet title="Lost?" onClose={onClose}>
      <Text>
        Show the hares and everyone tracking where you are. Hurt or in danger? Call the emergency services.
      </Text>
      {positionAgeMs > POSITION_STALE_AFTER_MS && (
        <Text color="caution">{`Your last position is ${formatAge(positionAgeMs)} old.`}</Text>
      )}
      <SendButton {...props} />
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
