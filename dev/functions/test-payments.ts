import type { Firestore } from 'firebase-admin/firestore';

export function createTestPayments(_db: Firestore) {
  return null; // SLOT
}
