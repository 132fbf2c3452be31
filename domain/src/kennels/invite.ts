import { z } from 'zod';
import type { Endpoint } from '../api';
import { idSchema } from '../ids';

/** Without the characters that are mistaken for one another: 0, 1, I, L and O. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 12;

/** Accepts an invite link, a message that contains one, or the code in any case and grouping. */
export const inviteCodeSchema = z
  .string()
  .overwrite((text) => (/\/invite\/([\w-]+)/.exec(text)?.[1] ?? text).replace(/[\s-]/g, '').toUpperCase())
  .regex(
    new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`),
    `That isn't an invite. Paste the whole link, or type its ${INVITE_CODE_LENGTH}-character code.`,
  );

export const formatInviteCode = (code: string): string => code.replace(/(.{4})(?=.)/g, '$1-');

/** `kennelInvites/{kennelId}`: read by the kennel's admins. */
export const inviteSchema = z.object({ id: idSchema, code: z.string(), createdAt: z.number() });

const kennelIdSchema = z.object({ kennelId: idSchema });
export const inviteFormSchema = z.object({ code: inviteCodeSchema });

/** Does nothing while the kennel has an invite. */
export const createInviteEndpoint = {
  name: 'createInvite',
  input: kennelIdSchema,
  output: z.null(),
} satisfies Endpoint;

export const revokeInviteEndpoint = { ...createInviteEndpoint, name: 'revokeInvite' } satisfies Endpoint;

export const findInviteEndpoint = {
  name: 'findInvite',
  input: inviteFormSchema,
  output: kennelIdSchema,
} satisfies Endpoint;

export const acceptInviteEndpoint = { ...findInviteEndpoint, name: 'acceptInvite' } satisfies Endpoint;
