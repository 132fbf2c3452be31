import { z } from 'zod';
import type { Endpoint } from '../api';
import { idSchema } from '../ids';
import { type Role, ROLES } from '../kennels/membership';

export const setRoleEndpoint = {
  name: 'setRole',
  input: z.object({ kennelId: idSchema, userId: idSchema, role: z.enum(ROLES), isGranted: z.boolean() }),
  output: z.null(),
} satisfies Endpoint;

export const setBarredEndpoint = {
  name: 'setBarred',
  input: z.object({ kennelId: idSchema, userId: idSchema, isBarred: z.boolean() }),
  output: z.null(),
} satisfies Endpoint;

/** Every role implies `member`, so granting one also grants `member`. */
export function grantRole(roles: readonly Role[], granted: Role): Role[] {
  return ROLES.filter((role) => role === 'member' || role === granted || roles.includes(role));
}

/** Revoking `member` revokes every role. Revoking another role leaves its holder a member. */
export function revokeRole(roles: readonly Role[], revoked: Role): Role[] {
  if (revoked === 'member' || roles.length === 0) return [];
  return grantRole(roles, 'member').filter((role) => role !== revoked);
}
