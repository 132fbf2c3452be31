import type { DirectoryEntry } from '@packhorn/domain/directory/entry';
import { searchKennels } from '@packhorn/domain/explore/search-kennels';
import { useDeferredValue, useState } from 'react';
import { RemoteView } from '@/components/ui/RemoteView';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { getKennelIndex } from './search-indexes';
import { KennelRow } from './suggestion-rows';
import { useDirectory } from './use-directory';

const MAX_RESULTS = 12;

export function KennelSearch({ onSelect }: { onSelect: (kennelId: string) => void }) {
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const directory = useDirectory();

  function renderMatches(entries: DirectoryEntry[]) {
    if (query === '') return <Text color="textMuted">Type its name, its short name or its town.</Text>;
    const { kennels } = searchKennels(getKennelIndex(entries), query, MAX_RESULTS);
    if (kennels.length === 0)
      return <Text color="textMuted">No kennel matches. You can list yours from Explore.</Text>;
    return kennels.map((kennel) => (
      <KennelRow key={kennel.id} kennel={kennel} onPress={() => onSelect(kennel.id)} />
    ));
  }

  return (
    <>
      <SearchField placeholder="Search kennels" value={text} onChangeText={setText} />
      <RemoteView remote={directory} subject="the directory">
        {renderMatches}
      </RemoteView>
    </>
  );
}
