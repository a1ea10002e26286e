import type { OrganizationContent } from '../../src/domain/export/jsonExport';
import type { RecordLists } from '../../src/domain/records/dataset';
import { getTree, resolveDataset } from '../../src/domain/records/resolveDataset';
import { buildDataset } from './records';

/** Returns the content of the first organization of `records`, which defaults to "Acme". */
export function buildOrganizationContent(records: Partial<RecordLists>): OrganizationContent {
  const resolved = resolveDataset(buildDataset(records));
  const [organization] = resolved.organizations.values();
  if (!organization) throw new Error('records.organizations has no live organization');
  return { organization, tree: getTree(resolved, organization.id), people: resolved.people };
}
