import { randomBytes } from 'node:crypto';

/** 128 random bits, safe to use in a URL or as a document id. */
export const createSecret = (): string => randomBytes(16).toString('base64url');
