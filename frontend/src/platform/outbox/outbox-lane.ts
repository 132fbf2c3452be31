import type { z } from 'zod';
import type { FirebaseClient } from '../firebase/client';

/** One kind of outgoing record. Lanes send independently, except as `listBlockedLanes` says. */
export interface OutboxLane<T> {
  /** Part of the queue's file name. */
  name: string;
  /** Must keep accepting every payload shape that was ever stored. */
  schema: z.ZodType<T>;
  batchSize: number;
  /** Names a payload for the user, in the list of records that the server refused. */
  describe(payload: T): string;
  /** Resolves on acknowledgement. Must be idempotent: a lost acknowledgement repeats the call. */
  send(client: FirebaseClient, payloads: T[]): Promise<void>;
  /** The names of other lanes that must not send while `payload` is pending. */
  listBlockedLanes?(payload: T): string[];
  /** Releases what a payload holds, when the user discards a refused record. */
  discard?(payload: T): void;
}
