import type { z } from 'zod';

/** Makes the fake answer with status 400 and `message` as plain text. */
export class BadRequestError extends Error {}

export function assertRequest(condition: unknown, message: string): asserts condition {
  if (!condition) throw new BadRequestError(message);
}

/** `null` in `allowedTypes` stands for an absent header. */
export function assertContentType(request: Request, allowedTypes: readonly (string | null)[]): void {
  const contentType = request.headers.get('Content-Type');
  assertRequest(allowedTypes.includes(contentType), `Bad HTTP "Content-Type" header: "${contentType}"`);
}

export function parseArgument<Argument>(json: string | null, schema: z.ZodType<Argument>): Argument {
  try {
    return schema.parse(JSON.parse(json ?? ''));
  } catch {
    throw new BadRequestError(`Invalid argument: ${json}`);
  }
}

export function createJsonResponse(body: unknown, init: ResponseInit = {}): Response {
  return new Response(JSON.stringify(body), {
    ...init,
    headers: { 'Content-Type': 'application/json', ...init.headers },
  });
}

export function createErrorResponse(status: number, summary: string, error: object): Response {
  return createJsonResponse({ error_summary: `${summary}/..`, error }, { status });
}

/** `reason` is a `WriteError`, such as `{ '.tag': 'insufficient_space' }`. */
export function createUploadErrorResponse(reason: { '.tag': string; conflict?: { '.tag': string } }): Response {
  return createErrorResponse(409, `path/${reason['.tag']}`, { '.tag': 'path', reason, upload_session_id: 'session' });
}

export function createLookupErrorResponse(tag: string): Response {
  return createErrorResponse(409, `path/${tag}`, { '.tag': 'path', path: { '.tag': tag } });
}

export function createRateLimitResponse(retryAfterSeconds: number): Response {
  return new Response('Too many requests', { status: 429, headers: { 'Retry-After': String(retryAfterSeconds) } });
}
