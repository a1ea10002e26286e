import { ChangeSetBuilder } from '../editing/ChangeSetBuilder';
import type { EditContext, EditResult } from '../editing/edit';
import type { Dataset } from '../records/dataset';
import { resolveDataset } from '../records/resolveDataset';
import type { ContactCandidate } from './contactCandidates';
import { formatContactId, ImportedContactIndex } from './ImportedContactIndex';

interface ImportContactsInput {
  candidates: readonly ContactCandidate[];
  installationId: string;
}

/** Creates a person for each of `candidates` that duplicates neither a live person nor an earlier candidate. */
export function importContacts(
  dataset: Dataset,
  { candidates, installationId }: ImportContactsInput,
  { now, createId }: EditContext,
): EditResult<{ importedCount: number; skippedCount: number }> {
  const importedContacts = new ImportedContactIndex(resolveDataset(dataset).people, installationId);
  const builder = new ChangeSetBuilder(dataset, now);
  for (const candidate of candidates) {
    if (importedContacts.hasContact(candidate)) continue;
    const { firstName, lastName, email, phone } = candidate;
    const contactId = formatContactId(installationId, candidate.id);
    const person = { id: createId(), firstName, lastName, email, phone, jobNote: '', contactId };
    builder.people.insert(person);
    importedContacts.addPerson(person);
  }
  const changeSet = builder.build();
  const importedCount = changeSet.people.length;
  return { ok: true, changeSet, importedCount, skippedCount: candidates.length - importedCount };
}
