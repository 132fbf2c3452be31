import {
  DEFAULT_KENNEL_SETTINGS,
  type KennelSettings,
  kennelSettingsSchema,
} from '@packhorn/domain/write-ups/kennel-settings';
import type { Firestore } from 'firebase-admin/firestore';
import { readDocument } from '../platform/documents';

export async function readKennelSettings(db: Firestore, kennelId: string): Promise<KennelSettings> {
  return (
    (await readDocument(db.doc(`kennelSettings/${kennelId}`), kennelSettingsSchema)) ??
    DEFAULT_KENNEL_SETTINGS
  );
}
