import { emailHistoryEndpoint } from '@packhorn/domain/history/history-export';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { showToast } from '@/components/ui/toast';
import { callApi } from '@/platform/firebase/call-api';
import { useSession } from '@/platform/session';
import { useAction } from '@/platform/use-action';
import { VerifyEmailCard } from '../sign-in/VerifyEmailCard';

export function EmailHistoryButton() {
  const email = useSession((session) => session.email);
  const emailHistory = useAction(async () => {
    await callApi(emailHistoryEndpoint, null);
    showToast(`Your spreadsheet is on its way to ${email}.`);
  });
  return (
    <>
      <Button
        variant="secondary"
        icon="mail"
        label="Email me spreadsheet"
        isPending={emailHistory.isPending}
        onPress={emailHistory.run}
      />
      <ErrorText message={emailHistory.errorMessage} />
      {emailHistory.errorMessage !== null && <VerifyEmailCard />}
    </>
  );
}
