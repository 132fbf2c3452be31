import { type Href, router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useStoredValue } from '@/platform/storage/stored-value';
import { App } from '@/shell/App';
import { palette, space } from '@/theme';
import { useLatestNotification } from '../client/dev-notifier';
import { isSimulatedOffline } from '../client/dev-settings';
import { DevPanel } from './DevPanel';

function NotificationBanner() {
  const notification = useLatestNotification();
  if (!notification) return null;
  const openNotification = () => {
    useLatestNotification.setState(null, true);
    router.navigate(notification.path as Href);
  };
  return (
    <Touchable testID="push-notification" onPress={openNotification} style={styles.notification}>
      <Text variant="rowTitle" color="textOnBright">
        {notification.title}
      </Text>
      <Text variant="caption" color="textOnBright">
        {notification.body}
      </Text>
    </Touchable>
  );
}

/** The app beneath a strip of its own, so that the dev tools cover none of the app's controls. */
export function DevApp() {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const isOffline = useStoredValue(isSimulatedOffline);
  return (
    <SafeAreaProvider>
      <SafeAreaView edges={['top']} style={styles.strip}>
        <Touchable testID="dev-panel-button" onPress={() => setIsPanelOpen(true)} style={styles.button}>
          <Text variant="tag" color="caution">
            {isOffline ? 'Dev panel · offline' : 'Dev panel · test logins'}
          </Text>
        </Touchable>
        <NotificationBanner />
      </SafeAreaView>
      <App />
      {isPanelOpen && <DevPanel onClose={() => setIsPanelOpen(false)} />}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: palette.black },
  button: { height: 28, alignItems: 'center', justifyContent: 'center' },
  notification: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    backgroundColor: palette.information,
  },
});
