import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';
import { compareOrganizations, type Comparison } from '../../domain/compare/compareOrganizations';
import { isDraftOf } from '../../domain/compare/draftSources';
import type { Dataset } from '../../domain/records/dataset';
import { resolveDataset } from '../../domain/records/resolveDataset';
import type { Organization } from '../../domain/records/schemas';
import { useSession } from '../common/useSession';

export type MissingBaselineReason = 'noSource' | 'sourceDeleted' | 'baselineDeleted';

type ComparisonState =
  | { status: 'loading' | 'organizationDeleted' }
  | { status: 'missingBaseline'; organization: Organization; reason: MissingBaselineReason }
  | { status: 'ready'; comparison: Comparison; canApply: boolean };

function getComparisonState(dataset: Dataset, organizationId: string, selectedId?: string): ComparisonState {
  const organization = resolveDataset(dataset).organizations.get(organizationId);
  if (!organization) return { status: 'organizationDeleted' };
  const baselineId = selectedId ?? organization.sourceOrgId;
  if (baselineId === null) return { status: 'missingBaseline', organization, reason: 'noSource' };
  const comparison = compareOrganizations(dataset, { baselineId, organizationId });
  if (!comparison) {
    const reason = baselineId === organization.sourceOrgId ? 'sourceDeleted' : 'baselineDeleted';
    return { status: 'missingBaseline', organization, reason };
  }
  const canApply = !comparison.isIdentical && isDraftOf(dataset, organization, baselineId);
  return { status: 'ready', comparison, canApply };
}

/** Compares `organizationId` with `baselineId`, which defaults to its source. The first render is `loading`. */
export function useComparison(organizationId: string, baselineId: string | undefined): ComparisonState {
  const currentDataset = useStore(useSession().store.state, (state) => state.dataset);
  const dataset = useDeferredValue<Dataset | null>(currentDataset, null);
  return useMemo(
    () => (dataset ? getComparisonState(dataset, organizationId, baselineId) : { status: 'loading' }),
    [dataset, organizationId, baselineId],
  );
}
