import { serializeDocument } from '../records/document';
import { listSubtree, type PositionTree } from '../records/positionTree';
import { getHolder, type PeopleById, type ResolvedDataset } from '../records/resolveDataset';
import type { DatasetRecord, Organization } from '../records/schemas';
import { getExportTimestamp } from '../records/timestamps';

/** One organization as exports and PDFs read it. `people` may include people who hold no position in `tree`. */
export interface OrganizationContent {
  organization: Organization;
  tree: PositionTree;
  people: PeopleById;
}

function omitPrivateFields<Item extends DatasetRecord>(record: Item, keys: readonly (keyof Item)[]): { id: string } {
  const partialRecord = { ...record, updatedAt: getExportTimestamp(record.updatedAt) };
  for (const key of keys) delete partialRecord[key];
  return partialRecord;
}

/** Returns the document of one organization and the people who hold its positions. It never contains a `contactId`. */
export function serializeOrganizationJson(
  { organization, tree, people }: OrganizationContent,
  { includeNotes }: { includeNotes: boolean },
): string {
  const positions = listSubtree(tree, null);
  const holders = new Set(positions.flatMap((position) => getHolder(people, position) ?? []));
  return serializeDocument({
    organizations: [organization],
    positions: includeNotes ? positions : positions.map((position) => omitPrivateFields(position, ['notes'])),
    people: Array.from(holders, (person) =>
      omitPrivateFields(person, includeNotes ? ['contactId'] : ['contactId', 'jobNote']),
    ),
  });
}

/** Returns the document of every live record, with all fields. */
export function serializeBackup({ organizations, trees, people }: ResolvedDataset): string {
  return serializeDocument({
    organizations: [...organizations.values()],
    positions: [...trees.values()].flatMap((tree) => listSubtree(tree, null)),
    people: [...people.values()],
  });
}
