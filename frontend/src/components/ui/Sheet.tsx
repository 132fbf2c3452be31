import { type ReactNode, useEffect, useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durationsMs, palette, radii, sizes, space } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ToastHost } from './toast';
import { useIsMotionReduced } from './use-is-motion-reduced';

const ENTRANCE_OFFSET = 160;

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

function useEntranceOffset(): Animated.Value {
  const isMotionReduced = useIsMotionReduced();
  const [offset] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRANCE_OFFSET));
  useEffect(() => {
    const animation = Animated.timing(offset, {
      toValue: 0,
      duration: durationsMs.short,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return animation.stop;
  }, [offset]);
  return offset;
}

/** A modal sheet, open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, children }: Props) {
  const insets = useSafeAreaInsets();
  const translateY = useEntranceOffset();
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
          <View style={styles.handle} />
          <View style={styles.titleRow}>
            <Text role="heading" variant="sheetTitle" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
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
  title: { flex: 1, minWidth: 0, marginVertical: space.xs },
  content: { gap: space.md, padding: space.gutter, paddingTop: space.sm },
});
