import { createHash } from 'node:crypto';
import { applyChangeSet } from '../../src/domain/editing/changeSet';
import { EDIT_ERROR_MESSAGES } from '../../src/domain/editing/editErrorMessages';
import { serializeOrganizationCsv } from '../../src/domain/export/csvExport';
import { serializeBackup, type OrganizationContent } from '../../src/domain/export/jsonExport';
import { describeImportError, type ImportResult } from '../../src/domain/import/importErrors';
import { fillOmittedKeys } from '../../src/domain/import/importRecords';
import { parseJsonImport, type ImportedRecords } from '../../src/domain/import/parseJsonImport';
import { isJsonFile, readFileText, type PickedFile } from '../../src/domain/import/readFileText';
import { getMappingWarning, hasTitleOrName } from '../../src/domain/import/spreadsheet/columnMapping';
import { parsePreview } from '../../src/domain/import/spreadsheet/importPreview';
import { importSpreadsheet, proposeOrganizationName } from '../../src/domain/import/spreadsheet/importSpreadsheet';
import { describeRowIssue } from '../../src/domain/import/spreadsheet/rowIssues';
import { mergeDatasets } from '../../src/domain/merge/mergeDatasets';
import { buildChartDocument } from '../../src/domain/print/chartDocument';
import { serializeHtml } from '../../src/domain/print/serializeHtml';
import { createDataset, type Dataset } from '../../src/domain/records/dataset';
import { getTree, resolveDataset, type ResolvedDataset } from '../../src/domain/records/resolveDataset';
import { formatCount } from '../../src/utils/text';
import { createRandom } from '../sample-data/random';

export const OUTPUT_FORMATS = ['json', 'csv', 'html'] as const;

interface ConvertOptions {
  format: (typeof OUTPUT_FORMATS)[number];
  /** Selects the organization to write as CSV or HTML, if the files hold several. */
  organizationName?: string;
  now: number;
  logWarning: (message: string) => void;
}

function unwrapResult<Output>(file: PickedFile, result: ImportResult<Output>): Output {
  if (!result.ok) throw new Error(`${file.name}: ${describeImportError(result.error)}`);
  return result;
}

function addSpreadsheet(
  dataset: Dataset,
  file: PickedFile,
  text: string,
  { now, logWarning }: ConvertOptions,
): Dataset {
  const { spreadsheet, options, plan } = unwrapResult(file, parsePreview(text, resolveDataset(dataset).people)).preview;
  const mappingWarning = getMappingWarning(options.mapping);
  if (!hasTitleOrName(options.mapping)) throw new Error(`${file.name}: ${mappingWarning}`);
  if (mappingWarning !== null) logWarning(`${file.name}: ${mappingWarning}`);
  if (plan.equalNameCount > 0) {
    logWarning(
      `${file.name}: Equal names without an email count as one person, in ${formatCount(plan.equalNameCount, 'row')}.`,
    );
  }
  for (const { label, detail } of plan.issues.map(describeRowIssue)) logWarning(`${file.name}: ${label}. ${detail}.`);

  // Ids are seeded by the content, so that converting the same chart twice gives output that can be diffed.
  const content = JSON.stringify([dataset.organizations.size, [...plan.tree.positions.values()], [...plan.newPeople]]);
  const { createId } = createRandom(createHash('sha256').update(content).digest().readUInt32BE());
  const name = proposeOrganizationName(file.name);
  const result = importSpreadsheet(dataset, { name, spreadsheet, options }, { now, createId });
  if (!result.ok) throw new Error(`${file.name}: ${EDIT_ERROR_MESSAGES[result.error]}`);
  return applyChangeSet(dataset, result.changeSet);
}

/** Returns how many of the three private keys a document omits. */
function countOmittedKeys({ positions, people }: ImportedRecords): number {
  return [
    positions.some(({ notes }) => notes === undefined),
    people.some(({ jobNote }) => jobNote === undefined),
    people.some(({ contactId }) => contactId === undefined),
  ].filter(Boolean).length;
}

/** Merges the most complete documents first, so that an omitted key keeps its value in any order of the files. */
function mergeDocuments(documents: readonly ImportedRecords[]): Dataset {
  return [...documents]
    .sort((left, right) => countOmittedKeys(left) - countOmittedKeys(right))
    .reduce(
      (merged, records) => mergeDatasets(merged, createDataset(fillOmittedKeys(merged, records))),
      createDataset(),
    );
}

async function importFiles(files: readonly PickedFile[], options: ConvertOptions): Promise<Dataset> {
  const documents: ImportedRecords[] = [];
  const spreadsheets: { file: PickedFile; text: string }[] = [];
  for (const file of files) {
    const { text } = unwrapResult(file, await readFileText(file));
    if (isJsonFile(file.name, text)) documents.push(unwrapResult(file, parseJsonImport(text)).records);
    else spreadsheets.push({ file, text });
  }
  let dataset = mergeDocuments(documents);
  for (const { file, text } of spreadsheets) dataset = addSpreadsheet(dataset, file, text, options);
  return dataset;
}

function selectOrganization(resolved: ResolvedDataset, organizationName?: string): OrganizationContent {
  const organizations = [...resolved.organizations.values()];
  const [organization, ...otherMatches] = organizations.filter(({ name }) => name === (organizationName ?? name));
  if (!organization || otherMatches.length > 0) {
    const names = JSON.stringify(organizations.map(({ name }) => name));
    throw new Error(`Expected exactly one organization; pass --organization with one of ${names}`);
  }
  return { organization, tree: getTree(resolved, organization.id), people: resolved.people };
}

/** Imports `files` and returns the export. Rejects with the user's message if a file is invalid. */
export async function convertFiles(files: readonly PickedFile[], options: ConvertOptions): Promise<string> {
  const resolved = resolveDataset(await importFiles(files, options));
  if (options.format === 'json') return `${serializeBackup(resolved)}\n`;
  const content = selectOrganization(resolved, options.organizationName);
  if (options.format === 'csv') return serializeOrganizationCsv(content.tree, content.people);
  return serializeHtml(buildChartDocument(content, { printedAt: options.now }));
}
