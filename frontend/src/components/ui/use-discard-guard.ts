import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { askConfirmation } from './confirm';

export function confirmDiscard(): Promise<boolean> {
  return askConfirmation({
    title: 'Discard your changes?',
    message: "What you've entered hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** Asks before a screen with unsaved changes closes. Call the returned function before leaving after a save. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave = isDisabled.current || (await confirmDiscard());
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isDisabled.current = true;
  };
}
