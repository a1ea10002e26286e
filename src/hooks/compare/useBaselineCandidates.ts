import { useStore } from 'zustand';
import { listOrganizationSummaries, type OrganizationSummary } from '../../domain/records/organizationSummary';
import type { Organization } from '../../domain/records/schemas';
import { useOrganizationData } from '../common/useDataset';
import { useSession } from '../common/useSession';

interface BaselineCandidates {
  organization: Organization | undefined;
  /** The other organizations: the source first, then the most recently edited. */
  candidates: readonly OrganizationSummary[];
}

export function useBaselineCandidates(organizationId: string): BaselineCandidates {
  const { organization } = useOrganizationData(organizationId);
  const summaries = useStore(useSession().store.state, ({ dataset }) => listOrganizationSummaries(dataset));
  const getRank = (summary: OrganizationSummary): number =>
    summary.organization.id === organization?.sourceOrgId ? 0 : 1;
  const candidates = summaries
    .filter((summary) => summary.organization.id !== organizationId)
    .sort((left, right) => getRank(left) - getRank(right));
  return { organization, candidates };
}
