import { z } from 'zod';

/** One segment of a document path. */
export const idSchema = z.string().regex(/^[\w-]{1,200}$/);
