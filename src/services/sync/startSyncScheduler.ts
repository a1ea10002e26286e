import { isTransientError } from '../../domain/sync/syncState';
import type { DeviceEvents } from '../device/deviceEvents';
import type { DatasetStore } from '../store/DatasetStore';
import type { SyncService } from './SyncService';

export const EDIT_DEBOUNCE_MS = 3000;
/** A timeout or a server error ends without a network event, so it is retried on a timer. */
export const RETRY_DELAY_MS = 60_000;

/**
 * Requests a sync now, after edits, on return to the foreground, when the network returns and after a transient error.
 * Returns a function that stops the scheduler.
 */
export function startSyncScheduler(sync: SyncService, store: DatasetStore, deviceEvents: DeviceEvents): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wasOnline = false;

  function startSync(): void {
    clearTimeout(timer);
    void sync.requestSync();
  }

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (sync.state.getState().connected) timer = setTimeout(startSync, delayMs);
  }

  const unsubscribeFunctions = [
    store.state.subscribe(({ editCount }, previous) => {
      if (editCount !== previous.editCount) scheduleSync(EDIT_DEBOUNCE_MS);
    }),
    sync.state.subscribe(({ status, lastError }, previous) => {
      const hasRoundEnded = previous.status === 'syncing' && status !== 'syncing';
      if (hasRoundEnded && isTransientError(lastError)) scheduleSync(RETRY_DELAY_MS);
    }),
    deviceEvents.subscribeToForeground(startSync),
    // Android repeats the event on each change of the network's capabilities.
    deviceEvents.subscribeToNetwork((isOnline) => {
      if (isOnline && !wasOnline) startSync();
      wasOnline = isOnline;
    }),
  ];
  startSync();

  return () => {
    clearTimeout(timer);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
