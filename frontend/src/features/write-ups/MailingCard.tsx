import type { Run } from '@packhorn/domain/runs/run';
import { formatLocalDateTime } from '@packhorn/domain/time/format';
import { formatAddressCount } from '@packhorn/domain/write-ups/mailing-list';
import {
  EMPTY_MAILING,
  listUnmailedAddresses,
  sendWriteUpEndpoint,
} from '@packhorn/domain/write-ups/write-up';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { askConfirmation } from '@/components/ui/confirm';
import { ErrorText } from '@/components/ui/ErrorText';
import { RemoteView } from '@/components/ui/RemoteView';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/platform/clock';
import { callApi } from '@/platform/firebase/call-api';
import { chainRemote, mapRemote } from '@/platform/firebase/remote';
import { useSession } from '@/platform/session';
import { useAction } from '@/platform/use-action';
import { VerifyEmailCard } from '../sign-in/VerifyEmailCard';
import { useKennelSettings, useWriteUpMailing } from './use-write-up';

interface Props {
  run: Run;
  sentAt: number | null;
  /** Whether the editor holds the saved text, which is the one that gets mailed. */
  isSaved: boolean;
}

async function sendAllBatches(runId: string): Promise<void> {
  const { remainingCount } = await callApi(sendWriteUpEndpoint, { runId });
  if (remainingCount > 0) await sendAllBatches(runId);
}

export function MailingCard({ run, sentAt, isSaved }: Props) {
  const now = useNow();
  const { email, isEmailVerified } = useSession();
  const storedMailing = useWriteUpMailing(run.id);
  const mailing = storedMailing.data ?? EMPTY_MAILING;
  const settings = chainRemote(storedMailing, useKennelSettings(run.kennelId));
  const unmailed = mapRemote(settings, (data) => listUnmailedAddresses(data, mailing));
  const failedAddresses = unmailed.data?.filter((address) => mailing.failedAddresses.includes(address)) ?? [];

  const sending = useAction(async (addressCount: number) => {
    const isConfirmed = await askConfirmation({
      title: `Send to ${formatAddressCount(addressCount)}?`,
      message: `Each gets it once, so later edits won't reach them. They can reply to you at ${email}.`,
      confirmLabel: 'Send',
    });
    if (isConfirmed) await sendAllBatches(run.id);
  });

  function renderSendButton({ length: addressCount }: string[]) {
    if (addressCount === 0 && !sending.isPending)
      return sentAt === null && <Text>Nobody is on the mailing list.</Text>;
    return (
      <>
        {!isSaved && <Text variant="caption">Save the write-up, then send it.</Text>}
        <Button
          variant="secondary"
          icon="send"
          label={sending.isPending ? 'Sending' : `Send to ${formatAddressCount(addressCount)}`}
          disabled={!isSaved || !isEmailVerified}
          isPending={sending.isPending}
          onPress={() => sending.run(addressCount)}
        />
      </>
    );
  }

  return (
    <>
      <Card title="Email" icon="mail" stripeColor={sentAt === null ? undefined : 'good'}>
        {sentAt !== null && (
          <Text>{`Sent to ${formatAddressCount(mailing.claimedAddresses.length)} on ${formatLocalDateTime(sentAt, run.tz, now)}.`}</Text>
        )}
        {failedAddresses.length > 0 && (
          <Text variant="caption" numberOfLines={4}>{`Not delivered: ${failedAddresses.join(', ')}`}</Text>
        )}
        <RemoteView remote={unmailed} subject="the mailing list">
          {renderSendButton}
        </RemoteView>
        <ErrorText message={sending.errorMessage} />
        <Button
          variant="link"
          label="House style and mailing list"
          onPress={() => router.push(`/kennel/${run.kennelId}/house-style`)}
        />
      </Card>
      <VerifyEmailCard />
    </>
  );
}
