// A browser page does not run in the background, so it has no use for local notifications.
export async function requestNotificationPermission(): Promise<void> {}
export async function showLocalNotification(): Promise<void> {}
export function useNotificationRouting(): void {}
