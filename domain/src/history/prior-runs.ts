import { z } from 'zod';
import { idSchema } from '../ids';

export const MAX_PRIOR_RUN_COUNT = 9_999;

/** `priorRuns/{kennelId}_{userId}`: the user's own count of their runs with a kennel before they used the app. */
export const priorRunsSchema = z.object({
  id: idSchema,
  kennelId: idSchema,
  userId: idSchema,
  runCount: z.number().int(),
});
export type PriorRuns = z.infer<typeof priorRunsSchema>;

export const getPriorRunsId = (kennelId: string, userId: string): string => `${kennelId}_${userId}`;

const RUN_COUNT_MESSAGE = `Enter a whole number from 1 to ${MAX_PRIOR_RUN_COUNT}.`;
/** Digits, with or without a thousands separator. */
const INTEGER_PATTERN = /^(\d+|\d[,. ]\d{3})$/;

export const priorRunsFormSchema = z.object({
  runCount: z
    .string()
    .trim()
    .regex(INTEGER_PATTERN, RUN_COUNT_MESSAGE)
    .transform((text) => Number(text.replace(/\D/g, '')))
    .pipe(z.number().min(1, RUN_COUNT_MESSAGE).max(MAX_PRIOR_RUN_COUNT, RUN_COUNT_MESSAGE)),
});
