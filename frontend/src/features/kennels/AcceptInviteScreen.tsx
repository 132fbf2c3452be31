import { acceptInviteEndpoint, findInviteEndpoint } from '@packhorn/domain/kennels/invite';
import type { Kennel } from '@packhorn/domain/kennels/kennel';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { ErrorText } from '@/components/ui/ErrorText';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { describeError, isPermanentRefusal } from '@/platform/errors';
import { callApi } from '@/platform/firebase/call-api';
import { useAction } from '@/platform/use-action';
import { KennelLoader } from './KennelLoader';
import { KennelSummary } from './KennelSummary';

function Invitation({ kennel, code }: { kennel: Kennel; code: string }) {
  const acceptInvite = useAction(async () => {
    await callApi(acceptInviteEndpoint, { code });
    showToast(`You're a member of ${kennel.name}. On on!`);
    router.replace(`/kennel/${kennel.id}`);
  });
  const footer = (
    <>
      <Text variant="caption">
        Members see each other on the member list, and see the pack live on every run.
      </Text>
      <ErrorText message={acceptInvite.errorMessage} />
      <Button label="Join kennel" isPending={acceptInvite.isPending} onPress={acceptInvite.run} />
    </>
  );
  return (
    <Screen title="You're invited" footer={footer}>
      <KennelSummary kennel={kennel} lastRunAt={null} />
    </Screen>
  );
}

export function AcceptInviteScreen({ code }: { code: string }) {
  const [kennelId, setKennelId] = useState<string | null>(null);
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);
  const findInvite = useAction(async () => {
    try {
      setKennelId((await callApi(findInviteEndpoint, { code })).kennelId);
    } catch (error) {
      if (!isPermanentRefusal(error)) throw error;
      setRefusalMessage(describeError(error));
    }
  });
  const findInviteOnMount = useEffectEvent(findInvite.run);
  useEffect(() => void findInviteOnMount(), []);

  if (kennelId)
    return (
      <KennelLoader kennelId={kennelId}>
        {(kennel) => <Invitation kennel={kennel} code={code} />}
      </KennelLoader>
    );
  const errorMessage = refusalMessage ?? findInvite.errorMessage;
  const action = refusalMessage
    ? { label: 'Enter another invite', onPress: () => router.replace('/invite') }
    : { label: 'Retry', onPress: findInvite.run };
  return (
    <Screen title="Invite">
      {errorMessage ? (
        <EmptyState icon="ticket" title="Can't open this invite" message={errorMessage} action={action} />
      ) : (
        <LoadingState message="Opening the invite…" />
      )}
    </Screen>
  );
}
