import type { NotificationPayload } from '@packhorn/domain/notification';
import * as Notifications from 'expo-notifications';
import { type Href, router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

const CHANNEL_ID = 'trail-alerts';

/** Call it in the foreground, before anything that may raise a notification from a pocket. */
export async function requestNotificationPermission(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Trail alerts',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.requestPermissionsAsync();
}

/** Shown only while the app is in the background. It replaces an earlier notification with the same `id`. */
export async function showLocalNotification(
  id: string,
  { title, body, path }: NotificationPayload,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path } },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  });
}

/** Opens the screen of a tapped notification, including the one that launched the app. */
export function useNotificationRouting(): void {
  const path = Notifications.useLastNotificationResponse()?.notification.request.content.data?.path;
  useEffect(() => {
    if (typeof path !== 'string') return;
    router.navigate(path as Href);
    Notifications.clearLastNotificationResponse();
  }, [path]);
}
