import type { SendMailOptions } from 'nodemailer';
import type { BackendSettings } from './services';

/** Resolves when the SMTP server has accepted the message. */
export async function sendMail(settings: BackendSettings, message: SendMailOptions): Promise<void> {
  const { createTransport } = await import('nodemailer');
  await createTransport(settings.smtpUrl).sendMail({ from: settings.mailFrom, ...message });
}
