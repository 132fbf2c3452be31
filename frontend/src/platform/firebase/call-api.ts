import type { Endpoint } from '@packhorn/domain/api';
import type { z } from 'zod';
import { requireOnline } from '../network/connection';
import { getServices } from '../services';
import { callEndpoint } from './client';

/** Calls an endpoint as the signed-in user. */
export async function callApi<Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  input: z.input<Input>,
): Promise<z.output<Output>> {
  requireOnline();
  return callEndpoint(getServices().firebase, endpoint, input);
}
