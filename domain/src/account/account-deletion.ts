import { z } from 'zod';
import type { Endpoint } from '../api';
import { idSchema } from '../ids';
import { hasRole, type Membership } from '../kennels/membership';

/** The tombstone of a deleted account. It holds no personal data, and it blocks the account's unexpired tokens. */
export const accountDeletionSchema = z.object({
  requestedAt: z.number(),
  /** Null until all of the account's data is erased. */
  completedAt: z.number().nullable(),
});
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;

export const getAccountDeletionPath = (userId: string): string => `accountDeletions/${userId}`;

/** `abandonedKennelIds` are the kennels that the user, as their sole admin, agrees to leave unclaimed. */
export const deleteAccountEndpoint = {
  name: 'deleteAccount',
  input: z.object({ abandonedKennelIds: z.array(idSchema) }),
  output: z.null(),
} satisfies Endpoint;

/** `memberships` must include every admin of each kennel that the user administers. */
export function listSoleAdminKennelIds(memberships: readonly Membership[], userId: string): string[] {
  const admins = memberships.filter((membership) => hasRole(membership, 'admin'));
  const hasOtherAdmin = (kennelId: string) =>
    admins.some((admin) => admin.kennelId === kennelId && admin.userId !== userId);
  return admins.map(({ kennelId }) => kennelId).filter((kennelId) => !hasOtherAdmin(kennelId));
}
