import { z } from 'zod';
import type { Endpoint } from '../api';
import { idSchema } from '../ids';
import { mailingListSchema, mailingListTextSchema } from './mailing-list';

const HOUSE_STYLE_MAX_LENGTH = 4_000;

/** `kennelSettings/{kennelId}`: read by the kennel's admins. */
export const kennelSettingsSchema = z.object({
  houseStyle: z.string().default(''),
  mailingList: z.array(z.string()).default([]),
  /** Changed only by the addresses' owners, so that pasting the list again resubscribes nobody. */
  unsubscribedAddresses: z.array(z.string()).default([]),
});
export type KennelSettings = z.infer<typeof kennelSettingsSchema>;

export const DEFAULT_KENNEL_SETTINGS = kennelSettingsSchema.parse({});

const houseStyleSchema = z
  .string()
  .trim()
  .max(HOUSE_STYLE_MAX_LENGTH, `Keep it to ${HOUSE_STYLE_MAX_LENGTH} characters.`);

export const kennelSettingsFormSchema = z.object({
  houseStyle: houseStyleSchema,
  mailingList: mailingListTextSchema,
});

export const saveKennelSettingsEndpoint = {
  name: 'saveKennelSettings',
  input: z.object({ kennelId: idSchema, houseStyle: houseStyleSchema, mailingList: mailingListSchema }),
  output: z.null(),
} satisfies Endpoint;

export function listSubscribers({ mailingList, unsubscribedAddresses }: KennelSettings): string[] {
  const unsubscribed = new Set(unsubscribedAddresses);
  return mailingList.filter((address) => !unsubscribed.has(address));
}
