import { zodResolver } from '@hookform/resolvers/zod';
import { claimFormSchema, claimKennelEndpoint, claimSchema } from '@packhorn/domain/kennels/claim';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { callApi } from '@/platform/firebase/call-api';
import { useQuery } from '@/platform/firebase/use-live-data';
import { useSession } from '@/platform/session';
import { useAction } from '@/platform/use-action';

export function ClaimCard({ kennelId }: { kennelId: string }) {
  const userId = useSession((session) => session.userId);
  const ownClaims = useQuery(
    userId ? { collection: 'kennelClaims', schema: claimSchema, where: [['userId', '==', userId]] } : null,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The form outlives the sheet, so closing the sheet keeps what was typed.
  const form = useForm({ resolver: zodResolver(claimFormSchema), defaultValues: { message: '' } });
  const sendClaim = useAction(async (message: string) => {
    await callApi(claimKennelEndpoint, { kennelId, message });
    setIsSheetOpen(false);
  });

  return (
    <Card title="Unclaimed listing" icon="information-circle" stripeColor="caution">
      <Text>Nobody from this kennel manages it here yet, so its details may be out of date.</Text>
      {ownClaims.data?.some((claim) => claim.kennelId === kennelId) ? (
        <Text variant="rowTitle" color="caution">
          Your claim is waiting for review.
        </Text>
      ) : (
        <Button
          variant="secondary"
          label="Claim this kennel"
          onPress={() => (userId ? setIsSheetOpen(true) : router.push('/sign-in'))}
        />
      )}
      {isSheetOpen && (
        <Sheet title="Claim this kennel" onClose={() => setIsSheetOpen(false)}>
          <FormTextField
            control={form.control}
            name="message"
            label="Your role, and how we can check it"
            hint="The people who run Packhorn see this with your email address. Once they approve, you are the kennel's admin."
            multiline
          />
          <ErrorText message={sendClaim.errorMessage} />
          <Button
            label="Send claim"
            isPending={sendClaim.isPending}
            onPress={form.handleSubmit(({ message }) => sendClaim.run(message))}
          />
        </Sheet>
      )}
    </Card>
  );
}
