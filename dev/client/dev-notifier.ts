import {
  type NotificationPayload,
  notificationPayloadSchema,
  type Notifier,
} from '@packhorn/domain/notification';
import { create } from 'zustand';
import { devAddresses } from './dev-addresses';

const RECONNECT_DELAY_MS = 3_000;

export const useLatestNotification = create<NotificationPayload | null>(() => null);

export const devNotifier: Pick<Notifier, 'register'> = {
  register(userId) {
    let socket: WebSocket;
    let reconnectTimer: ReturnType<typeof setTimeout>;

    function connectSocket(): void {
      socket = new WebSocket(`ws://${devAddresses.host}:${devAddresses.ports.notifications}/${userId}`);
      socket.onmessage = ({ data }) =>
        useLatestNotification.setState(notificationPayloadSchema.parse(JSON.parse(data)), true);
      socket.onclose = () => (reconnectTimer = setTimeout(connectSocket, RECONNECT_DELAY_MS));
    }

    connectSocket();
    return () => {
      clearTimeout(reconnectTimer);
      socket.onclose = null;
      socket.close();
    };
  },
};
