import { DarkTheme, Stack, ThemeProvider, useSegments } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ConfirmationHost } from '@/components/ui/confirm';
import { ToastHost } from '@/components/ui/toast';
import { useIsMotionReduced } from '@/components/ui/use-is-motion-reduced';
import { SignInGate } from '@/features/sign-in/SignInGate';
import { useNotificationRouting } from '@/platform/notifications/local-notifications';
import { getServices } from '@/platform/services';
import { UserIdContext, useSession } from '@/platform/session';
import { palette, sizes } from '@/theme';
import { features } from './features';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: palette.page, primary: palette.action },
};

/** Routes in this group open without an account. */
const PUBLIC_GROUP = '(public)';
/** Routes in this group use the whole window instead of a phone-width column. */
const FULL_WIDTH_GROUP = '(full-width)';

function SignedInOverlays({ userId }: { userId: string }) {
  useNotificationRouting();
  useEffect(() => getServices().notifier?.register(userId), [userId]);
  return (
    <UserIdContext value={userId}>
      {features.map(({ Overlay }, index) => Overlay && <Overlay key={index} />)}
    </UserIdContext>
  );
}

export function RootLayout() {
  const userId = useSession((session) => session.userId);
  const segments: string[] = useSegments();
  const isMotionReduced = useIsMotionReduced();
  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style="light" />
      <View style={[styles.content, !segments.includes(FULL_WIDTH_GROUP) && styles.column]}>
        <ThemeProvider value={NAVIGATION_THEME}>
          <Stack
            screenOptions={{
              headerShown: false,
              orientation: 'portrait_up',
              animation: isMotionReduced ? 'none' : 'slide_from_right',
            }}
            screenLayout={({ route, children }) =>
              route.name.startsWith(PUBLIC_GROUP) ? children : <SignInGate>{children}</SignInGate>
            }
          />
        </ThemeProvider>
        {userId && <SignedInOverlays key={userId} userId={userId} />}
        <ToastHost />
        <ConfirmationHost />
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
  content: { flex: 1, width: '100%' },
  column: { maxWidth: sizes.column },
});
