import type { ChangeKind } from './listChanges';

/** How each kind of change is named and colored, on screen and in print. `markLabel` has to fit on a card. */
export const CHANGE_KIND_DISPLAY = {
  moved: { label: 'Moved', markLabel: 'Moved', icon: 'swap-vertical', tone: 'info' },
  added: { label: 'Added', markLabel: 'Added', icon: 'plus', tone: 'accent' },
  removed: { label: 'Removed', markLabel: 'Removed', icon: 'minus', tone: 'danger' },
  renamed: { label: 'Renamed', markLabel: 'Renamed', icon: 'pencil-outline', tone: 'warning' },
  departmentChanged: { label: 'Department changed', markLabel: 'Department', icon: 'domain', tone: 'warning' },
  reassigned: { label: 'Reassigned', markLabel: 'Reassigned', icon: 'account-switch-outline', tone: 'draft' },
} as const satisfies Record<ChangeKind, object>;

export type ChangeTone = (typeof CHANGE_KIND_DISPLAY)[ChangeKind]['tone'];
