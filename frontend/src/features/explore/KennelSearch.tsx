import { normalizeSearchText } from '@packhorn/domain/text/search-text';
import { useState } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { useDirectory } from './use-directory';

const MAX_RESULTS = 4;

export function KennelSearch({ onSelect }: { onSelect: (kennelId: string) => void }) {
  const [text, setText] = useState('');
  const query = normalizeSearchText(text);
  const matches = useDirectory().data?.filter(
    ({ name }) => query && normalizeSearchText(name).includes(query),
  );
  return (
    <>
      <SearchField placeholder="Search kennels and places" value={text} onChangeText={setText} />
      {matches?.slice(0, MAX_RESULTS).map(({ id, name, city }) => (
        <ListRow key={id} title={name} subtitle={city} onPress={() => onSelect(id)} />
      ))}
    </>
  );
}
