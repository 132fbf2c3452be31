import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';

const authorizationRequestSchema = z.object({
  client_id: z.enum(['google', 'apple']),
  redirect_uri: z.url(),
  response_mode: z.enum(['fragment', 'form_post']),
  state: z.string().regex(/^[\w-]+$/),
  nonce: z.string().regex(/^[\da-f]{64}$/),
});

const encodeSegment = (value: object) => Buffer.from(JSON.stringify(value)).toString('base64url');

/** Stands in for Google and Apple: approves at once, with an unsigned ID token that the Auth emulator accepts. */
export const testIdentityProvider = onRequest((request, response) => {
  const query = authorizationRequestSchema.parse(request.query);
  const claims = {
    sub: `${query.client_id}-user`,
    email: `${query.client_id}-user@packhorn.test`,
    email_verified: true,
    nonce: query.nonce,
  };
  const fields = {
    state: query.state,
    id_token: `${encodeSegment({ alg: 'none' })}.${encodeSegment(claims)}.`,
  };

  if (query.response_mode === 'fragment') {
    response.redirect(`${query.redirect_uri}#${new URLSearchParams(fields)}`);
    return;
  }
  const inputs = Object.entries(fields).map(
    ([name, value]) => `<input type="hidden" name="${name}" value="${value}">`,
  );
  response.send(
    `<form method="post" action="${encodeURI(query.redirect_uri)}">${inputs.join('')}<button>Approve test sign-in</button></form>`,
  );
});
