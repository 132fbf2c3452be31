import { z } from 'zod';
import type { Endpoint } from '../api';

/** Which optional services the operator has configured. */
export const getOfficerServicesEndpoint = {
  name: 'getOfficerServices',
  input: z.null(),
  output: z.object({ hasPayments: z.boolean(), hasDrafter: z.boolean() }),
} satisfies Endpoint;
export type OfficerServices = z.infer<typeof getOfficerServicesEndpoint.output>;
