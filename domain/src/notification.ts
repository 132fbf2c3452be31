import { z } from 'zod';

export const notificationPayloadSchema = z.object({
  title: z.string(),
  body: z.string(),
  /** The app route that a tap opens. */
  path: z.string(),
});
export type NotificationPayload = z.infer<typeof notificationPayloadSchema>;

/** Push delivery. The app implements `register` and the server implements `send`. */
export interface Notifier {
  /** Registers this device for the user's notifications and returns the function that unregisters it. */
  register(userId: string): () => void;
  send(userIds: readonly string[], payload: NotificationPayload): Promise<void>;
}
