import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ToastHost } from '@/components/ui/toast';
import { useIsMotionReduced } from '@/components/ui/use-is-motion-reduced';
import { palette, sizes, space } from '@/theme';

interface Props {
  title: string;
  /** Shown at the right of the top bar. */
  action?: ReactNode;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A black full-screen modal. On Android a modal is a separate native root, so it needs its own gesture root. */
export function PhotoModal({ title, action, footer, onClose, children }: Props) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <KeyboardAvoidingView behavior="padding" style={styles.root}>
          <View style={[styles.bar, { marginTop: insets.top }]}>
            <IconButton icon="close" label="Close" onPress={onClose} />
            <Text role="heading" variant="barTitle" style={styles.title}>
              {title}
            </Text>
            {action}
          </View>
          <View style={styles.content}>{children}</View>
          <View style={[styles.footer, { marginBottom: insets.bottom }]}>{footer}</View>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.black },
  bar: {
    minHeight: sizes.mapTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  title: { flex: 1 },
  content: { flex: 1, overflow: 'hidden' },
  footer: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    gap: space.sm,
    padding: space.gutter,
  },
});
