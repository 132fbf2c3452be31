import { UNKNOWN_HASH_NAME } from '@packhorn/domain/users/user';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { RemoteView } from '@/components/ui/RemoteView';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { mapRemote } from '@/platform/firebase/remote';
import { PersonRow } from '../people/PersonRow';
import { useProfiles } from '../people/use-profiles';
import { type KennelPerson, useKennelPeople } from '../roles/use-kennel-people';

const MAX_SUGGESTIONS = 30;

interface Props {
  kennelId: string;
  hareIds: string[];
  onChange: (hareIds: string[]) => void;
  errorMessage?: string;
}

const isWillingHare = ({ membership }: KennelPerson) => membership?.roles.includes('hare') === true;

function HarePicker({ kennelId, hareIds, onChange, onClose }: Props & { onClose: () => void }) {
  const [searchText, setSearchText] = useState('');
  const candidates = mapRemote(useKennelPeople(kennelId, searchText), (people) =>
    people
      .filter(({ id, membership }) => !membership?.isBarred && !hareIds.includes(id))
      .sort((a, b) => Number(isWillingHare(b)) - Number(isWillingHare(a)))
      .slice(0, MAX_SUGGESTIONS),
  );

  function addHare(userId: string): void {
    onChange([...hareIds, userId]);
    onClose();
  }

  return (
    <Sheet title="Add a hare" onClose={onClose}>
      <SearchField placeholder="Search by hash name" value={searchText} onChangeText={setSearchText} />
      {candidates.data?.length === 0 && <Text color="textMuted">Nobody to add. Try another name.</Text>}
      <RemoteView remote={candidates} subject="the kennel's hashers">
        {(people) =>
          people.map((person) => (
            <PersonRow
              key={person.id}
              userId={person.id}
              hashName={person.hashName}
              subtitle={isWillingHare(person) ? 'Willing hare' : undefined}
              onPress={() => addHare(person.id)}
              onOpenChat={onClose}
            />
          ))
        }
      </RemoteView>
    </Sheet>
  );
}

export function HaresField(props: Props) {
  const { hareIds, onChange, errorMessage } = props;
  const [isPicking, setIsPicking] = useState(false);
  const profiles = useProfiles(hareIds);
  return (
    <Field label="Hares" errorMessage={errorMessage}>
      {hareIds.map((hareId) => {
        const hashName = profiles.get(hareId)?.hashName ?? UNKNOWN_HASH_NAME;
        const removeHare = () => onChange(hareIds.filter((id) => id !== hareId));
        return (
          <PersonRow
            key={hareId}
            userId={hareId}
            hashName={hashName}
            trailing={
              <IconButton
                icon="remove-circle-outline"
                color="dangerText"
                label={`Remove ${hashName}`}
                onPress={removeHare}
              />
            }
          />
        );
      })}
      <Button variant="create" icon="paw" label="Add a hare" onPress={() => setIsPicking(true)} />
      {isPicking && <HarePicker {...props} onClose={() => setIsPicking(false)} />}
    </Field>
  );
}
