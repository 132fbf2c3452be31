import { z } from 'zod';
import type { Endpoint } from '../api';
import { HASH_NAME_MAX_LENGTH } from '../constants';
import { idSchema } from '../ids';
import { lineItemSchema, MAX_ITEMS_PER_PAYMENT, payerSchema } from '../payments/charge';

export const MAX_OPERATIONS_PER_SYNC = 200;

export const visitorNameSchema = z
  .string()
  .trim()
  .min(1, "Enter the visitor's name.")
  .max(HASH_NAME_MAX_LENGTH, `Keep it to ${HASH_NAME_MAX_LENGTH} characters.`);

const timestampSchema = z.number().nonnegative();

/** What an officer can do without a connection. Applying an operation twice has no further effect. */
export const checkInOperationSchema = z.discriminatedUnion('type', [
  z
    .object({
      type: z.literal('checkIn'),
      attendanceId: z.uuid(),
      userId: idSchema.nullable(),
      visitorName: visitorNameSchema.nullable(),
      at: timestampSchema,
    })
    .refine(
      ({ userId, visitorName }) => (userId === null) !== (visitorName === null),
      'Exactly one of userId and visitorName must be set.',
    ),
  z.object({ type: z.literal('undoCheckIn'), attendanceId: idSchema }),
  z.object({
    type: z.literal('takeCash'),
    paymentId: z.uuid(),
    payer: payerSchema.extend({ visitorName: visitorNameSchema.nullable() }),
    // Priced on the device: the record is of the cash that changed hands, whatever the price is at upload.
    items: z.array(lineItemSchema).min(1).max(MAX_ITEMS_PER_PAYMENT),
    at: timestampSchema,
  }),
  z.object({ type: z.literal('voidCash'), chargeId: idSchema }),
]);
export type CheckInOperation = z.infer<typeof checkInOperationSchema>;

export const syncCheckInsEndpoint = {
  name: 'syncCheckIns',
  input: z.object({
    runId: idSchema,
    operations: z.array(checkInOperationSchema).min(1).max(MAX_OPERATIONS_PER_SYNC),
  }),
  output: z.null(),
} satisfies Endpoint;
