import { useState } from 'react';
import { useStore } from 'zustand';
import { listOrganizationSummaries, type OrganizationSummary } from '../../domain/records/organizationSummary';
import type { OrganizationKind } from '../../domain/records/schemas';
import { useSession } from '../common/useSession';

export type KindFilter = OrganizationKind | 'all';

interface OrganizationList {
  hasOrganizations: boolean;
  /** The organizations that match `kindFilter`. */
  summaries: readonly OrganizationSummary[];
  kindFilter: KindFilter;
  setKindFilter: (kindFilter: KindFilter) => void;
}

export function useOrganizationList(): OrganizationList {
  const allSummaries = useStore(useSession().store.state, ({ dataset }) => listOrganizationSummaries(dataset));
  const [kindFilter, setKindFilter] = useState<KindFilter>('all');
  return {
    hasOrganizations: allSummaries.length > 0,
    summaries: allSummaries.filter(({ organization }) => kindFilter === 'all' || organization.kind === kindFilter),
    kindFilter,
    setKindFilter,
  };
}
