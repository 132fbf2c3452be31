import { UserError } from '@packhorn/domain/user-error';
import { OAUTH_APP_REDIRECT_URL } from '@packhorn/domain/users/credentials';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { GoogleAuthProvider, OAuthProvider, signInWithCredential } from 'firebase/auth';
import { Platform } from 'react-native';
import { getServices, type IdentityProvider } from '@/platform/services';

/** Resolves without signing in when the user closes the provider's page. */
export async function signInWithProvider({
  id,
  clientId,
  authorizationEndpoint,
}: IdentityProvider): Promise<void> {
  const { auth, functionsUrl } = getServices().firebase;
  const isWeb = Platform.OS === 'web';
  const isApple = id === 'apple.com';
  const returnUrl = isWeb ? makeRedirectUri({ path: 'oauth' }) : OAUTH_APP_REDIRECT_URL;
  const rawNonce = randomUUID();

  // Neither provider redirects to a custom scheme, so on a phone a Function relays the answer to the app.
  const request = new AuthRequest({
    clientId,
    redirectUri: isWeb ? returnUrl : `${functionsUrl}/oauthCallback`,
    responseType: isApple ? 'code id_token' : 'id_token',
    // Apple grants scopes only together with form_post.
    scopes: isApple && isWeb ? [] : ['openid', 'email'],
    usePKCE: false,
    extraParams: {
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
      response_mode: isWeb ? 'fragment' : 'form_post',
    },
  });
  const session = await openAuthSessionAsync(
    await request.makeAuthUrlAsync({ authorizationEndpoint }),
    returnUrl,
  );
  if (session.type !== 'success') return;

  const result = request.parseReturnUrl(session.url);
  const idToken = result.type === 'success' ? result.params.id_token : undefined;
  if (!idToken) throw new UserError("That sign-in wasn't completed. Please try again.");
  await signInWithCredential(
    auth,
    isApple
      ? new OAuthProvider(id).credential({ idToken, rawNonce })
      : GoogleAuthProvider.credential(idToken),
  );
}
