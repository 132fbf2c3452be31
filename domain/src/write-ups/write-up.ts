import { z } from 'zod';
import type { Endpoint } from '../api';
import { idSchema } from '../ids';
import { type KennelSettings, listSubscribers } from './kennel-settings';

export const MAX_DRAFTS_PER_RUN = 5;
export const WRITE_UP_MAX_LENGTH = 20_000;
const NOTES_MAX_LENGTH = 4_000;

/** `writeUps/{runId}`: the saved text, shown on the run. */
export const writeUpSchema = z.object({
  final: z.string(),
  savedAt: z.number(),
  sentAt: z.number().nullable().default(null),
});
export type WriteUp = z.infer<typeof writeUpSchema>;

/** `writeUpDrafts/{runId}`: the latest draft and the run's quota. */
export const writeUpDraftSchema = z.object({
  notes: z.string().default(''),
  draft: z.string().default(''),
  draftCount: z.number().int().default(0),
  /** Requests in progress. Each holds one unit of the quota until it ends or expires. */
  reservations: z.array(z.object({ id: z.string(), expiresAt: z.number() })).default([]),
});
export type WriteUpDraft = z.infer<typeof writeUpDraftSchema>;
export const EMPTY_DRAFT = writeUpDraftSchema.parse({});

/** `writeUpMailings/{runId}`: who has been mailed the run's write-up. */
export const writeUpMailingSchema = z.object({
  /** The addresses whose message the SMTP server accepted. */
  claimedAddresses: z.array(z.string()).default([]),
  failedAddresses: z.array(z.string()).default([]),
  /** Until this time, one request is sending and others are refused. */
  leaseExpiresAt: z.number().default(0),
});
export type WriteUpMailing = z.infer<typeof writeUpMailingSchema>;
export const EMPTY_MAILING = writeUpMailingSchema.parse({});

/** Subscribers who have not been mailed. Earlier failures come last, so that they cannot block the rest. */
export function listUnmailedAddresses(settings: KennelSettings, mailing: WriteUpMailing): string[] {
  const claimed = new Set(mailing.claimedAddresses);
  const failed = new Set(mailing.failedAddresses);
  return listSubscribers(settings)
    .filter((address) => !claimed.has(address))
    .sort((a, b) => Number(failed.has(a)) - Number(failed.has(b)));
}

export const notesFormSchema = z.object({
  notes: z
    .string()
    .trim()
    .min(1, 'Jot down a few notes first.')
    .max(NOTES_MAX_LENGTH, `Keep them to ${NOTES_MAX_LENGTH} characters.`),
});

export const writeUpFormSchema = z.object({
  text: z.string().trim().max(WRITE_UP_MAX_LENGTH, `Keep it to ${WRITE_UP_MAX_LENGTH} characters.`),
});

export const draftWriteUpEndpoint = {
  name: 'draftWriteUp',
  input: notesFormSchema.extend({ runId: idSchema }),
  output: z.string(),
} satisfies Endpoint;

/** An empty `text` takes the write-up off the run. */
export const saveWriteUpEndpoint = {
  name: 'saveWriteUp',
  input: writeUpFormSchema.extend({ runId: idSchema }),
  output: z.null(),
} satisfies Endpoint;

/** Mails one batch of the list. The caller repeats it until `remainingCount` is zero. */
export const sendWriteUpEndpoint = {
  name: 'sendWriteUp',
  input: z.object({ runId: idSchema }),
  output: z.object({ sentCount: z.number(), remainingCount: z.number() }),
} satisfies Endpoint;
