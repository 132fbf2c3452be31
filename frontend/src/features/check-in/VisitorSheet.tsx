import { zodResolver } from '@hookform/resolvers/zod';
import { visitorNameSchema } from '@packhorn/domain/check-in/operations';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';

const visitorFormSchema = z.object({ name: visitorNameSchema });

interface Props {
  initialName: string;
  onAdd: (name: string) => void;
  onClose: () => void;
}

export function VisitorSheet({ initialName, onAdd, onClose }: Props) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(visitorFormSchema),
    defaultValues: { name: initialName },
  });
  const submit = handleSubmit(({ name }) => onAdd(name));
  return (
    <Sheet
      title="Add a visitor"
      onClose={onClose}
      footer={<Button label="Check in visitor" onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Visitor's name"
        hint="For someone without a Packhorn account."
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
