import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { RemoteView } from '@/components/ui/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';
import { PersonRow } from '../people/PersonRow';
import { describeMembership } from './role-texts';
import { RolesSheet } from './RolesSheet';
import { type KennelPerson, useKennelPeople } from './use-kennel-people';

export function RolesScreen({ kennelId }: { kennelId: string }) {
  const [searchText, setSearchText] = useState('');
  const [openPerson, setOpenPerson] = useState<KennelPerson | null>(null);
  const people = useKennelPeople(kennelId, searchText);
  return (
    <Screen title="Roles" isScrollable={false}>
      <View style={styles.header}>
        <SearchField placeholder="Search any hasher" value={searchText} onChangeText={setSearchText} />
        <Text variant="caption">Tap someone to change their roles or bar them.</Text>
      </View>
      <RemoteView remote={people} subject="the kennel's hashers">
        {(list) => (
          <FlatList
            data={list}
            renderItem={({ item }) => (
              <PersonRow
                userId={item.id}
                hashName={item.hashName}
                subtitle={describeMembership(item.membership)}
                onPress={() => setOpenPerson(item)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="search"
                title="Nobody by that name"
                message="Try the start of their hash name."
              />
            }
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
          />
        )}
      </RemoteView>
      {openPerson && (
        <RolesSheet
          kennelId={kennelId}
          userId={openPerson.id}
          hashName={openPerson.hashName}
          onClose={() => setOpenPerson(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingHorizontal: space.gutter },
  list: { gap: space.sm, padding: space.gutter },
});
