import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { PositionTree } from '../../domain/records/positionTree';
import { getTree, resolveDataset, type PeopleById, type ResolvedDataset } from '../../domain/records/resolveDataset';
import type { Organization } from '../../domain/records/schemas';
import { useSession } from './useSession';

/** Subscribes to a part of the resolved dataset. `select` must return an existing value, not a new object. */
export function useDataset<Selection>(select: (resolved: ResolvedDataset) => Selection): Selection {
  return useStore(useSession().store.state, ({ dataset }) => select(resolveDataset(dataset)));
}

export interface OrganizationData {
  /** `undefined` once the organization is deleted, which a sync can do at any time. */
  organization: Organization | undefined;
  tree: PositionTree;
  people: PeopleById;
}

export function useOrganizationData(organizationId: string): OrganizationData {
  return useDataset(
    useShallow((resolved) => ({
      organization: resolved.organizations.get(organizationId),
      tree: getTree(resolved, organizationId),
      people: resolved.people,
    })),
  );
}
