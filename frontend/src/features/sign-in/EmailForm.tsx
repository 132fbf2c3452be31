import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Credentials,
  emailSchema,
  PASSWORD_MIN_LENGTH,
  signInSchema,
  signUpSchema,
} from '@packhorn/domain/users/credentials';
import {
  createUserWithEmailAndPassword,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { showToast } from '@/components/ui/toast';
import { getServices } from '@/platform/services';
import { useAction } from '@/platform/use-action';

export function EmailForm({ isNewAccount }: { isNewAccount: boolean }) {
  const { auth } = getServices().firebase;
  const form = useForm({
    resolver: zodResolver(isNewAccount ? signUpSchema : signInSchema),
    defaultValues: { email: '', password: '' },
  });

  const submit = useAction(async ({ email, password }: Credentials) => {
    if (!isNewAccount) return signInWithEmailAndPassword(auth, email, password);
    const { user } = await createUserWithEmailAndPassword(auth, email, password);
    return sendEmailVerification(user);
  });
  const resetPassword = useAction(async () => {
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = emailSchema.parse(form.getValues('email'));
    await sendPasswordResetEmail(auth, email);
    showToast(`If ${email} has an account, a reset link is on its way.`);
  });
  const submitForm = form.handleSubmit((credentials) => submit.run(credentials));

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        hint={isNewAccount ? `At least ${PASSWORD_MIN_LENGTH} characters.` : undefined}
        secureTextEntry
        autoCapitalize="none"
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorText message={submit.errorMessage ?? resetPassword.errorMessage} />
      <Button
        label={isNewAccount ? 'Create account' : 'Sign in'}
        isPending={submit.isPending}
        onPress={submitForm}
      />
      {!isNewAccount && (
        <Button
          variant="link"
          label="Forgot your password?"
          isPending={resetPassword.isPending}
          onPress={resetPassword.run}
        />
      )}
    </>
  );
}
