import type { Endpoint } from '@packhorn/domain/api';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import { type Functions, httpsCallable } from 'firebase/functions';
import type { z } from 'zod';

export interface FirebaseClient {
  auth: Auth;
  db: Firestore;
  functions: Functions;
  /** The base URL of HTTP functions, without a trailing slash. */
  functionsUrl: string;
}

export async function callEndpoint<Input extends z.ZodType, Output extends z.ZodType>(
  { functions }: FirebaseClient,
  endpoint: Endpoint<Input, Output>,
  input: z.input<Input>,
): Promise<z.output<Output>> {
  const { data } = await httpsCallable(functions, 'api')({ name: endpoint.name, input });
  return endpoint.output.parse(data);
}
