import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { palette, space } from '@/theme';
import { TopBar } from './TopBar';

interface Props {
  title?: string;
  isTab?: boolean;
  /** Shown at the right of the top bar. */
  action?: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** False for content that fills the screen itself, such as a map or a virtualised list. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({ title, isTab = false, action, footer, isScrollable = true, children }: Props) {
  return (
    <SafeAreaView style={styles.page} edges={isTab ? ['top', 'left', 'right'] : undefined}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && <TopBar title={title} isTab={isTab} action={action} />}
        {isScrollable ? (
          <ScrollView tabIndex={0} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, padding: space.gutter, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
});
