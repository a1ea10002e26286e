import { z } from 'zod';
import { SyncError } from '../sync/SyncError';
import { decodeBody, getErrorTag, parseJson, type DropboxResponse } from './dropboxResponse';

const REQUEST_TIMEOUT_MS = 20_000;
const BACKOFF_DELAYS_MS = [1000, 2000, 4000];
/** A longer `Retry-After` fails the request instead of blocking the sync queue. */
const MAX_RETRY_DELAY_MS = 10_000;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export interface DropboxRequest {
  url: string;
  headers?: Record<string, string>;
  body?: string;
}

const rateLimitBodySchema = z.object({ error: z.object({ retry_after: z.number() }) });

function isRetryable(response: DropboxResponse): boolean {
  return (
    response.status === 429 || response.status >= 500 || getErrorTag(response) === 'path/too_many_write_operations'
  );
}

/** Returns the delay that `response` asks for, or 0 if it names none. */
function getRetryAfterMs(response: DropboxResponse): number {
  const headerSeconds = Number(response.headers.get('Retry-After'));
  const bodySeconds = parseJson(decodeBody(response), rateLimitBodySchema)?.error.retry_after ?? 0;
  return (headerSeconds > 0 ? headerSeconds : bodySeconds) * 1000;
}

async function fetchWithTimeout(fetch: Fetch, { url, ...init }: DropboxRequest): Promise<DropboxResponse> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...init, method: 'POST', signal: controller.signal });
    return { url, status: response.status, headers: response.headers, body: await response.arrayBuffer() };
  } catch {
    // Expo's `fetch` rejects with the same error type for an abort and for a network failure.
    const cause = controller.signal.aborted ? `timed out after ${REQUEST_TIMEOUT_MS} ms` : 'is unreachable';
    throw new SyncError('offline', `${url} ${cause}`);
  } finally {
    clearTimeout(timer);
  }
}

/** Sends POST requests with a timeout that includes the body, and retries rate limits and server errors. */
export class DropboxHttpClient {
  /** The time at which the last long `Retry-After` ends, in milliseconds since the epoch. */
  private rateLimitedUntil = 0;

  constructor(private readonly fetch: Fetch) {}

  /** Resolves with the first response that is not retryable, whatever its status. */
  async sendRequest(request: DropboxRequest): Promise<DropboxResponse> {
    if (Date.now() < this.rateLimitedUntil) {
      throw new SyncError('serviceUnavailable', `${request.url} was not requested: Retry-After has not elapsed`);
    }
    for (let retryCount = 0; ; retryCount += 1) {
      const response = await fetchWithTimeout(this.fetch, request);
      if (!isRetryable(response)) return response;

      const backoffMs = BACKOFF_DELAYS_MS[retryCount];
      const retryAfterMs = getRetryAfterMs(response);
      if (backoffMs === undefined || retryAfterMs > MAX_RETRY_DELAY_MS) {
        this.rateLimitedUntil = Date.now() + retryAfterMs;
        throw new SyncError('serviceUnavailable', `${request.url} returned status ${response.status}`);
      }
      await new Promise((resolve) => setTimeout(resolve, Math.max(backoffMs, retryAfterMs)));
    }
  }
}
