import { z } from 'zod';
import { idSchema } from '../ids';
import { hasRole, type Membership } from '../kennels/membership';
import type { Run } from '../runs/run';

/** `runs/{run}/packMembers/{userId}`: someone who was checked in, or who tracked near the start. */
export const packMemberSchema = z.object({
  id: idSchema,
  userId: idSchema,
  hashName: z.string(),
  hasTracked: z.boolean().default(false),
  isCheckedIn: z.boolean().default(false),
  /** Chunks that started earlier were recorded outside the pack and stay private. */
  publicFrom: z.number().optional(),
});
export type PackMember = z.infer<typeof packMemberSchema>;

interface PackCandidate {
  userId: string;
  membership: Membership | null | undefined;
  packMember: PackMember | null | undefined;
}

/** Whether the user may see the run's positions. `isInPack` in the security rules enforces the same condition. */
export function isInPack(
  run: Pick<Run, 'hareIds'>,
  { userId, membership, packMember }: PackCandidate,
): boolean {
  if (membership?.isBarred) return false;
  return hasRole(membership, 'member') || run.hareIds.includes(userId) || Boolean(packMember);
}
