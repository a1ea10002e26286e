import type { ReactElement } from 'react';
import { useSetting } from '../../hooks/common/useSetting';
import { Banner } from '../common/Banner';

/** Teaches long-press drag until the user dismisses it. */
export function DragHint(): ReactElement | null {
  const [isDismissed, setIsDismissed] = useSetting('isDragHintDismissed');
  if (isDismissed) return null;
  return (
    <Banner
      isFlush
      tone="info"
      icon="gesture-tap-hold"
      message="Touch and hold a card, then drag it onto its new manager."
      action={{ label: 'Got it', onPress: () => setIsDismissed(true) }}
    />
  );
}
