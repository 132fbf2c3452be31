import { formatLocation } from '@packhorn/domain/places/place';
import { useState } from 'react';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { useKennel } from '../kennels/use-kennels';
import { KennelSearch } from './KennelSearch';

interface Props {
  kennelId: string | null;
  onChange: (kennelId: string | null) => void;
}

export function HomeKennelField({ kennelId, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const kennel = useKennel(kennelId).data;
  const placeholder = kennelId && kennel === undefined ? 'Your home kennel' : 'Choose a kennel';

  function selectKennel(id: string): void {
    onChange(id);
    setIsOpen(false);
  }

  return (
    <Field label="Home kennel (optional)">
      <MenuRow
        icon="home"
        title={kennel?.name ?? placeholder}
        subtitle={kennel ? formatLocation(kennel) : undefined}
        trailing={
          kennelId !== null && (
            <IconButton
              icon="close-circle"
              label="Clear home kennel"
              color="textMuted"
              onPress={() => onChange(null)}
            />
          )
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Home kennel" onClose={() => setIsOpen(false)}>
          <KennelSearch onSelect={selectKennel} />
        </Sheet>
      )}
    </Field>
  );
}
