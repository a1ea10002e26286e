import type { ReactElement } from 'react';
import { useSetting } from '../../hooks/common/useSetting';
import { SwitchRow } from '../common/SwitchRow';

export function HighlightOpenRow({ detail }: { detail?: string }): ReactElement {
  const [highlightOpen, setHighlightOpen] = useSetting('highlightOpen');
  return (
    <SwitchRow
      icon="account-search-outline"
      label="Highlight open positions"
      detail={detail}
      isOn={highlightOpen}
      onChange={setHighlightOpen}
    />
  );
}
