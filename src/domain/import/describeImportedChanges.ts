import type { ChangeSet, RecordChange } from '../editing/changeSet';
import { hasSameContent } from '../records/recordContent';
import { formatRecordCounts } from '../records/recordCounts';
import type { DatasetRecord } from '../records/schemas';

type ChangeFilter = (change: RecordChange<DatasetRecord>) => boolean;

const isAddition: ChangeFilter = ({ before }) => !before || before.deleted;
const isUpdate: ChangeFilter = ({ before, after }) =>
  before !== null && after !== null && !before.deleted && !hasSameContent(before, after);

/** Returns a sentence such as `Added 2 positions and 1 person.`, or an empty string if no change passes `filter`. */
function describeChanges(verb: string, changeSet: ChangeSet, filter: ChangeFilter): string {
  const counts = formatRecordCounts({
    organizations: changeSet.organizations.filter(filter).length,
    positions: changeSet.positions.filter(filter).length,
    people: changeSet.people.filter(filter).length,
  });
  return counts === '' ? '' : `${verb} ${counts}.`;
}

/** Tells the user what the JSON import that committed `changeSet` added and updated. */
export function describeImportedChanges(changeSet: ChangeSet): { title: string; message: string } {
  const sentences = [describeChanges('Added', changeSet, isAddition), describeChanges('Updated', changeSet, isUpdate)];
  const message = sentences.join(' ').trim();
  if (message !== '') return { title: 'Import complete', message };
  return {
    title: 'Nothing new to import',
    message: 'You already have everything in this file, or a newer version of it.',
  };
}
