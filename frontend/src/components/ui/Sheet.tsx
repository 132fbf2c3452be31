import type { ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radii, sizes, space } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ToastHost } from './toast';
import { useSheetMotion } from './use-sheet-motion';

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal sheet, open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, children }: Props) {
  const insets = useSafeAreaInsets();
  const { translateY, dragHandlers } = useSheetMotion(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // iOS cannot present a sheet while another is still animating away.
      animationType="none"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}>
          <View testID="sheet-header" {...dragHandlers}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <Text role="heading" variant="sheetTitle" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
          </View>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </Animated.View>
        <ToastHost />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: palette.scrim },
  sheet: {
    width: '100%',
    maxWidth: sizes.column,
    maxHeight: '75%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.card,
  },
  handle: {
    alignSelf: 'center',
    width: 48,
    height: 5,
    marginTop: space.sm,
    borderRadius: radii.full,
    backgroundColor: palette.outline,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.gutter, paddingRight: space.xs },
  title: { flex: 1, minWidth: 0, userSelect: 'none', marginVertical: space.xs },
  content: { gap: space.md, padding: space.gutter, paddingTop: space.sm },
});
