import { useStore } from 'zustand';
import type { SyncState } from '../../domain/sync/syncState';
import { useSession } from '../common/useSession';

/** `isAvailable` is false in a build without a Dropbox app key. */
export function useSyncState(): SyncState & { isAvailable: boolean } {
  const { services, sync } = useSession();
  return { ...useStore(sync.state), isAvailable: services.syncProvider !== null };
}
