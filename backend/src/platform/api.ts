import type { Endpoint } from '@packhorn/domain/api';
import { type CallableRequest, HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';
import type { BackendContext } from './services';

export interface Caller {
  userId: string;
  email: string | null;
  isEmailVerified: boolean;
}

export interface RequestContext extends BackendContext {
  caller: Caller;
  now: number;
}

export interface EndpointHandler {
  name: string;
  allowsDeletedAccount?: boolean;
  handle(input: unknown, context: RequestContext): Promise<unknown>;
}

const envelopeSchema = z.object({ name: z.string(), input: z.unknown() });

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new HttpsError('invalid-argument', result.error.issues[0]?.message ?? result.error.message);
  }
  return result.data;
}

/** The app shows the message of an `HttpsError` thrown by `handle` to the user as it is. */
export function createHandler<Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  handle: (input: z.output<Input>, context: RequestContext) => Promise<z.input<Output>>,
): EndpointHandler {
  return {
    name: endpoint.name,
    handle: async (input, context) => handle(parseInput(endpoint.input, input), context),
  };
}

function getCaller({ auth }: CallableRequest): Caller {
  if (!auth || 'tvRunId' in auth.token) throw new HttpsError('unauthenticated', 'Sign in to do this.');
  return {
    userId: auth.uid,
    email: auth.token.email ?? null,
    isEmailVerified: auth.token.email_verified === true,
  };
}

/** An ID token outlives its deleted account by up to an hour. */
export async function requireActiveAccount(
  { db }: BackendContext,
  { userId }: Pick<Caller, 'userId'>,
): Promise<void> {
  const deletion = await db.doc(`accountDeletions/${userId}`).get();
  if (deletion.exists) throw new HttpsError('unauthenticated', 'This account has been deleted.');
}

/** One callable serves every endpoint, so a rarely used endpoint still finds a warm instance. */
export function createApiFunction(handlers: EndpointHandler[], getContext: () => BackendContext) {
  const handlersByName = new Map(handlers.map((handler) => [handler.name, handler]));
  return onCall({ memory: '512MiB' }, async (request) => {
    const caller = getCaller(request);
    const { name, input } = parseInput(envelopeSchema, request.data);
    const handler = handlersByName.get(name);
    if (!handler) throw new HttpsError('unimplemented', `Unknown endpoint "${name}".`);
    const context = getContext();
    if (!handler.allowsDeletedAccount) await requireActiveAccount(context, caller);
    return handler.handle(input, { ...context, caller, now: Date.now() });
  });
}
