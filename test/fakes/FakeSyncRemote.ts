import type { SyncErrorCode } from '../../src/domain/sync/syncState';
import { SyncError } from '../../src/services/sync/SyncError';
import type { RemoteFile, SyncRemote } from '../../src/services/sync/SyncProvider';
import { NOW } from '../builders/edits';

/** Keeps the versions of one document in memory. Devices share it by passing the same `versions`. */
export class FakeSyncRemote implements SyncRemote {
  /** Fails every request: `unauthorized` stands for a 401, and `offline` for a timeout. */
  failure: SyncErrorCode | null = null;
  /** The number of upcoming uploads that are rejected as stale. */
  forcedConflictCount = 0;
  /** Makes an upload time out after it has been stored. */
  losesUploadResponse = false;
  /** Runs while a request is in flight, before the remote handles it. */
  onRequest: (method: keyof SyncRemote) => Promise<unknown> | undefined = () => undefined;
  readonly requests: (keyof SyncRemote)[] = [];

  /** `versions` is ordered oldest first. */
  constructor(readonly versions: RemoteFile[] = []) {}

  /** Stores a version without a request, as another device would. */
  writeFile(text: string) {
    const rev = (this.versions.length + 1).toString(16).padStart(9, '0');
    this.versions.push({ text, rev });
    return rev;
  }

  async get() {
    await this.receiveRequest('get');
    return this.versions.at(-1) ?? null;
  }

  async put(text: string, rev: string | null) {
    await this.receiveRequest('put');
    if (this.forcedConflictCount > 0) {
      this.forcedConflictCount -= 1;
      return null;
    }
    if (rev !== (this.versions.at(-1)?.rev ?? null)) return null;
    const newRev = this.writeFile(text);
    if (this.losesUploadResponse) throw new SyncError('offline', 'Injected loss of the upload response');
    return newRev;
  }

  async getLatestRev() {
    await this.receiveRequest('getLatestRev');
    return this.versions.at(-1)?.rev ?? null;
  }

  async listRevisions() {
    await this.receiveRequest('listRevisions');
    const revisions = this.versions.map(({ rev, text }) => ({ rev, createdAt: NOW, byteCount: text.length }));
    return { revisions: revisions.reverse(), hasMore: false };
  }

  async getRevision(rev: string) {
    await this.receiveRequest('getRevision');
    return this.versions.find((version) => version.rev === rev) ?? null;
  }

  private async receiveRequest(method: keyof SyncRemote) {
    this.requests.push(method);
    await this.onRequest(method);
    if (this.failure) throw new SyncError(this.failure, `Injected failure of ${method}`);
  }
}
