import type { AccessibilityActionInfo } from 'react-native';

/** Returns the screen reader action that toggles a view with `aria-expanded`. Android's system actions use these names. */
export function getExpansionAction(isExpanded: boolean): AccessibilityActionInfo {
  return isExpanded ? { name: 'collapse', label: 'Collapse' } : { name: 'expand', label: 'Expand' };
}
