import { UserError } from '@packhorn/domain/user-error';
import { sendEmailVerification } from 'firebase/auth';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { getServices } from '@/platform/services';
import { useSession } from '@/platform/session';
import { useAction } from '@/platform/use-action';

/** Renders nothing once the address is verified. */
export function VerifyEmailCard() {
  const { email, isEmailVerified } = useSession();
  const user = getServices().firebase.auth.currentUser;

  const checkVerification = useAction(async () => {
    await user?.reload();
    if (!user?.emailVerified) throw new UserError('Not verified yet. Open the link in the email first.');
    // The server reads the verified state from the ID token.
    await user.getIdToken(true);
  });
  const resendLink = useAction(async () => {
    if (user) await sendEmailVerification(user);
    showToast('Link sent');
  });

  if (!email || isEmailVerified) return null;
  return (
    <Card title="Verify your email" icon="mail" stripeColor="caution">
      <Text>Open the link we sent to {email} before Packhorn sends mail for you.</Text>
      <ErrorText message={checkVerification.errorMessage ?? resendLink.errorMessage} />
      <Button
        variant="secondary"
        label="I've opened the link"
        isPending={checkVerification.isPending}
        onPress={checkVerification.run}
      />
      <Button
        variant="link"
        label="Send it again"
        isPending={resendLink.isPending}
        onPress={resendLink.run}
      />
    </Card>
  );
}
