import { getDistanceM } from '@packhorn/domain/geo/sphere';
import { getCallBearingDeg } from '@packhorn/domain/marks/guidance';
import type { Mark } from '@packhorn/domain/marks/mark';
import { isCall, type MarkGroup } from '@packhorn/domain/marks/mark-groups';
import { getCompassPoint } from '@packhorn/domain/pack/direction';
import { formatDistance } from '@packhorn/domain/text/distance';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useUserId } from '@/platform/session';
import { sizes, space } from '@/theme';
import { useDistanceUnit } from '../people/use-profiles';
import { MEANING_TEXTS } from '../symbols/meaning-texts';
import { SymbolBadge } from '../symbols/SymbolBadge';
import { DirectionPicker } from './DirectionPicker';
import { keepIfLive } from './live-fix';
import { MarkAuthors } from './MarkAuthors';
import type { MarkActions } from './use-mark-actions';

function CallForm({
  check,
  fix,
  onCall,
}: {
  check: Mark;
  fix: Fix | null;
  onCall: (bearingDeg: number) => void;
}) {
  const ownBearingDeg = fix && getCallBearingDeg(check, fix);
  return (
    <>
      <Text isCentered>Which way does the trail go from here?</Text>
      <DirectionPicker onPress={onCall} />
      {ownBearingDeg !== null && (
        <Button
          icon="walk"
          label={`My way: ${getCompassPoint(ownBearingDeg).name}`}
          onPress={() => onCall(ownBearingDeg)}
        />
      )}
    </>
  );
}

interface Props {
  runId: string;
  group: MarkGroup<Mark>;
  fix: Fix | null;
  actions: MarkActions;
  onMove: (mark: Mark) => void;
  onAnnotate: (mark: Mark) => void;
  onClose: () => void;
}

export function MarkDetails({ runId, group, fix, actions, onMove, onAnnotate, onClose }: Props) {
  const { anchor, symbol, marks, call } = group;
  const userId = useUserId();
  const unit = useDistanceUnit();
  const [isCalling, setIsCalling] = useState(false);
  const ownMark = marks.find((mark) => mark.userId === userId && !isCall(mark));

  function callOnOn(bearingDeg: number): void {
    actions.callOnOn(anchor, bearingDeg);
    onClose();
  }

  if (isCalling) return <CallForm check={anchor} fix={keepIfLive(fix)} onCall={callOnOn} />;
  return (
    <>
      <View style={styles.row}>
        <SymbolBadge symbol={symbol} size={sizes.mapTarget} isOfficial={anchor.official} />
        <Text style={styles.fill}>{symbol.explanation || MEANING_TEXTS[symbol.meaning].effect}</Text>
      </View>
      <ChipRow>
        <Chip
          icon={anchor.official ? 'ribbon' : 'people'}
          label={anchor.official ? 'Official' : 'Pack mark'}
        />
        <Chip icon="pricetag" label={MEANING_TEXTS[symbol.meaning].label} />
        {fix && <Chip icon="navigate" label={`${formatDistance(getDistanceM(fix, anchor), unit)} away`} />}
      </ChipRow>
      <MarkAuthors runId={runId} marks={marks} actions={actions} onOpenChat={onClose} />
      {actions.canMark && ownMark && (
        <View style={styles.row}>
          <Button
            variant="neutral"
            icon="move"
            label="Move"
            onPress={() => onMove(ownMark)}
            style={styles.fill}
          />
          <Button
            variant="neutral"
            icon="create"
            label="Edit"
            onPress={() => onAnnotate(ownMark)}
            style={styles.fill}
          />
        </View>
      )}
      {actions.canMark && symbol.meaning === 'check' && (
        <Button
          variant={call ? 'secondary' : 'primary'}
          icon="megaphone"
          label={call ? 'Call another way' : 'Call on on'}
          onPress={() => setIsCalling(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
});
