import type { NotificationPayload } from '@packhorn/domain/notification';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { type WebSocket, WebSocketServer } from 'ws';
import type { Environment } from './environment';

export interface SentNotification {
  userIds: string[];
  payload: NotificationPayload;
}

/** The local push service: POST sends, GET lists what was sent, and a WebSocket at `/{userId}` receives. */
export async function startNotificationRelay({ host, ports }: Environment): Promise<() => void> {
  const sent: SentNotification[] = [];
  const userIdsBySocket = new Map<WebSocket, string>();

  const server = createServer(async (request, response) => {
    if (request.method !== 'POST') return response.end(JSON.stringify(sent));
    const notification = (await json(request)) as SentNotification;
    sent.push(notification);
    for (const [socket, userId] of userIdsBySocket) {
      if (notification.userIds.includes(userId)) socket.send(JSON.stringify(notification.payload));
    }
    return response.end();
  });
  new WebSocketServer({ server }).on('connection', (socket, request) => {
    userIdsBySocket.set(socket, request.url?.slice(1) ?? '');
    socket.on('close', () => userIdsBySocket.delete(socket));
  });

  await once(server.listen(ports.notifications, host), 'listening');
  return () => {
    for (const socket of userIdsBySocket.keys()) socket.terminate();
    server.close().closeAllConnections();
  };
}
