import { z } from 'zod';
import type { Endpoint } from './api';

export const getServerTimeEndpoint = {
  name: 'getServerTime',
  input: z.null(),
  output: z.number(),
} satisfies Endpoint;
