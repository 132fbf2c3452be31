import { filterByName, type NamedRosterEntry } from '@packhorn/domain/check-in/roster';
import { formatMoney } from '@packhorn/domain/money/currency';
import { getFeeItem, isFeeDue } from '@packhorn/domain/payments/line-items';
import type { Run } from '@packhorn/domain/runs/run';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { playSuccessHaptic } from '@/platform/haptics';
import { space } from '@/theme';
import { useCheckInActions } from './check-in-actions';
import { RosterRow } from './RosterRow';
import { TotalsCard } from './TotalsCard';
import type { Roster } from './use-roster';

interface Props {
  run: Run;
  roster: Roster;
  searchText: string;
  onOpenEntry: (entryId: string) => void;
  onAddVisitor: () => void;
}

export function RosterList({ run, roster, searchText, onOpenEntry, onAddVisitor }: Props) {
  const [takesCashOnTap, setTakesCashOnTap] = useState(false);
  const actions = useCheckInActions(run);

  function checkIn(entry: NamedRosterEntry): void {
    const payer = actions.checkIn(entry.name, entry);
    if (takesCashOnTap && isFeeDue(run, entry.charges)) {
      actions.takeCash(entry.name, { paymentId: randomUUID(), payer, items: [getFeeItem(run.feeMinor)] });
    }
    playSuccessHaptic();
  }

  const header = (
    <View style={styles.header}>
      <TotalsCard run={run} ledger={roster} />
      {run.feeMinor > 0 && (
        <SwitchRow
          title={`Take ${formatMoney(run.feeMinor, run.currency)} cash with each tap`}
          value={takesCashOnTap}
          onChange={setTakesCashOnTap}
        />
      )}
      <Text variant="caption">Tap to check in. Tap again to take payment or undo.</Text>
    </View>
  );
  return (
    <FlatList
      data={filterByName(roster.entries, searchText)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <RosterRow
          run={run}
          entry={item}
          onCheckIn={() => checkIn(item)}
          onOpen={() => onOpenEntry(item.id)}
        />
      )}
      // Hidden during a search, when the keyboard leaves room for only a few rows.
      ListHeaderComponent={searchText === '' ? header : null}
      ListEmptyComponent={
        <EmptyState
          icon="person-add"
          title="Nobody found"
          message="A visitor needs no account."
          action={{ label: 'Add as a visitor', onPress: onAddVisitor }}
        />
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs },
  content: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
});
