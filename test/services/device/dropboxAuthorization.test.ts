import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser';
import { DEFAULT_ACCOUNT_ID, FakeDropbox } from '../../../dev/fakes/dropbox/FakeDropbox';
import { computeCodeChallenge, FAKE_APP_KEY } from '../../../dev/fakes/dropbox/oauthRoutes';
import { requestDropboxAuthorization } from '../../../src/services/device/dropboxAuthorization';

// expo-auth-session is real. Its two native dependencies are replaced by the fake consent page and Node's crypto.
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm: string, text: string, { encoding }: { encoding: string }) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});

function mockConsentPage(accountId: string | null) {
  const dropbox = new FakeDropbox();
  dropbox.signedInAccountId = accountId;
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => {
    const { headers } = await dropbox.handleRequest(new Request(url));
    return { type: 'success', url: headers.get('Location')! };
  });
  return dropbox;
}

test('an approval gives the code and the PKCE verifier of an offline grant', async () => {
  const { state } = mockConsentPage(DEFAULT_ACCOUNT_ID);

  const grant = await requestDropboxAuthorization(FAKE_APP_KEY);

  expect(state.grants).toMatchObject([
    {
      code: grant!.code,
      codeChallenge: await computeCodeChallenge(grant!.codeVerifier),
      refreshToken: expect.any(String),
    },
  ]);
});

test('a refusal gives null', async () => {
  mockConsentPage(null);

  expect(await requestDropboxAuthorization(FAKE_APP_KEY)).toBeNull();
});

test.each(['cancel', 'dismiss'])('closing the browser with result %s gives null', async (type) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type } as WebBrowserAuthSessionResult);

  expect(await requestDropboxAuthorization(FAKE_APP_KEY)).toBeNull();
});

test('a redirect with the state of another request is rejected', async () => {
  jest
    .mocked(openAuthSessionAsync)
    .mockResolvedValue({ type: 'success', url: 'branchline://dropbox?code=1&state=other' });

  await expect(requestDropboxAuthorization(FAKE_APP_KEY)).rejects.toThrow('state_mismatch');
});
