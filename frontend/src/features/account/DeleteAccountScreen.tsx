import { deleteAccountEndpoint } from '@packhorn/domain/account/account-deletion';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { askConfirmation } from '@/components/ui/confirm';
import { ErrorText } from '@/components/ui/ErrorText';
import { RemoteView } from '@/components/ui/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { callApi } from '@/platform/firebase/call-api';
import { useUserId } from '@/platform/session';
import { useAction } from '@/platform/use-action';
import { useKennel } from '../kennels/use-kennels';
import { closeDeletedAccount } from './AccountDeletionWatcher';
import { useSoleAdminKennelIds } from './use-sole-admin-kennel-ids';

interface SoleAdminCardProps {
  kennelId: string;
  isAbandoned: boolean;
  onChange: (isAbandoned: boolean) => void;
}

function SoleAdminCard({ kennelId, isAbandoned, onChange }: SoleAdminCardProps) {
  const kennelName = useKennel(kennelId).data?.name ?? 'a kennel';
  return (
    <Card stripeColor="caution">
      <Text variant="sheetTitle">{`You're the only admin of ${kennelName}`}</Text>
      <Text>Make someone else an admin, so the kennel can keep posting runs.</Text>
      <Button
        variant="secondary"
        label="Hand over"
        onPress={() => router.push(`/kennel/${kennelId}/roles`)}
      />
      <SwitchRow
        title="Leave it unclaimed"
        subtitle="It stays in the directory for someone to claim."
        value={isAbandoned}
        onChange={onChange}
      />
    </Card>
  );
}

export function DeleteAccountScreen() {
  const userId = useUserId();
  const soleAdminKennelIds = useSoleAdminKennelIds();
  const [abandonedKennelIds, setAbandonedKennelIds] = useState<string[]>([]);
  const canDelete = soleAdminKennelIds.data?.every((kennelId) => abandonedKennelIds.includes(kennelId));

  const deleteAccount = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Delete your account?',
      message: "This can't be undone.",
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callApi(deleteAccountEndpoint, { abandonedKennelIds });
    await closeDeletedAccount(userId);
  });

  function setAbandoned(kennelId: string, isAbandoned: boolean): void {
    setAbandonedKennelIds((ids) => (isAbandoned ? [...ids, kennelId] : ids.filter((id) => id !== kennelId)));
  }

  const footer = (
    <>
      <ErrorText message={deleteAccount.errorMessage} />
      <Button
        variant="danger"
        label="Delete my account"
        disabled={!canDelete}
        isPending={deleteAccount.isPending}
        onPress={deleteAccount.run}
      />
    </>
  );
  return (
    <Screen title="Delete account" footer={footer}>
      <RemoteView remote={soleAdminKennelIds} subject="your kennels">
        {(kennelIds) =>
          kennelIds.map((kennelId) => (
            <SoleAdminCard
              key={kennelId}
              kennelId={kennelId}
              isAbandoned={abandonedKennelIds.includes(kennelId)}
              onChange={(isAbandoned) => setAbandoned(kennelId, isAbandoned)}
            />
          ))
        }
      </RemoteView>
      <Card title="Gone for good" icon="trash">
        <Text>
          Your sign-in, profile, run history, tracks, trails, marks, photos and messages, and everything
          Packhorn keeps for you on this phone.
        </Text>
        <Text color="textMuted">
          To keep your run count, email yourself the spreadsheet from History first.
        </Text>
      </Card>
      <Card title="What stays" icon="receipt">
        <Text>
          Kennels keep their head counts and money records, without your name. What other hashers wrote stays
          theirs.
        </Text>
      </Card>
    </Screen>
  );
}
