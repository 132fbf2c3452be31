import type { Run } from '@packhorn/domain/runs/run';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RemoteView } from '@/components/ui/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { space } from '@/theme';
import { useHasherSearch } from '../chat/use-hasher-search';
import { AttendeeSheet } from './AttendeeSheet';
import { useCheckInActions } from './check-in-actions';
import { RosterList } from './RosterList';
import { SyncBanner } from './SyncBanner';
import { useRoster } from './use-roster';
import { VisitorSheet } from './VisitorSheet';

export function CheckInScreen({ run }: { run: Run }) {
  const [searchText, setSearchText] = useState('');
  const [openEntryId, setOpenEntryId] = useState<string | null>(null);
  const [isAddingVisitor, setIsAddingVisitor] = useState(false);
  const actions = useCheckInActions(run);
  const roster = useRoster(run, useHasherSearch(searchText).data);
  const openEntry = roster.data?.entries.find(({ id }) => id === openEntryId);

  // A slow card payment can complete after the officer has opened another entry.
  function closeEntry(entryId: string): void {
    setOpenEntryId((currentId) => (currentId === entryId ? null : currentId));
  }

  function addVisitor(visitorName: string): void {
    actions.checkIn(visitorName, { userId: null, visitorName });
    setIsAddingVisitor(false);
    setSearchText(visitorName);
  }

  return (
    <Screen
      title="Check-in"
      isScrollable={false}
      action={
        roster.data && <Button variant="link" label="Add visitor" onPress={() => setIsAddingVisitor(true)} />
      }
    >
      <RemoteView remote={roster} subject="the roster">
        {(data) => (
          <>
            <View style={styles.header}>
              <SearchField
                placeholder="Search by hash name"
                value={searchText}
                onChangeText={setSearchText}
              />
            </View>
            <RosterList
              run={run}
              roster={data}
              searchText={searchText}
              onOpenEntry={setOpenEntryId}
              onAddVisitor={() => setIsAddingVisitor(true)}
            />
            <SyncBanner runId={run.id} roster={data} />
            {openEntry && (
              <AttendeeSheet
                run={run}
                entry={openEntry}
                products={data.products}
                onClose={() => closeEntry(openEntry.id)}
              />
            )}
          </>
        )}
      </RemoteView>
      {isAddingVisitor && (
        <VisitorSheet initialName={searchText} onAdd={addVisitor} onClose={() => setIsAddingVisitor(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingBottom: space.md },
});
