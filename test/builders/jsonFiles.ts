import { applyChangeSet } from '../../src/domain/editing/changeSet';
import { serializeBackup, serializeOrganizationJson } from '../../src/domain/export/jsonExport';
import { importRecords } from '../../src/domain/import/importRecords';
import { parseJsonImport } from '../../src/domain/import/parseJsonImport';
import type { Dataset } from '../../src/domain/records/dataset';
import { getTree, resolveDataset } from '../../src/domain/records/resolveDataset';
import { NOW } from './edits';
import { ORGANIZATION_ID } from './records';

export function exportBackup(dataset: Dataset) {
  return serializeBackup(resolveDataset(dataset));
}

export function exportWithoutNotes(dataset: Dataset, organizationId = ORGANIZATION_ID) {
  const resolved = resolveDataset(dataset);
  const organization = resolved.organizations.get(organizationId);
  if (!organization) throw new Error(`Organization ${organizationId} is not live`);
  const content = { organization, tree: getTree(resolved, organizationId), people: resolved.people };
  return serializeOrganizationJson(content, { includeNotes: false });
}

/** Throws if `text` is rejected. */
export function parseRecords(text: string) {
  const result = parseJsonImport(text);
  if (!result.ok) throw new Error(`Document was rejected with error ${result.error.code}`);
  return result.records;
}

export function importJson(dataset: Dataset, text: string) {
  return applyChangeSet(dataset, importRecords(dataset, parseRecords(text), NOW));
}
