import { useEffect, useId } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { durationsMs, palette, radii, sizes, space } from '@/theme';
import { Button } from './Button';
import { Text } from './Text';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

// A native modal covers the root host, so each sheet mounts its own and the last one mounted shows the toast.
const useToastState = create<{ toast: Toast | null; hostIds: string[] }>(() => ({
  toast: null,
  hostIds: [],
}));
const hideToast = () => useToastState.setState({ toast: null });

export function showToast(message: string, action?: Toast['action']): void {
  useToastState.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const hostId = useId();
  const toast = useToastState((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));
  const insets = useSafeAreaInsets();

  useEffect(() => {
    useToastState.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useToastState.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, durationsMs.toast);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View testID="toast" style={[styles.toast, { top: insets.top + sizes.mapTarget }]}>
      <View style={styles.message}>
        <Text role="status" color="textStrong">
          {message}
        </Text>
      </View>
      {action && (
        <Button
          variant="link"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: sizes.column,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.standard,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.inset,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.md, pointerEvents: 'none' },
});
