import type { Notifier } from '@packhorn/domain/notification';
import type { Payments } from '@packhorn/domain/payments/payments';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { WriteUpDrafter } from '../write-ups/drafter';

export interface BackendSettings {
  /** The origin of the Firebase Hosting site, for links in mail. */
  publicUrl: string;
  smtpUrl: string;
  mailFrom: string;
}

/** What an entry point supplies. A null service is one that the operator has not configured. */
export interface BackendServices {
  settings: BackendSettings;
  notifier: Pick<Notifier, 'send'> | null;
  payments: Payments | null;
  drafter: WriteUpDrafter | null;
}

export interface BackendContext extends BackendServices {
  db: Firestore;
  auth: Auth;
}
