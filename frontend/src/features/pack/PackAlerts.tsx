import type { PackEntry } from '@packhorn/domain/pack/pack-list';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { LostNotice } from '../lost/LostNotice';
import { OwnAlertNotice } from '../lost/OwnAlertNotice';
import { ConnectionNotice } from './ConnectionNotice';
import type { LivePack } from './use-live-pack';

interface Props {
  runId: string;
  pack: LivePack;
  selectedRunnerId: string | null;
  onShowRunner: (entry: PackEntry) => void;
}

/** Sits above the map instead of over it, so that an alert never hides the pin that it announces. */
export function PackAlerts({ runId, pack, selectedRunnerId, onShowRunner }: Props) {
  const lostEntries = pack.lostEntries.filter(
    ({ userId }) => userId !== pack.ownUserId && userId !== selectedRunnerId,
  );
  const hasLostNotice = pack.ownAlert.status !== 'none' || lostEntries.length > 0;
  return (
    <>
      {hasLostNotice && (
        <View style={styles.lostNotices}>
          <OwnAlertNotice ownAlert={pack.ownAlert} />
          <LostNotice
            runId={runId}
            lostEntries={lostEntries}
            ownPosition={pack.ownPosition}
            onSelect={onShowRunner}
          />
        </View>
      )}
      <ConnectionNotice pack={pack} isFullWidth />
    </>
  );
}

const styles = StyleSheet.create({
  lostNotices: { gap: space.xs, padding: space.sm, paddingTop: 0 },
});
