import { useState } from 'react';
import { listOrganizationSummaries, type OrganizationSummary } from '../../domain/records/organizationSummary';
import type { OrganizationKind } from '../../domain/records/schemas';
import { useScreenDataset } from '../common/useScreenDataset';

export type KindFilter = OrganizationKind | 'all';

interface OrganizationList {
  hasOrganizations: boolean;
  /** The organizations that match `kindFilter`. */
  summaries: readonly OrganizationSummary[];
  kindFilter: KindFilter;
  setKindFilter: (kindFilter: KindFilter) => void;
}

export function useOrganizationList(): OrganizationList {
  const allSummaries = listOrganizationSummaries(useScreenDataset());
  const [kindFilter, setKindFilter] = useState<KindFilter>('all');
  return {
    hasOrganizations: allSummaries.length > 0,
    summaries: allSummaries.filter(({ organization }) => kindFilter === 'all' || organization.kind === kindFilter),
    kindFilter,
    setKindFilter,
  };
}
