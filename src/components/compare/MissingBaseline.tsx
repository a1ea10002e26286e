import type { ReactElement } from 'react';
import type { MissingBaselineReason } from '../../hooks/compare/useComparison';
import { EmptyState } from '../common/EmptyState';
import { CompareWithButton } from './CompareWithButton';

const REASON_TEXTS: Record<MissingBaselineReason, { title: string; message: string }> = {
  noSource: {
    title: 'Choose what to compare with',
    message: "This draft wasn't copied from another organization, so positions are matched by title and department.",
  },
  sourceDeleted: {
    title: 'The original was deleted',
    message: 'You can keep working on this draft, or compare it with another organization.',
  },
  baselineDeleted: {
    title: 'The other organization was deleted',
    message: 'Choose another one to compare with.',
  },
};

interface MissingBaselineProps {
  organizationId: string;
  reason: MissingBaselineReason;
}

export function MissingBaseline({ organizationId, reason }: MissingBaselineProps): ReactElement {
  return (
    <EmptyState graphic="compare-horizontal" tone="draft" {...REASON_TEXTS[reason]}>
      <CompareWithButton organizationId={organizationId} variant="primary" />
    </EmptyState>
  );
}
