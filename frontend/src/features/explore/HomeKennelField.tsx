import { useState } from 'react';
import { Field } from '@/components/ui/Field';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { useKennel } from '../kennels/use-kennels';
import { KennelSearch } from './KennelSearch';

export function HomeKennelField({
  kennelId,
  onChange,
}: {
  kennelId: string | null;
  onChange: (kennelId: string | null) => void;
}) {
  const [isOpen, setIsOpen] = useState(false);
  const kennel = useKennel(kennelId).data;
  const selectKennel = (id: string) => {
    onChange(id);
    setIsOpen(false);
  };
  return (
    <Field label="Home kennel (optional)">
      <MenuRow icon="home" title={kennel?.name ?? 'Choose a kennel'} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Home kennel" onClose={() => setIsOpen(false)}>
          <KennelSearch onSelect={selectKennel} />
        </Sheet>
      )}
    </Field>
  );
}
