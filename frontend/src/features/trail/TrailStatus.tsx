import { formatCount } from '@packhorn/domain/text/count';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { space } from '@/theme';
import { RefusedRecordsBanner } from '../outbox/RefusedRecordsBanner';
import { StatusPill } from '../pack/StatusPill';
import { REVEAL_TEXTS } from './reveal-texts';
import { RevealSheet } from './RevealSheet';
import type { TrailView } from './use-visible-trail';

interface Props {
  runId: string;
  trail: TrailView;
  isWaitingForFix: boolean;
}

/** Who can see the trail, and what of it has not reached the server. */
export function TrailStatus({ runId, trail: { revealMode, unsentCount }, isWaitingForFix }: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon, title } = REVEAL_TEXTS[revealMode];
  return (
    <>
      <RefusedRecordsBanner />
      <View style={styles.column}>
        <Chip icon={icon} label={`${title} · Change`} onPress={() => setIsSheetOpen(true)} />
        {isWaitingForFix && <StatusPill isWarning icon="locate" text="No GPS fix" />}
        {unsentCount > 0 && (
          <StatusPill icon="cloud-upload" text={`${formatCount(unsentCount, 'change')} not sent yet`} />
        )}
      </View>
      {isSheetOpen && (
        <RevealSheet runId={runId} currentMode={revealMode} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: space.xs, pointerEvents: 'box-none' },
});
