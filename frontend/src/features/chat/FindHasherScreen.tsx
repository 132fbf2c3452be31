import type { Profile } from '@packhorn/domain/users/user';
import { useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { RemoteView } from '@/components/ui/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useUserId } from '@/platform/session';
import { useKennels } from '../kennels/use-kennels';
import { PersonRow } from '../people/PersonRow';
import { openDirectChat } from './DirectChatButton';
import { useHasherSearch } from './use-hasher-search';

function SearchResults({ profiles }: { profiles: Profile[] }) {
  const userId = useUserId();
  const kennels = useKennels(profiles.flatMap(({ homeKennelId }) => homeKennelId ?? []));
  const otherProfiles = profiles.filter(({ id }) => id !== userId);

  function describeHomeKennel({ homeKennelId }: Profile): string | undefined {
    if (homeKennelId === null) return 'No home kennel';
    const kennel = kennels.get(homeKennelId);
    return kennel && `${kennel.name} · ${kennel.city}`;
  }

  if (otherProfiles.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No other hasher by that name"
        message="Try just the first few letters."
      />
    );
  }
  return otherProfiles.map((profile) => (
    <PersonRow
      key={profile.id}
      userId={profile.id}
      hashName={profile.hashName}
      subtitle={describeHomeKennel(profile)}
      onPress={() => openDirectChat(userId, profile.id)}
    />
  ));
}

export function FindHasherScreen() {
  const [searchText, setSearchText] = useState('');
  const results = useHasherSearch(searchText);
  return (
    <Screen title="Find a hasher">
      <SearchField
        autoFocus
        placeholder="Search by hash name"
        value={searchText}
        onChangeText={setSearchText}
      />
      {searchText.trim() === '' ? (
        <EmptyState icon="people" title="Who are you after?" message="Type any word of their hash name." />
      ) : (
        <RemoteView remote={results} subject="hashers">
          {(profiles) => <SearchResults profiles={profiles} />}
        </RemoteView>
      )}
    </Screen>
  );
}
