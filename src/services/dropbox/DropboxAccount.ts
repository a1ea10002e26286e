import { z } from 'zod';
import { DROPBOX_API_URL, DROPBOX_REDIRECT_URI } from '../../config/dropbox';
import { SyncError } from '../sync/SyncError';
import type { SyncAccount } from '../sync/SyncProvider';
import type { DropboxHttpClient, DropboxRequest } from './DropboxHttpClient';
import { assertSuccess, getErrorTag, parseResult, type DropboxResponse } from './dropboxResponse';

// Some iOS releases refuse keychain values above 2,048 bytes, so each token has its own key.
const ACCESS_TOKEN_KEY = 'dropbox.accessToken';
const REFRESH_TOKEN_KEY = 'dropbox.refreshToken';

const refreshResultSchema = z.object({ access_token: z.string() });
const signInResultSchema = refreshResultSchema.extend({ refresh_token: z.string(), uid: z.string() });

/** The part of expo-secure-store that the app uses. */
export interface TokenStorage {
  getItemAsync(key: string): Promise<string | null>;
  setItemAsync(key: string, value: string): Promise<void>;
  deleteItemAsync(key: string): Promise<void>;
}

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
}

export interface DropboxAccountOptions {
  appKey: string;
  tokenStorage: TokenStorage;
  /** Shows the consent page. Resolves with `null` if the user declines. */
  requestAuthorization: (appKey: string) => Promise<AuthorizationGrant | null>;
}

/** Obtains, refreshes and revokes the OAuth tokens. No other module reads them. */
export class DropboxAccount implements SyncAccount {
  constructor(
    private readonly httpClient: DropboxHttpClient,
    private readonly options: DropboxAccountOptions,
  ) {}

  async signIn(): Promise<string | null> {
    const { appKey, tokenStorage, requestAuthorization } = this.options;
    const grant = await requestAuthorization(appKey);
    if (!grant) return null;
    const response = await this.requestTokens({
      grant_type: 'authorization_code',
      code: grant.code,
      code_verifier: grant.codeVerifier,
      redirect_uri: DROPBOX_REDIRECT_URI,
    });
    const result = parseResult(response, signInResultSchema);
    try {
      await tokenStorage.setItemAsync(REFRESH_TOKEN_KEY, result.refresh_token);
      await tokenStorage.setItemAsync(ACCESS_TOKEN_KEY, result.access_token);
    } catch (error) {
      // The two keys could otherwise hold tokens of different accounts.
      await this.deleteTokens();
      throw error;
    }
    return result.uid;
  }

  async revokeTokens(): Promise<void> {
    assertSuccess(await this.sendAuthorizedRequest({ url: `${DROPBOX_API_URL}/2/auth/token/revoke` }));
  }

  async deleteTokens(): Promise<void> {
    await this.options.tokenStorage.deleteItemAsync(REFRESH_TOKEN_KEY);
    await this.options.tokenStorage.deleteItemAsync(ACCESS_TOKEN_KEY);
  }

  /** Sends `request` with the access token, which expires after four hours. A 401 causes one refresh and one retry. */
  async sendAuthorizedRequest(request: DropboxRequest): Promise<DropboxResponse> {
    const accessToken = await this.options.tokenStorage.getItemAsync(ACCESS_TOKEN_KEY);
    if (accessToken) {
      const response = await this.sendWithToken(request, accessToken);
      if (response.status !== 401) return response;
    }
    const response = await this.sendWithToken(request, await this.refreshAccessToken());
    if (response.status !== 401) return response;
    throw new SyncError('unauthorized', `${request.url} returned status 401 after a token refresh`);
  }

  private sendWithToken(request: DropboxRequest, accessToken: string): Promise<DropboxResponse> {
    const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
    return this.httpClient.sendRequest({ ...request, headers });
  }

  private async refreshAccessToken(): Promise<string> {
    const { tokenStorage } = this.options;
    const refreshToken = await tokenStorage.getItemAsync(REFRESH_TOKEN_KEY);
    if (!refreshToken) throw new SyncError('unauthorized', `${REFRESH_TOKEN_KEY} is not stored`);
    const response = await this.requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken });
    if (getErrorTag(response) === 'invalid_grant') throw new SyncError('unauthorized', 'The refresh token is revoked');
    const accessToken = parseResult(response, refreshResultSchema).access_token;
    await tokenStorage.setItemAsync(ACCESS_TOKEN_KEY, accessToken);
    return accessToken;
  }

  private requestTokens(fields: Record<string, string>): Promise<DropboxResponse> {
    return this.httpClient.sendRequest({
      url: `${DROPBOX_API_URL}/oauth2/token`,
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ ...fields, client_id: this.options.appKey }).toString(),
    });
  }
}
