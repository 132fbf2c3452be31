import { z } from 'zod';
import { idSchema } from '../ids';

export const ROLES = ['member', 'hare', 'songmeister', 'cashier', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** `memberships/{kennelId}_{userId}`. The owner writes `following`; only the server writes the rest. */
export const membershipSchema = z.object({
  id: idSchema,
  kennelId: idSchema,
  userId: idSchema,
  following: z.boolean().default(false),
  roles: z.array(z.enum(ROLES)).default([]),
  isBarred: z.boolean().default(false),
});
export type Membership = z.infer<typeof membershipSchema>;

export const getMembershipId = (kennelId: string, userId: string): string => `${kennelId}_${userId}`;

/** `admin` implies every role, and every role implies `member`. */
export function hasRole(membership: Membership | null | undefined, role: Role): boolean {
  if (!membership || membership.isBarred) return false;
  if (role === 'member') return membership.roles.length > 0;
  return membership.roles.includes(role) || membership.roles.includes('admin');
}
