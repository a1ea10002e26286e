import { z } from 'zod';
import { SyncError } from '../sync/SyncError';

export interface DropboxResponse {
  url: string;
  status: number;
  headers: Headers;
  body: ArrayBuffer;
}

/** Returns `undefined` if `text` is not JSON that matches `schema`. */
export function parseJson<Output>(text: string, schema: z.ZodType<Output>): Output | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function decodeBody({ body }: DropboxResponse): string {
  return new TextDecoder().decode(body);
}

const unionSchema = z.object({ '.tag': z.string() });

const errorBodySchema = z.object({
  error: z.union([
    // The token route reports its error as a string.
    z.string(),
    unionSchema.extend({
      path: unionSchema.optional(),
      reason: unionSchema.extend({ conflict: unionSchema.optional() }).optional(),
    }),
  ]),
});

/** Joins the nested `.tag` values of an error body, such as `path/conflict/file`. Any other body gives `''`. */
export function getErrorTag(response: DropboxResponse): string {
  if (response.status === 200) return '';
  const error = parseJson(decodeBody(response), errorBodySchema)?.error ?? '';
  if (typeof error === 'string') return error;
  return [error, error.path, error.reason, error.reason?.conflict].flatMap((union) => union?.['.tag'] ?? []).join('/');
}

export function assertSuccess(response: DropboxResponse): void {
  const { url, status } = response;
  if (status === 200) return;
  throw new SyncError('requestRejected', `${url} returned status ${status} with tag "${getErrorTag(response)}"`);
}

/** Parses the body of a 200 response. On Android, a connection that is lost during the body truncates it silently. */
export function parseResult<Output>(response: DropboxResponse, schema: z.ZodType<Output>): Output {
  assertSuccess(response);
  const result = parseJson(decodeBody(response), schema);
  if (result === undefined) throw new SyncError('offline', `${response.url} returned an incomplete body`);
  return result;
}
