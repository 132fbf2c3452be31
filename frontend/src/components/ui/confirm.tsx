import { Alert, Modal, Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { palette, radii, space } from '@/theme';
import { Button } from './Button';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type OpenConfirmation = Required<Confirmation> & { resolve: (isConfirmed: boolean) => void };

const useOpenConfirmation = create<OpenConfirmation | null>(() => null);

/** Asks with the system alert on a phone. A browser has none, so `ConfirmationHost` draws a card there. */
export function askConfirmation({
  cancelLabel = 'Cancel',
  isDestructive = false,
  ...texts
}: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    if (Platform.OS === 'web') {
      useOpenConfirmation.getState()?.resolve(false);
      useOpenConfirmation.setState({ ...texts, cancelLabel, isDestructive, resolve }, true);
      return;
    }
    Alert.alert(texts.title, texts.message, [
      { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
      {
        text: texts.confirmLabel,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(true),
      },
    ]);
  });
}

export function ConfirmationHost() {
  const confirmation = useOpenConfirmation();
  if (!confirmation) return null;

  const closeDialog = (isConfirmed: boolean) => {
    useOpenConfirmation.setState(null, true);
    confirmation.resolve(isConfirmed);
  };
  return (
    <Modal transparent aria-label={confirmation.title} onRequestClose={() => closeDialog(false)}>
      <View style={styles.backdrop}>
        <View testID="confirmation" style={styles.card}>
          <Text role="heading" variant="sheetTitle">
            {confirmation.title}
          </Text>
          <Text>{confirmation.message}</Text>
          <Button
            label={confirmation.confirmLabel}
            variant={confirmation.isDestructive ? 'danger' : 'primary'}
            onPress={() => closeDialog(true)}
          />
          <Button label={confirmation.cancelLabel} variant="neutral" onPress={() => closeDialog(false)} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: palette.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 360,
    gap: space.md,
    padding: space.xl,
    borderRadius: radii.hero,
    backgroundColor: palette.card,
  },
});
