import { Platform } from 'react-native';

export const AndroidImportance = { HIGH: 6 };

export const notificationCenter = { isGranted: false, channelIds: new Set(), delivered: [] };

export const setNotificationHandler = jest.fn();
export const useLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();

export async function setNotificationChannelAsync(channelId) {
  notificationCenter.channelIds.add(channelId);
}

export async function requestPermissionsAsync() {
  // Android 13 shows no prompt until the app has a channel.
  notificationCenter.isGranted = Platform.OS === 'ios' || notificationCenter.channelIds.size > 0;
  return { granted: notificationCenter.isGranted };
}

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  if (Platform.OS === 'android' && !notificationCenter.channelIds.has(trigger?.channelId)) return identifier;
  if (notificationCenter.isGranted) notificationCenter.delivered.push({ identifier, ...content });
  return identifier;
}
