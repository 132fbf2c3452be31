import './offline-environment';
import { createBackend } from '@packhorn/backend/create-backend';
import { getAddresses } from '../addresses';
import { cannedDrafter } from './canned-drafter';
import { testIdentityProvider } from './test-identity-provider';
import { createTestPayments } from './test-payments';

const functions = createBackend((db) => {
  const { host, ports, urls } = getAddresses(
    process.env.PACKHORN_HOST ?? '',
    Number(process.env.PACKHORN_PORT),
  );
  return {
    settings: {
      publicUrl: urls.hosting,
      smtpUrl: `smtp://${host}:${ports.smtp}?ignoreTLS=true`,
      mailFrom: 'Packhorn <mail@packhorn.test>',
    },
    notifier: {
      async send(userIds, payload) {
        await fetch(urls.notifications, { method: 'POST', body: JSON.stringify({ userIds, payload }) });
      },
    },
    payments: createTestPayments(db),
    drafter: cannedDrafter,
  };
});

module.exports = { ...functions, testIdentityProvider };
