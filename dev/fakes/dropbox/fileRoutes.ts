import { z } from 'zod';
import {
  assertContentType,
  assertRequest,
  createJsonResponse,
  createLookupErrorResponse,
  createUploadErrorResponse,
  parseArgument,
} from './responses';
import { getCurrentVersion, writeFileVersion, type DropboxState, type FileVersion, type Grant } from './state';

// An argument that Dropbox accepts but the fake does not implement, such as another path, is rejected with status 400.

const FILE_PATH = '/orgchart.json';

const pathSchema = z.literal(FILE_PATH);
const revSchema = z.string().regex(/^[0-9a-f]{9,}$/);

const downloadSchema = z.strictObject({ path: pathSchema.or(z.templateLiteral(['rev:', revSchema])) });

const uploadSchema = z.strictObject({
  path: pathSchema,
  mode: z.literal('add').or(z.strictObject({ '.tag': z.literal('update'), update: revSchema })),
  autorename: z.literal(false).optional(),
  mute: z.boolean().optional(),
  strict_conflict: z.boolean().default(false),
});

const listRevisionsSchema = z.strictObject({
  path: pathSchema,
  mode: z.literal('path').optional(),
  limit: z.int().min(1).max(100).default(10),
  before_rev: revSchema.optional(),
});

function createMetadata({ rev, text, modifiedAt }: FileVersion): object {
  const timestamp = new Date(modifiedAt).toISOString().replace(/\.\d+Z$/, 'Z');
  return {
    name: FILE_PATH.slice(1),
    id: 'id:FakeFileId',
    path_lower: FILE_PATH,
    path_display: FILE_PATH,
    client_modified: timestamp,
    server_modified: timestamp,
    rev,
    size: new TextEncoder().encode(text).length,
    is_downloadable: true,
  };
}

export async function handleDownload(state: DropboxState, request: Request, { accountId }: Grant): Promise<Response> {
  assertContentType(request, [null, 'application/octet-stream', 'text/plain']);
  assertRequest((await request.text()) === '', 'Unexpected request body');
  const { path } = parseArgument(request.headers.get('Dropbox-API-Arg'), downloadSchema);
  const version =
    path === FILE_PATH
      ? getCurrentVersion(state, accountId)
      : state.files[accountId]?.versions.find(({ rev }) => path === `rev:${rev}`);
  if (!version) return createLookupErrorResponse('not_found');
  return new Response(version.text, {
    headers: {
      'Content-Type': 'application/octet-stream',
      'Dropbox-API-Result': JSON.stringify(createMetadata(version)),
    },
  });
}

export async function handleUpload(state: DropboxState, request: Request, { accountId }: Grant): Promise<Response> {
  assertContentType(request, ['application/octet-stream']);
  const { mode, strict_conflict: isStrict } = parseArgument(request.headers.get('Dropbox-API-Arg'), uploadSchema);
  const text = await request.text();
  const current = getCurrentVersion(state, accountId);
  if (!isStrict && current?.text === text) return createJsonResponse(createMetadata(current));
  const expectedRev = mode === 'add' ? undefined : mode.update;
  if (expectedRev !== current?.rev && (isStrict || current)) {
    return createUploadErrorResponse({ '.tag': 'conflict', conflict: { '.tag': 'file' } });
  }
  return createJsonResponse(createMetadata(writeFileVersion(state, accountId, text)));
}

export async function handleGetMetadata(
  state: DropboxState,
  request: Request,
  { accountId }: Grant,
): Promise<Response> {
  assertContentType(request, ['application/json']);
  parseArgument(await request.text(), z.strictObject({ path: pathSchema }));
  const current = getCurrentVersion(state, accountId);
  if (!current) return createLookupErrorResponse('not_found');
  return createJsonResponse({ '.tag': 'file', ...createMetadata(current) });
}

export async function handleListRevisions(
  state: DropboxState,
  request: Request,
  { accountId }: Grant,
): Promise<Response> {
  assertContentType(request, ['application/json']);
  const { limit, before_rev: beforeRev } = parseArgument(await request.text(), listRevisionsSchema);
  const file = state.files[accountId];
  if (!file) return createLookupErrorResponse('not_found');
  const versions = file.versions.slice(file.versions.findIndex(({ rev }) => rev === beforeRev) + 1);
  return createJsonResponse({
    is_deleted: file.isDeleted,
    entries: versions.slice(0, limit).map(createMetadata),
    has_more: versions.length > limit,
  });
}
