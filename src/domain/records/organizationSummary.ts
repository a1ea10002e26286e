import { compareStrings } from '../../utils/collections';
import { memoizeByIdentity } from '../../utils/memoize';
import type { Dataset } from './dataset';
import type { PositionTree } from './positionTree';
import { getTree, resolveDataset } from './resolveDataset';
import type { Organization } from './schemas';
import { parseTimestamp } from './timestamps';

export interface OrganizationSummary {
  organization: Organization;
  tree: PositionTree;
  /** The organization that this one was copied from, unless it has been deleted. */
  source: Organization | undefined;
  /** The newest `updatedAt` of the organization and its positions, deleted ones included, in milliseconds. */
  lastEditedAt: number;
}

function getPositionEditTimes(dataset: Dataset): Map<string, number> {
  const timesByOrgId = new Map<string, number>();
  for (const { orgId, updatedAt } of dataset.positions.values()) {
    timesByOrgId.set(orgId, Math.max(timesByOrgId.get(orgId) ?? 0, parseTimestamp(updatedAt)));
  }
  return timesByOrgId;
}

/** Lists the live organizations, most recently edited first. */
export const listOrganizationSummaries = memoizeByIdentity((dataset: Dataset): readonly OrganizationSummary[] => {
  const resolved = resolveDataset(dataset);
  const positionEditTimes = getPositionEditTimes(dataset);
  const summaries = Array.from(resolved.organizations.values(), (organization) => ({
    organization,
    tree: getTree(resolved, organization.id),
    source: organization.sourceOrgId === null ? undefined : resolved.organizations.get(organization.sourceOrgId),
    lastEditedAt: Math.max(parseTimestamp(organization.updatedAt), positionEditTimes.get(organization.id) ?? 0),
  }));
  return summaries.sort(
    (left, right) =>
      right.lastEditedAt - left.lastEditedAt || compareStrings(left.organization.name, right.organization.name),
  );
});
