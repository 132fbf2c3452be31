import { z } from 'zod';
import type { Endpoint } from '../api';
import { idSchema } from '../ids';

const REASON_MAX_LENGTH = 1_000;

const reportTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('listing'), kennelId: idSchema }),
  z.object({ kind: z.literal('message'), chatId: idSchema, messageId: idSchema }),
  z.object({ kind: z.literal('photo'), runId: idSchema, photoId: idSchema }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportFormSchema = z.object({
  reason: z
    .string()
    .trim()
    .min(1, "Say what's wrong.")
    .max(REASON_MAX_LENGTH, `Keep it to ${REASON_MAX_LENGTH} characters.`),
});

export const createReportEndpoint = {
  name: 'createReport',
  input: reportFormSchema.extend({ target: reportTargetSchema }),
  output: z.null(),
} satisfies Endpoint;

/** `reports/{id}`: read only by the operator. `userId` is the reporter. */
export const reportSchema = createReportEndpoint.input.extend({
  id: idSchema,
  userId: idSchema,
  at: z.number(),
});
export type Report = z.infer<typeof reportSchema>;

export function getReportTargetPath(target: ReportTarget): string {
  switch (target.kind) {
    case 'listing':
      return `kennels/${target.kennelId}`;
    case 'message':
      return `chats/${target.chatId}/messages/${target.messageId}`;
    case 'photo':
      return `runs/${target.runId}/photos/${target.photoId}`;
  }
}
