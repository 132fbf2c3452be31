import { createTransport } from 'nodemailer';
import { PROJECT_ID } from '../addresses';
import type { Environment } from './environment';

const POLL_INTERVAL_MS = 1_000;

interface AuthAction {
  email: string;
  requestType: string;
  oobLink: string;
}

/** The Auth emulator only records verification and reset links; this delivers them to the local inbox. */
export function forwardAuthMail({ host, ports, urls }: Environment): () => void {
  const transport = createTransport({ host, port: ports.smtp, ignoreTLS: true });
  const forwardedLinks = new Set<string>();

  async function forwardNewLinks(): Promise<void> {
    const response = await fetch(`${urls.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
    const { oobCodes } = (await response.json()) as { oobCodes: AuthAction[] };
    for (const { email, requestType, oobLink } of oobCodes) {
      if (forwardedLinks.has(oobLink)) continue;
      forwardedLinks.add(oobLink);
      const subject = requestType === 'VERIFY_EMAIL' ? 'Verify your email' : 'Reset your password';
      await transport.sendMail({ from: 'auth@packhorn.test', to: email, subject, text: oobLink });
    }
  }

  const timer = setInterval(
    () => forwardNewLinks().catch((error) => console.error(`Forwarding auth mail failed: ${error}`)),
    POLL_INTERVAL_MS,
  );
  return () => clearInterval(timer);
}
