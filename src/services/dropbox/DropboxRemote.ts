import { z } from 'zod';
import { DROPBOX_API_URL, DROPBOX_CONTENT_URL, DROPBOX_FILE_PATH } from '../../config/dropbox';
import type { RevisionPage } from '../../domain/backup/backup';
import { parseTimestamp } from '../../domain/records/timestamps';
import { SyncError } from '../sync/SyncError';
import type { RemoteFile, SyncRemote } from '../sync/SyncProvider';
import type { DropboxAccount } from './DropboxAccount';
import {
  assertSuccess,
  decodeBody,
  getErrorTag,
  parseJson,
  parseResult,
  type DropboxResponse,
} from './dropboxResponse';

const REVISION_PAGE_SIZE = 25;

const metadataSchema = z.object({ rev: z.string(), size: z.number(), server_modified: z.string() });
/** The metadata of a directory has no `rev`. */
const entrySchema = metadataSchema.partial();
const revisionListSchema = z.object({ entries: z.array(metadataSchema), has_more: z.boolean() });

function isNotFound(response: DropboxResponse): boolean {
  return getErrorTag(response) === 'path/not_found';
}

/** Implements `SyncRemote` with the file routes of the Dropbox API. */
export class DropboxRemote implements SyncRemote {
  constructor(private readonly account: DropboxAccount) {}

  get(): Promise<RemoteFile | null> {
    return this.downloadFile(DROPBOX_FILE_PATH);
  }

  async put(text: string, rev: string | null): Promise<string | null> {
    const argument = {
      path: DROPBOX_FILE_PATH,
      mode: rev === null ? 'add' : { '.tag': 'update', update: rev },
      autorename: false,
      mute: true,
      strict_conflict: true,
    };
    const response = await this.account.sendAuthorizedRequest({
      url: `${DROPBOX_CONTENT_URL}/2/files/upload`,
      headers: { 'Content-Type': 'application/octet-stream', 'Dropbox-API-Arg': JSON.stringify(argument) },
      body: text,
    });
    const errorTag = getErrorTag(response);
    if (errorTag === 'path/conflict/file') return null;
    if (errorTag.endsWith('insufficient_space')) throw new SyncError('storageFull', `Upload failed with ${errorTag}`);
    return parseResult(response, metadataSchema).rev;
  }

  async getLatestRev(): Promise<string | null> {
    const response = await this.callRoute('get_metadata', { path: DROPBOX_FILE_PATH });
    return isNotFound(response) ? null : (parseResult(response, entrySchema).rev ?? null);
  }

  async listRevisions(beforeRev?: string): Promise<RevisionPage> {
    const argument = { path: DROPBOX_FILE_PATH, mode: 'path', limit: REVISION_PAGE_SIZE, before_rev: beforeRev };
    const response = await this.callRoute('list_revisions', argument);
    if (isNotFound(response)) return { revisions: [], hasMore: false };
    const result = parseResult(response, revisionListSchema);
    const revisions = result.entries.map((entry) => ({
      rev: entry.rev,
      createdAt: parseTimestamp(entry.server_modified),
      byteCount: entry.size,
    }));
    return { revisions, hasMore: result.has_more };
  }

  getRevision(rev: string): Promise<RemoteFile | null> {
    return this.downloadFile(`rev:${rev}`);
  }

  private callRoute(route: string, argument: object): Promise<DropboxResponse> {
    return this.account.sendAuthorizedRequest({
      url: `${DROPBOX_API_URL}/2/files/${route}`,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(argument),
    });
  }

  private async downloadFile(path: string): Promise<RemoteFile | null> {
    const response = await this.account.sendAuthorizedRequest({
      url: `${DROPBOX_CONTENT_URL}/2/files/download`,
      headers: { 'Dropbox-API-Arg': JSON.stringify({ path }) },
    });
    if (isNotFound(response)) return null;
    assertSuccess(response);
    const metadata = parseJson(response.headers.get('Dropbox-API-Result') ?? '', metadataSchema);
    // Android reports a truncated body as a success. It must not be mistaken for a corrupt file.
    if (metadata?.size !== response.body.byteLength) {
      throw new SyncError('offline', `Downloaded ${response.body.byteLength} bytes; expected ${metadata?.size}`);
    }
    return { text: decodeBody(response), rev: metadata.rev };
  }
}
