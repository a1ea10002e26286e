import { z } from 'zod';
import { COLLECTION_NAMES, createDataset, type CollectionName, type Dataset } from './dataset';
import { organizationSchema, personSchema, positionSchema } from './schemas';

/** Version of the JSON format that the sync file, backups and exports share. */
export const SCHEMA_VERSION = 1;

export type DocumentError =
  | { code: 'invalidJson' | 'notADocument' | 'newerSchemaVersion' | 'unknownSchemaVersion' | 'duplicateId' }
  /** `path` locates the first invalid value, such as `['positions', 3, 'title']`. */
  | { code: 'invalidRecord'; path: readonly PropertyKey[] };

type DocumentResult<Output> = ({ ok: true } & Output) | { ok: false; error: DocumentError };
type DocumentRecords = Record<CollectionName, readonly { id: string }[]>;

const headerSchema = z.object({ schemaVersion: z.number() });

const recordListsSchema = z.object({
  organizations: z.array(organizationSchema),
  positions: z.array(positionSchema),
  people: z.array(personSchema),
});

function hasDuplicateId(records: readonly { id: string }[]): boolean {
  return new Set(records.map(({ id }) => id)).size < records.length;
}

/** Parses `text`, checks its `schemaVersion` and validates its records with `schema`. */
export function parseDocumentRecords<Records extends DocumentRecords>(
  text: string,
  schema: z.ZodType<Records>,
): DocumentResult<{ records: Records }> {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { ok: false, error: { code: 'invalidJson' } };
  }

  const header = headerSchema.safeParse(json);
  if (!header.success) return { ok: false, error: { code: 'notADocument' } };
  if (header.data.schemaVersion > SCHEMA_VERSION) return { ok: false, error: { code: 'newerSchemaVersion' } };
  if (header.data.schemaVersion !== SCHEMA_VERSION) return { ok: false, error: { code: 'unknownSchemaVersion' } };

  const { success, data, error } = schema.safeParse(json);
  if (!success) return { ok: false, error: { code: 'invalidRecord', path: error.issues[0]?.path ?? [] } };
  if (COLLECTION_NAMES.some((name) => hasDuplicateId(data[name]))) return { ok: false, error: { code: 'duplicateId' } };
  return { ok: true, records: data };
}

/** Parses a document of complete records. Cycles and dangling references are accepted, as a merge can produce them. */
export function parseDocument(text: string): DocumentResult<{ dataset: Dataset }> {
  const result = parseDocumentRecords(text, recordListsSchema);
  return result.ok ? { ok: true, dataset: createDataset(result.records) } : result;
}

export function serializeDocument({ organizations, positions, people }: DocumentRecords): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, organizations, positions, people });
}
