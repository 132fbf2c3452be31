import { zodResolver } from '@hookform/resolvers/zod';
import { inviteFormSchema } from '@packhorn/domain/kennels/invite';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';

export function EnterInviteScreen() {
  const form = useForm({ resolver: zodResolver(inviteFormSchema), defaultValues: { code: '' } });
  const openInvite = form.handleSubmit(({ code }) => router.replace(`/invite/${code}`));
  return (
    <Screen title="Join with an invite" footer={<Button label="Continue" onPress={openInvite} />}>
      <FormTextField
        control={form.control}
        name="code"
        label="Invite link or code"
        hint="One of the kennel's admins can send you one."
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => openInvite()}
      />
    </Screen>
  );
}
