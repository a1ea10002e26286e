import { z } from 'zod';
import { indexById } from '../../utils/collections';
import { parseDocumentRecords } from '../records/document';
import { resolveParentIds } from '../records/resolveParentIds';
import {
  hasNameUnlessDeleted,
  MISSING_NAME_ISSUE,
  organizationSchema,
  personFieldsSchema,
  positionSchema,
} from '../records/schemas';
import type { ImportError, ImportResult } from './importErrors';

// An export for other people omits the private keys `notes`, `jobNote` and `contactId`.
const importedPositionSchema = positionSchema.partial({ notes: true });
const importedPersonSchema = personFieldsSchema
  .partial({ jobNote: true, contactId: true })
  .refine(hasNameUnlessDeleted, MISSING_NAME_ISSUE);

const importedRecordsSchema = z.object({
  organizations: z.array(organizationSchema).readonly(),
  positions: z.array(importedPositionSchema).readonly(),
  people: z.array(importedPersonSchema).readonly(),
});

export type ImportedRecords = z.infer<typeof importedRecordsSchema>;

/** Returns the first reason why the live positions in `records` are not a forest in each organization. */
function findStructureError(records: ImportedRecords): ImportError | null {
  const organizationsById = indexById(records.organizations);
  const positionsById = indexById(records.positions);
  const resolvedParentIds = resolveParentIds(records.positions.map((position) => ({ notes: '', ...position })));
  for (const { id, orgId, parentId, title, deleted } of records.positions) {
    if (deleted) continue;
    if (!organizationsById.has(orgId)) return { code: 'missingOrganization', title };
    if (parentId === null) continue;
    const parent = positionsById.get(parentId);
    if (parent?.orgId !== orgId) return { code: 'foreignParent', title };
    // A position with a live parent resolves to a root only where a cycle is broken.
    if (!parent.deleted && resolvedParentIds.get(id) === null) return { code: 'cycle', title };
  }
  return null;
}

/** Parses an export or backup. Unlike `parseDocument`, it accepts omitted private keys and rejects an invalid tree. */
export function parseJsonImport(text: string): ImportResult<{ records: ImportedRecords }> {
  const result = parseDocumentRecords(text, importedRecordsSchema);
  if (!result.ok) return result;
  const error = findStructureError(result.records);
  return error ? { ok: false, error } : result;
}
