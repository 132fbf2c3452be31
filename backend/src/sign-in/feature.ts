import { OAUTH_APP_REDIRECT_URL } from '@packhorn/domain/users/credentials';
import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';
import type { BackendFeature } from '../platform/feature';

const providerResponseSchema = z.union([
  z.object({ state: z.string(), id_token: z.string() }),
  z.object({ state: z.string(), error: z.string() }),
]);

export const signInFeature: BackendFeature = {
  createFunctions: () => ({
    /** Relays an identity provider's form post to the app. The destination is fixed, so this is not an open redirect. */
    oauthCallback: onRequest((request, response) => {
      const { data } = providerResponseSchema.safeParse(request.body);
      response.set('Cache-Control', 'no-store');
      if (data) response.redirect(303, `${OAUTH_APP_REDIRECT_URL}#${new URLSearchParams(data)}`);
      else
        response
          .status(400)
          .type('text')
          .send('Expected a form post with state and either id_token or error.');
    }),
  }),
};
