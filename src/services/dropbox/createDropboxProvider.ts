import type { SyncProvider } from '../sync/SyncProvider';
import { DropboxAccount, type DropboxAccountOptions } from './DropboxAccount';
import { DropboxHttpClient, type Fetch } from './DropboxHttpClient';
import { DropboxRemote } from './DropboxRemote';

export function createDropboxProvider({ fetch, ...options }: DropboxAccountOptions & { fetch: Fetch }): SyncProvider {
  const account = new DropboxAccount(new DropboxHttpClient(fetch), options);
  return { account, remote: new DropboxRemote(account) };
}
