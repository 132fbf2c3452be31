import { createFactory } from '../../dev/seed/factory';
import { connectAdmin } from '../../dev/servers/clients';
import { getEnvironment } from '../../dev/servers/environment';

export const environment = getEnvironment('test');
export const admin = connectAdmin(environment);
export const factory = createFactory(admin);

async function fetchJson(url) {
  return (await fetch(url)).json();
}

/** The messages that the SMTP server received for `address`, with their bodies. */
export async function listMail(address) {
  const messages = await fetchJson(`${environment.urls.inbox}/api/email`);
  const ownMessages = messages.filter((message) =>
    message.envelope.to.some((recipient) => recipient.address === address),
  );
  return Promise.all(ownMessages.map(({ id }) => fetchJson(`${environment.urls.inbox}/api/email/${id}`)));
}

/** The payloads that the Notifier was asked to send to `userId`. */
export async function listNotifications(userId) {
  const notifications = await fetchJson(environment.urls.notifications);
  return notifications.filter(({ userIds }) => userIds.includes(userId)).map(({ payload }) => payload);
}
