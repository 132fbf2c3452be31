import { UNKNOWN_HASH_NAME } from '@packhorn/domain/users/user';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { askConfirmation } from '@/components/ui/confirm';
import { ErrorText } from '@/components/ui/ErrorText';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useUserId } from '@/platform/session';
import { useAction } from '@/platform/use-action';
import { BlockButton } from '../account/BlockButton';
import { PersonRow } from '../people/PersonRow';
import { useProfiles } from '../people/use-profiles';
import { ReportSheet } from '../reports/ReportSheet';
import { deleteMessage } from './message-lane';
import type { VisibleMessage } from './use-visible-messages';

interface Props {
  chatId: string;
  item: VisibleMessage;
  isGroup: boolean;
  onClose: () => void;
}

function OwnMessageActions({ chatId, item, onClose }: Props) {
  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Delete this message?',
      message: item.status === 'sent' ? 'It disappears for everyone in the chat.' : "It won't be sent.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (item.status === 'refused') item.discard();
    else deleteMessage(chatId, item.message);
    onClose();
  }

  return (
    <>
      {item.status === 'refused' && (
        <Button
          variant="secondary"
          icon="refresh"
          label="Try again"
          onPress={() => {
            item.retry();
            onClose();
          }}
        />
      )}
      <Button variant="delete" label="Delete message" onPress={confirmDeletion} />
    </>
  );
}

function ReceivedMessageActions({
  chatId,
  item: { message },
  onClose,
  hashName,
}: Props & { hashName: string }) {
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <Button variant="neutral" icon="flag" label="Report message" onPress={() => setIsReporting(true)} />
      <BlockButton variant="delete" userId={message.userId} hashName={hashName} onBlock={onClose} />
      {isReporting && (
        <ReportSheet target={{ kind: 'message', chatId, messageId: message.id }} onClose={onClose} />
      )}
    </>
  );
}

export function MessageSheet(props: Props) {
  const {
    item: { message, status },
    isGroup,
    onClose,
  } = props;
  const isOwn = message.userId === useUserId();
  const hashName = useProfiles([message.userId]).get(message.userId)?.hashName ?? UNKNOWN_HASH_NAME;
  const copyText = useAction(async () => {
    showToast((await setStringAsync(message.body)) ? 'Copied' : "Couldn't copy the text.");
    onClose();
  });
  return (
    <Sheet title={isOwn ? 'Your message' : 'Message'} onClose={onClose}>
      {isGroup && !isOwn && <PersonRow userId={message.userId} hashName={hashName} onOpenChat={onClose} />}
      <Text numberOfLines={4}>{message.body}</Text>
      {status === 'refused' && <ErrorText message="This chat isn't taking your messages at the moment." />}
      <ErrorText message={copyText.errorMessage} />
      <Button variant="neutral" icon="copy" label="Copy text" onPress={copyText.run} />
      {isOwn ? <OwnMessageActions {...props} /> : <ReceivedMessageActions {...props} hashName={hashName} />}
    </Sheet>
  );
}
