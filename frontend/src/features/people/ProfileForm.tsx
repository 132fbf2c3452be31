import { zodResolver } from '@hookform/resolvers/zod';
import { profileFormSchema, type ProfileFormValues } from '@packhorn/domain/users/user';
import { useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { useAction } from '@/platform/use-action';
import { HomeKennelField } from '../explore/HomeKennelField';

interface Props {
  initialValues: ProfileFormValues;
  submitLabel: string;
  onSubmit: (values: ProfileFormValues) => Promise<void>;
  onDirtyChange?: (isDirty: boolean) => void;
}

export function ProfileForm({ initialValues, submitLabel, onSubmit, onDirtyChange }: Props) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: initialValues,
  });
  useEffect(() => onDirtyChange?.(formState.isDirty), [formState.isDirty, onDirtyChange]);
  const save = useAction(onSubmit);
  return (
    <>
      <FormTextField
        control={control}
        name="hashName"
        label="Hash name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="homeKennelId"
        render={({ field }) => <HomeKennelField kennelId={field.value} onChange={field.onChange} />}
      />
      <ErrorText message={save.errorMessage} />
      <Button
        label={submitLabel}
        isPending={save.isPending}
        onPress={handleSubmit((values) => save.run(values))}
      />
    </>
  );
}
