import type { NamedRosterEntry } from '@packhorn/domain/check-in/roster';
import { isFeeDue } from '@packhorn/domain/payments/line-items';
import type { Run } from '@packhorn/domain/runs/run';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/theme';
import { PersonRow } from '../people/PersonRow';
import { describeEntry } from './describe-entry';

const TICK_SIZE = 34;

interface Props {
  run: Run;
  entry: NamedRosterEntry;
  onCheckIn: () => void;
  onOpen: () => void;
}

/** The first tap checks the person in; later taps open their payments. */
export function RosterRow({ run, entry, onCheckIn, onOpen }: Props) {
  const { id, userId, name } = entry;
  const isCheckedIn = entry.attendances.length > 0;
  // An entry with neither an account nor an attendance is only the payment of an undone visitor.
  const canCheckIn = !isCheckedIn && userId !== null;
  const onPress = canCheckIn ? onCheckIn : onOpen;
  const tick = (
    <Touchable
      aria-label={canCheckIn ? `Check in ${name}` : `Payments of ${name}`}
      onPress={onPress}
      style={styles.tick}
    >
      {isCheckedIn ? (
        <Icon
          name="checkmark-circle"
          size={TICK_SIZE}
          color={isFeeDue(run, entry.charges) ? 'caution' : 'good'}
        />
      ) : (
        <Icon name="ellipse-outline" size={TICK_SIZE} color="outline" />
      )}
    </Touchable>
  );
  const rowProps = { testID: `roster-${id}`, subtitle: describeEntry(entry, run), trailing: tick, onPress };
  if (userId) return <PersonRow {...rowProps} userId={userId} hashName={name} />;
  return <ListRow {...rowProps} title={name} leading={<Avatar userId={id} name={name} />} />;
}

const styles = StyleSheet.create({
  tick: { width: sizes.target, height: sizes.target, alignItems: 'center', justifyContent: 'center' },
});
