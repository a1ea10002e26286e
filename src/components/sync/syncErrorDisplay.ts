import type { SyncErrorCode } from '../../domain/sync/syncState';
import type { SyncActionName } from '../../hooks/sync/useSyncActions';
import type { IconName } from '../common/Icon';

interface SyncErrorDisplay {
  tone: 'warning' | 'danger';
  icon: IconName;
  /** Fits on one line of the Organizations header. */
  summary: string;
  message: string;
  /** Absent where "Sync now" is the only action that the app can offer. */
  action?: { label: string; name: SyncActionName };
}

export const SYNC_ERROR_DISPLAY: Record<SyncErrorCode, SyncErrorDisplay> = {
  offline: {
    tone: 'warning',
    icon: 'cloud-off-outline',
    summary: 'Offline – will sync later',
    message: 'Offline – will sync later',
  },
  serviceUnavailable: {
    tone: 'warning',
    icon: 'cloud-clock-outline',
    summary: 'Dropbox is busy',
    message: 'Dropbox is busy – will sync later',
  },
  unauthorized: {
    tone: 'danger',
    icon: 'lock-outline',
    summary: 'Reconnect Dropbox',
    message: 'Dropbox has signed you out. Reconnect to keep syncing.',
    action: { label: 'Reconnect', name: 'connect' },
  },
  storageFull: {
    tone: 'danger',
    icon: 'cloud-alert-outline',
    summary: 'Dropbox is full',
    message: 'Your Dropbox is full. Free up some space there, then tap Sync now.',
  },
  newerSchemaVersion: {
    tone: 'danger',
    icon: 'cellphone-arrow-down',
    summary: 'Update the app to sync',
    message: 'Another device uses a newer version of Branchline. Update this app to keep syncing.',
  },
  requestRejected: {
    tone: 'danger',
    icon: 'cloud-alert-outline',
    summary: "Couldn't sync",
    message: 'Dropbox refused to sync. Check that your account allows Branchline, then tap Sync now.',
  },
  localFailure: {
    tone: 'danger',
    icon: 'alert-circle-outline',
    summary: "Couldn't sync",
    message: "Couldn't finish syncing. Check that your phone has free space, then tap Sync now.",
  },
  unreadableRemote: {
    tone: 'warning',
    icon: 'file-alert-outline',
    summary: 'Sync needs your decision',
    message: "Branchline's file in Dropbox is damaged. Everything on this phone is safe.",
    action: { label: 'Replace', name: 'replaceRemoteFile' },
  },
  differentAccount: {
    tone: 'warning',
    icon: 'account-switch-outline',
    summary: 'Sync needs your decision',
    message: 'This is a different Dropbox account, and it already has Branchline data.',
    action: { label: 'Decide', name: 'resolveAccountConflict' },
  },
};
