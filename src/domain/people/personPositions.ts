import { sortByKey } from '../../utils/collections';
import { foldText } from '../../utils/search';
import { listHeldPositions } from '../editing/assignment';
import type { ResolvedDataset } from '../records/resolveDataset';
import { organizationKindSchema, type Organization, type Position } from '../records/schemas';

export interface PersonPosition {
  position: Position;
  organization: Organization;
}

function getOrganizationSortKey({ kind, name }: Organization): string {
  return `${organizationKindSchema.options.indexOf(kind)} ${foldText(name)}`;
}

/** Lists the positions of `personId` in all organizations, ordered by organization kind, organization name and title. */
export function listPersonPositions(resolved: ResolvedDataset, personId: string): PersonPosition[] {
  return sortByKey(resolved.organizations.values(), getOrganizationSortKey).flatMap((organization) => {
    const positions = listHeldPositions(resolved, personId, organization.id);
    return sortByKey(positions, ({ title }) => foldText(title)).map((position) => ({ position, organization }));
  });
}
