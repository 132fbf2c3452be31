import { z } from 'zod';
import type { Endpoint } from '../api';
import { idSchema } from '../ids';
import { MAX_SYMBOLS_PER_KENNEL, symbolDesignSchema } from './symbol';

/** `symbolId` is new and made by the caller, so that a retry adds no second symbol. */
export const saveSymbolEndpoint = {
  name: 'saveSymbol',
  input: z.object({
    kennelId: idSchema,
    symbolId: z.uuid(),
    replacedSymbolId: idSchema.nullable(),
    design: symbolDesignSchema,
  }),
  output: z.null(),
} satisfies Endpoint;

export const setSymbolStatusEndpoint = {
  name: 'setSymbolStatus',
  input: z.object({ kennelId: idSchema, symbolId: idSchema, status: z.enum(['active', 'retired']) }),
  output: z.null(),
} satisfies Endpoint;

export const reorderSymbolsEndpoint = {
  name: 'reorderSymbols',
  input: z.object({ kennelId: idSchema, symbolIds: z.array(idSchema).max(MAX_SYMBOLS_PER_KENNEL) }),
  output: z.null(),
} satisfies Endpoint;
