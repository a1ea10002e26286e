import { AuthRequest } from 'expo-auth-session';
import { DROPBOX_AUTHORIZATION_URL, DROPBOX_REDIRECT_URI, DROPBOX_SCOPES } from '../../config/dropbox';
import type { AuthorizationGrant } from '../dropbox/DropboxAccount';

/** Opens Dropbox's consent page in the system browser. Resolves with `null` if the user closes it or declines. */
export async function requestDropboxAuthorization(appKey: string): Promise<AuthorizationGrant | null> {
  // A request object reuses its PKCE verifier, so each attempt creates its own.
  const request = new AuthRequest({
    clientId: appKey,
    redirectUri: DROPBOX_REDIRECT_URI,
    scopes: DROPBOX_SCOPES,
    // Without this parameter, Dropbox issues no refresh token.
    extraParams: { token_access_type: 'offline' },
  });
  const result = await request.promptAsync({ authorizationEndpoint: DROPBOX_AUTHORIZATION_URL });
  if (result.type === 'error' && result.error?.code !== 'access_denied') {
    throw new Error(`Authorization failed with error ${result.error?.code}`);
  }
  if (result.type !== 'success') return null;
  const { code } = result.params;
  if (!code || !request.codeVerifier) throw new Error('Authorization succeeded without a code or a codeVerifier');
  return { code, codeVerifier: request.codeVerifier };
}
