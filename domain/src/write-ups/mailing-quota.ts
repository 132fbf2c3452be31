import { z } from 'zod';
import { DAY_MS, HOUR_MS } from '../constants';
import { idSchema } from '../ids';
import { formatCount } from '../text/count';
import { formatAddressCount, MAX_MAILING_LIST_SIZE } from './mailing-list';

export const MAX_ADDRESSES_PER_DAY = MAX_MAILING_LIST_SIZE;

/** `mailingQuotas/{userId}`: how many addresses the user has mailed, in all kennels. Only the server reads it. */
export const mailingQuotaSchema = z.object({
  userId: idSchema,
  addressCount: z.number(),
  resetsAt: z.number(),
});
export type MailingQuota = z.infer<typeof mailingQuotaSchema>;

/** Starts a new 24-hour period if the one of `storedQuota` has ended. */
export function getCurrentQuota(storedQuota: MailingQuota | null, userId: string, now: number): MailingQuota {
  if (storedQuota && now < storedQuota.resetsAt) return storedQuota;
  return { userId, addressCount: 0, resetsAt: now + DAY_MS };
}

export function describeExhaustedQuota({ resetsAt }: MailingQuota, now: number): string {
  const delay = formatCount(Math.ceil((resetsAt - now) / HOUR_MS), 'hour');
  return `You can mail ${formatAddressCount(MAX_ADDRESSES_PER_DAY)} a day. Send the rest in ${delay}.`;
}
