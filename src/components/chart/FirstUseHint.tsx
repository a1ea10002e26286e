import type { ReactElement } from 'react';
import { useSetting } from '../../hooks/common/useSetting';
import { Banner } from '../common/Banner';

/** Teaches how to add a subordinate and then long-press drag, until the user dismisses the drag hint. */
export function FirstUseHint({ positionCount }: { positionCount: number }): ReactElement | null {
  const [isDismissed, setIsDismissed] = useSetting('isDragHintDismissed');
  if (isDismissed) return null;
  if (positionCount === 1) {
    return (
      <Banner
        isPinned
        tone="info"
        icon="gesture-tap"
        message="Tap the card to edit it or to add the positions that report to it."
      />
    );
  }
  return (
    <Banner
      isPinned
      tone="info"
      icon="gesture-tap-hold"
      message="Touch and hold a card, then drag it onto its new manager."
      action={{ label: 'Got it', onPress: () => setIsDismissed(true) }}
    />
  );
}
