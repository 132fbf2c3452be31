import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createBackend } from './create-backend';
import { createConfiguredDrafter } from './write-ups/configured-drafter';

// The Firebase CLI refuses to deploy while one of these has no value, and names it.
const publicUrl = defineString('PUBLIC_URL', { description: 'Origin of the Hosting site' });
const mailFrom = defineString('MAIL_FROM', { description: 'Sender address of outgoing mail' });
const smtpUrl = defineSecret('SMTP_URL');

setGlobalOptions({ secrets: [smtpUrl] });

module.exports = createBackend(() => ({
  settings: {
    publicUrl: new URL(publicUrl.value()).origin,
    mailFrom: mailFrom.value(),
    smtpUrl: smtpUrl.value(),
  },
  notifier: null,
  payments: null,
  drafter: createConfiguredDrafter(),
}));
