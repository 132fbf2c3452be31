import { MESSAGE_MAX_LENGTH } from '@packhorn/domain/chat/message';
import { formatCount } from '@packhorn/domain/text/count';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { ErrorText } from '@/components/ui/ErrorText';
import { inputStyle } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useUserId } from '@/platform/session';
import { palette, sizes, space } from '@/theme';
import { sendMessage } from './message-lane';

export function MessageComposer({ chatId }: { chatId: string }) {
  const userId = useUserId();
  const [draft, setDraft] = useState('');
  const body = draft.trim();
  const excessLength = body.length - MESSAGE_MAX_LENGTH;
  useDiscardGuard(body !== '');

  function sendDraft(): void {
    sendMessage(chatId, userId, body);
    setDraft('');
  }

  return (
    <>
      {excessLength > 0 && (
        <ErrorText message={`That's ${formatCount(excessLength, 'character')} too long for one message.`} />
      )}
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Message"
          keyboardAppearance="dark"
          placeholderTextColor={palette.textMuted}
          selectionColor={palette.actionText}
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
        <IconButton
          variant="floating"
          icon="arrow-up"
          label="Send"
          disabled={body === '' || excessLength > 0}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: { ...inputStyle, flex: 1, maxHeight: 3 * sizes.target },
  sendButton: { width: sizes.target, height: sizes.target },
});
