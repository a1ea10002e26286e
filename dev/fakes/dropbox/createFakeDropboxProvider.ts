import { DROPBOX_AUTHORIZATION_URL, DROPBOX_REDIRECT_URI, DROPBOX_SCOPES } from '../../../src/config/dropbox';
import { createDropboxProvider } from '../../../src/services/dropbox/createDropboxProvider';
import type { AuthorizationGrant, TokenStorage } from '../../../src/services/dropbox/DropboxAccount';
import type { SyncProvider } from '../../../src/services/sync/SyncProvider';
import { computeCodeChallenge, FAKE_APP_KEY } from './oauthRoutes';
import { createRandomHex } from './state';

export type RequestHandler = (request: Request) => Promise<Response>;

/** Stands in for the system browser: requests the fake consent page and reads the code from its redirect. */
async function requestFakeAuthorization(
  handleRequest: RequestHandler,
  appKey: string,
): Promise<AuthorizationGrant | null> {
  const codeVerifier = createRandomHex() + createRandomHex();
  const query = new URLSearchParams({
    client_id: appKey,
    redirect_uri: DROPBOX_REDIRECT_URI,
    response_type: 'code',
    code_challenge: await computeCodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
    token_access_type: 'offline',
    scope: DROPBOX_SCOPES.join(' '),
  });
  const response = await handleRequest(new Request(`${DROPBOX_AUTHORIZATION_URL}?${query}`));
  const code = new URL(response.headers.get('Location') ?? '').searchParams.get('code');
  return code === null ? null : { code, codeVerifier };
}

/** Returns the real Dropbox client with `handleRequest` in place of the network. */
export function createFakeDropboxProvider(handleRequest: RequestHandler, tokenStorage: TokenStorage): SyncProvider {
  return createDropboxProvider({
    appKey: FAKE_APP_KEY,
    fetch: (url, init) => handleRequest(new Request(url, init)),
    tokenStorage,
    requestAuthorization: (appKey) => requestFakeAuthorization(handleRequest, appKey),
  });
}
