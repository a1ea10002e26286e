import {
  createJsonResponse,
  createRateLimitResponse,
  createUploadErrorResponse,
} from '../../../dev/fakes/dropbox/responses';
import { DropboxHttpClient, type Fetch } from '../../../src/services/dropbox/DropboxHttpClient';

beforeEach(() => jest.useFakeTimers({ now: 0 }));

function createClient(respond: Fetch = async () => new Response('ok')) {
  const fetch = jest.fn(respond);
  return { fetch, client: new DropboxHttpClient(fetch) };
}

/** Sends one request and runs all timers. Returns the status or the error code, and the time of that outcome. */
async function sendRequest(client: DropboxHttpClient) {
  const outcome = client.sendRequest({ url: 'route' }).then(
    ({ status }) => ({ status, elapsedMs: Date.now() }),
    ({ code }) => ({ code, elapsedMs: Date.now() }),
  );
  await jest.runAllTimersAsync();
  return outcome;
}

function rejectOnAbort({ signal }: RequestInit) {
  return new Promise<never>((_resolve, reject) =>
    signal?.addEventListener('abort', () => reject(new Error('aborted'))),
  );
}

test('a network failure is reported as offline at once', async () => {
  const { client } = createClient(() => Promise.reject(new Error('fetch failed')));

  expect(await sendRequest(client)).toEqual({ code: 'offline', elapsedMs: 0 });
});

test('a request without a response times out after 20 seconds', async () => {
  const { client } = createClient((_url, init) => rejectOnAbort(init));

  expect(await sendRequest(client)).toEqual({ code: 'offline', elapsedMs: 20_000 });
});

test('the timeout includes the body', async () => {
  const { client } = createClient(
    async (_url, init) => new Response(new ReadableStream({ pull: () => rejectOnAbort(init) })),
  );

  expect(await sendRequest(client)).toEqual({ code: 'offline', elapsedMs: 20_000 });
});

test.each([
  ['a 429 with Retry-After', 7000, createRateLimitResponse(7)],
  ['a 429 with retry_after', 3000, createJsonResponse({ error: { retry_after: 3 } }, { status: 429 })],
  ['a 429 without a delay', 1000, new Response('', { status: 429 })],
  ['too_many_write_operations', 1000, createUploadErrorResponse({ '.tag': 'too_many_write_operations' })],
  ['a 500', 1000, new Response('', { status: 500 })],
])('%s is retried after %i ms', async (_description, elapsedMs, response) => {
  const { client, fetch } = createClient();
  fetch.mockResolvedValueOnce(response);

  expect(await sendRequest(client)).toEqual({ status: 200, elapsedMs });
});

test('a persistent server error fails after delays of 1, 2 and 4 seconds', async () => {
  const { client } = createClient(async () => new Response('', { status: 503 }));

  expect(await sendRequest(client)).toEqual({ code: 'serviceUnavailable', elapsedMs: 7000 });
});

test.each([
  [299_999, { code: 'serviceUnavailable' }],
  [300_000, { status: 200 }],
])('%i ms after a Retry-After of 300 seconds, a request gives %j', async (elapsedMs, expectedOutcome) => {
  const { client, fetch } = createClient();
  fetch.mockResolvedValueOnce(createRateLimitResponse(300));
  await sendRequest(client);

  jest.advanceTimersByTime(elapsedMs);

  expect(await sendRequest(client)).toEqual({ ...expectedOutcome, elapsedMs });
});
