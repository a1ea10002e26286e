import type { ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';

const TEXT_BY_CAUSE = {
  database: {
    title: "Couldn't open your charts",
    message:
      'Nothing has been deleted. Check that your phone has free space and that Branchline is up to date, then try again.',
  },
  screen: {
    title: 'Something went wrong',
    message: "This screen couldn't be shown. Everything you saved is still on this phone.",
  },
};

interface RecoveryScreenProps {
  cause: keyof typeof TEXT_BY_CAUSE;
  onRetry: () => void;
}

export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactElement {
  return (
    <Screen header={null}>
      <EmptyState graphic="alert-circle-outline" tone="warning" {...TEXT_BY_CAUSE[cause]}>
        <Button label="Retry" icon="refresh" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
