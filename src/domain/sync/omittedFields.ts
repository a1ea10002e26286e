import { applyChangeSet } from '../editing/changeSet';
import { ChangeSetBuilder, type CollectionWriter } from '../editing/ChangeSetBuilder';
import type { ImportedRecords } from '../import/parseJsonImport';
import type { Dataset } from '../records/dataset';
import type { DatasetRecord } from '../records/schemas';

type PrivateKey = 'notes' | 'jobNote' | 'contactId';

/**
 * For each private key, the ids of the records that came from a file without that key. Their empty value means
 * "unknown" and not "cleared", so it must not replace the value that another device holds.
 */
export type OmittedFields = Readonly<Record<PrivateKey, readonly string[]>>;

export const NO_OMITTED_FIELDS: OmittedFields = { notes: [], jobNote: [], contactId: [] };

/** Adds to `omitted` the ids of the `records` that lack a private key and have no live version in `dataset`. */
export function addOmittedFields(omitted: OmittedFields, records: ImportedRecords, dataset: Dataset): OmittedFields {
  function listOmittedIds(collection: 'positions' | 'people', key: PrivateKey): string[] {
    const ids = new Set(omitted[key]);
    for (const record of records[collection]) {
      const local = dataset[collection].get(record.id);
      if (!(key in record) && (!local || local.deleted)) ids.add(record.id);
    }
    return [...ids];
  }
  return {
    notes: listOmittedIds('positions', 'notes'),
    jobNote: listOmittedIds('people', 'jobNote'),
    contactId: listOmittedIds('people', 'contactId'),
  };
}

/** Removes from `omitted` the fields that have a value in `dataset`, so that clearing one later counts as an edit. */
export function removeKnownFields(omitted: OmittedFields, { positions, people }: Dataset): OmittedFields {
  return {
    notes: omitted.notes.filter((id) => !positions.get(id)?.notes),
    jobNote: omitted.jobNote.filter((id) => !people.get(id)?.jobNote),
    contactId: omitted.contactId.filter((id) => !people.get(id)?.contactId),
  };
}

/** A draft that was copied from positions with omitted notes needs those notes too, or applying it would erase them. */
function fillNotesOfCopies(builder: ChangeSetBuilder, merged: Dataset, remote: Dataset, omitted: OmittedFields): void {
  const notesById = new Map(omitted.notes.map((id) => [id, remote.positions.get(id)?.notes]));
  // A copy is stored after its source, so one pass also reaches a draft of a draft.
  for (const { id, sourcePositionId, notes, deleted } of merged.positions.values()) {
    const sourceNotes = sourcePositionId && notesById.get(sourcePositionId);
    if (!sourceNotes || notes !== '' || deleted || remote.positions.has(id)) continue;
    builder.positions.updateAutomatically(id, { notes: sourceNotes });
    notesById.set(id, sourceNotes);
  }
}

/** Returns `merged` with the value from `remote` in each field of `omitted` that is still empty. */
export function fillFieldsFromRemote(merged: Dataset, remote: Dataset, omitted: OmittedFields, now: number): Dataset {
  function copyRemoteValues<Item extends DatasetRecord>(
    writer: CollectionWriter<Item>,
    records: ReadonlyMap<string, Item>,
    remoteRecords: ReadonlyMap<string, Item>,
    key: PrivateKey & keyof Item,
  ): void {
    for (const id of omitted[key]) {
      const record = records.get(id);
      const value = remoteRecords.get(id)?.[key];
      if (value && record && !record.deleted && !record[key]) {
        writer.updateAutomatically(id, { [key]: value } as Partial<Item>);
      }
    }
  }
  const builder = new ChangeSetBuilder(merged, now);
  copyRemoteValues(builder.positions, merged.positions, remote.positions, 'notes');
  copyRemoteValues(builder.people, merged.people, remote.people, 'jobNote');
  copyRemoteValues(builder.people, merged.people, remote.people, 'contactId');
  fillNotesOfCopies(builder, merged, remote, omitted);
  return applyChangeSet(merged, builder.build());
}
