import type { Run } from '@packhorn/domain/runs/run';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

/** An open transaction on the records of one run. */
export interface RunTransaction {
  db: Firestore;
  transaction: Transaction;
  run: Run;
}
