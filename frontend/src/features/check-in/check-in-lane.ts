import {
  checkInOperationSchema,
  MAX_OPERATIONS_PER_SYNC,
  syncCheckInsEndpoint,
} from '@packhorn/domain/check-in/operations';
import { groupBy } from '@packhorn/domain/collections';
import { z } from 'zod';
import { callEndpoint } from '@/platform/firebase/client';
import type { OutboxLane } from '@/platform/outbox/outbox-lane';

export const queuedOperationSchema = z.object({
  runId: z.string(),
  officerId: z.string(),
  /** Shown if the server refuses the operation. */
  description: z.string(),
  operation: checkInOperationSchema,
});
export type QueuedOperation = z.infer<typeof queuedOperationSchema>;

export function createCheckInLane(
  onAcknowledge: (records: QueuedOperation[]) => void,
): OutboxLane<QueuedOperation> {
  return {
    name: 'check-ins',
    schema: queuedOperationSchema,
    batchSize: MAX_OPERATIONS_PER_SYNC,
    describe: ({ description }) => description,
    async send(client, payloads) {
      for (const [runId, records] of groupBy(payloads, (payload) => payload.runId)) {
        const operations = records.map(({ operation }) => operation);
        await callEndpoint(client, syncCheckInsEndpoint, { runId, operations });
        onAcknowledge(records);
      }
    },
  };
}
