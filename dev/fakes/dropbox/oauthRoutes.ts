import { assertContentType, assertRequest, createErrorResponse, createJsonResponse } from './responses';
import { createRandomHex, type DropboxState, type Grant } from './state';

// The app's settings in the App Console. They are repeated here, so that a wrong value in src/ fails a test.
export const FAKE_APP_KEY = 'fake-app-key';
const REDIRECT_URI = 'branchline://dropbox';
const ENABLED_SCOPES = ['files.content.read', 'files.content.write', 'files.metadata.read'];

export const ACCESS_TOKEN_LIFETIME_MS = 4 * 60 * 60 * 1000;

/** Returns the unpadded base64url encoding of the SHA-256 digest of `codeVerifier`. */
export async function computeCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
  const base64 = btoa(String.fromCharCode(...new Uint8Array(digest)));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Redirects as the consent page does after `accountId` approves, or after a refusal if `accountId` is `null`. */
export function handleAuthorize(state: DropboxState, query: URLSearchParams, accountId: string | null): Response {
  const codeChallenge = query.get('code_challenge');
  const scopes = query.get('scope')?.split(' ') ?? ENABLED_SCOPES;
  assertRequest(query.get('client_id') === FAKE_APP_KEY, 'Invalid client_id');
  assertRequest(query.get('redirect_uri') === REDIRECT_URI, 'Invalid redirect_uri');
  assertRequest(query.get('response_type') === 'code', 'Invalid response_type');
  assertRequest(codeChallenge && query.get('code_challenge_method') === 'S256', 'Invalid code_challenge');
  assertRequest(
    scopes.every((scope) => ENABLED_SCOPES.includes(scope)),
    'Invalid scope',
  );

  const result = new URLSearchParams({ state: query.get('state') ?? '' });
  if (accountId === null) {
    result.set('error', 'access_denied');
  } else {
    const code = createRandomHex();
    const refreshToken = query.get('token_access_type') === 'offline' ? `refresh-${createRandomHex()}` : null;
    state.grants.push({ accountId, scopes, codeChallenge, code, refreshToken, accessTokens: [] });
    result.set('code', code);
  }
  return new Response(null, { status: 302, headers: { Location: `${REDIRECT_URI}?${result}` } });
}

function issueAccessToken(grant: Grant): object {
  const value = `access-${createRandomHex()}`;
  grant.accessTokens.push({ value, expiresAt: Date.now() + ACCESS_TOKEN_LIFETIME_MS });
  return { access_token: value, token_type: 'bearer', expires_in: ACCESS_TOKEN_LIFETIME_MS / 1000 };
}

function createInvalidGrantResponse(): Response {
  return createJsonResponse({ error: 'invalid_grant', error_description: 'Invalid or revoked' }, { status: 400 });
}

export async function handleToken(state: DropboxState, request: Request): Promise<Response> {
  assertContentType(request, ['application/x-www-form-urlencoded']);
  const form = new URLSearchParams(await request.text());
  assertRequest(!request.headers.has('Authorization') && !form.has('client_secret'), 'Unexpected client credentials');
  assertRequest(form.get('client_id') === FAKE_APP_KEY, 'Invalid client_id');

  if (form.get('grant_type') === 'refresh_token') {
    assertRequest(form.has('refresh_token'), 'Missing refresh_token');
    const grant = state.grants.find(({ refreshToken }) => refreshToken === form.get('refresh_token'));
    return grant ? createJsonResponse(issueAccessToken(grant)) : createInvalidGrantResponse();
  }

  assertRequest(form.get('grant_type') === 'authorization_code' && form.has('code'), 'Invalid grant_type or code');
  assertRequest(form.get('redirect_uri') === REDIRECT_URI, 'Invalid redirect_uri');
  const codeChallenge = await computeCodeChallenge(form.get('code_verifier') ?? '');
  const grant = state.grants.find(({ code }) => code === form.get('code'));
  if (grant?.codeChallenge !== codeChallenge) return createInvalidGrantResponse();
  grant.code = null;
  return createJsonResponse({
    ...issueAccessToken(grant),
    refresh_token: grant.refreshToken ?? undefined,
    uid: grant.accountId,
  });
}

function createUnauthorizedResponse(tag: string): Response {
  return createErrorResponse(401, tag, { '.tag': tag });
}

/** Returns the grant of the bearer token in `request`, or the 401 response if that token does not allow `scope`. */
export function authenticateRequest(state: DropboxState, request: Request, scope?: string): Grant | Response {
  const bearerToken = /^Bearer (\S+)$/.exec(request.headers.get('Authorization') ?? '')?.[1];
  assertRequest(bearerToken, 'Invalid authorization value in HTTP header "Authorization"');
  for (const grant of state.grants) {
    const token = grant.accessTokens.find(({ value }) => value === bearerToken);
    if (!token) continue;
    if (token.expiresAt <= Date.now()) return createUnauthorizedResponse('expired_access_token');
    return scope && !grant.scopes.includes(scope) ? createUnauthorizedResponse('missing_scope') : grant;
  }
  return createUnauthorizedResponse('invalid_access_token');
}

export async function handleRevoke(state: DropboxState, request: Request, grant: Grant): Promise<Response> {
  assertContentType(request, [null]);
  assertRequest((await request.text()) === '', 'Unexpected request body');
  state.grants = state.grants.filter((other) => other !== grant);
  return createJsonResponse(null);
}
