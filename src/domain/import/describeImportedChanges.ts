import type { ChangeSet, RecordChange } from '../editing/changeSet';
import { hasSameContent } from '../records/recordContent';
import { formatRecordCounts } from '../records/recordCounts';
import type { DatasetRecord } from '../records/schemas';

type ChangeVerb = 'Added' | 'Updated';

function isAddition({ before }: RecordChange<DatasetRecord>): boolean {
  return !before || before.deleted;
}

/** Returns `null` for a change that the user cannot see. */
function getChangeVerb(
  change: RecordChange<DatasetRecord>,
  addedOrganizationIds: ReadonlySet<string>,
): ChangeVerb | null {
  const { before, after } = change;
  if (!after || after.deleted) return null;
  if (isAddition(change) || ('orgId' in after && addedOrganizationIds.has(after.orgId))) return 'Added';
  return before && hasSameContent(before, after) ? null : 'Updated';
}

/** Returns a sentence such as `Added 2 positions and 1 person.`, or an empty string if no change has `verb`. */
function describeChanges(verb: ChangeVerb, changeSet: ChangeSet): string {
  const addedOrganizationIds = new Set(changeSet.organizations.filter(isAddition).map(({ id }) => id));
  const hasVerb = (change: RecordChange<DatasetRecord>): boolean =>
    getChangeVerb(change, addedOrganizationIds) === verb;
  const counts = formatRecordCounts({
    organizations: changeSet.organizations.filter(hasVerb).length,
    positions: changeSet.positions.filter(hasVerb).length,
    people: changeSet.people.filter(hasVerb).length,
  });
  return counts === '' ? '' : `${verb} ${counts}.`;
}

/** Tells the user what the JSON import that committed `changeSet` added and updated. */
export function describeImportedChanges(changeSet: ChangeSet): { title: string; message: string } {
  const message = `${describeChanges('Added', changeSet)} ${describeChanges('Updated', changeSet)}`.trim();
  if (message !== '') return { title: 'Import complete', message };
  return {
    title: 'Nothing new to import',
    message: 'You already have everything in this file, or a newer version of it.',
  };
}
