import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '../../config/limits';
import { formatNumber } from '../../utils/text';
import type { DocumentError } from '../records/document';

export type ImportError =
  | DocumentError
  | { code: 'fileTooLarge' | 'readFailed' | 'notUtf8' | 'emptyFile' | 'tooManyRows' | 'noDataRows' }
  /** `title` is the title of the first position that has the fault. */
  | { code: 'missingOrganization' | 'foreignParent' | 'cycle'; title: string }
  | { code: 'invalidQuotes'; rowNumber: number };

export type ImportResult<Output> = ({ ok: true } & Output) | { ok: false; error: ImportError };

export const IMPORT_ERROR_TITLE = "Couldn't import this file";

const RECORD_LABELS: Record<PropertyKey, string> = {
  organizations: 'Organization',
  positions: 'Position',
  people: 'Person',
};

function describeInvalidRecord([collectionName = '', index, ...fieldPath]: readonly PropertyKey[]): string {
  if (typeof index !== 'number') return `This file has no list of ${String(collectionName)}.`;
  const recordLabel = `${RECORD_LABELS[collectionName]} ${formatNumber(index + 1)} in this file`;
  if (fieldPath.length === 0) return `${recordLabel} is damaged.`;
  return `${recordLabel} can't be read: its "${fieldPath.join(' ')}" is missing, too long or not valid.`;
}

/** Returns the sentence that tells the user why a file was rejected. */
export function describeImportError(error: ImportError): string {
  switch (error.code) {
    case 'fileTooLarge':
      return `This file is larger than ${MAX_IMPORT_MEGABYTES} MB, the most that Branchline can open.`;
    case 'readFailed':
      return "This file couldn't be opened. If it's stored online, download it first and try again.";
    case 'notUtf8':
      return 'This file isn\'t saved as UTF-8 text. If it\'s a spreadsheet, such as an Excel workbook, save it as "CSV UTF-8" and try again.';
    case 'emptyFile':
      return 'This file is empty.';
    case 'invalidJson':
      return "This file is damaged, incomplete or not one of Branchline's. Export it again and try the new copy.";
    case 'notADocument':
      return "This file isn't a Branchline export or backup: it has no valid version number.";
    case 'newerSchemaVersion':
      return 'This file was made by a newer version of Branchline. Update the app to open it.';
    case 'unknownSchemaVersion':
      return "This file has a version number that Branchline doesn't know.";
    case 'invalidRecord':
      return describeInvalidRecord(error.path);
    case 'duplicateId':
      return 'This file lists the same organization, position or person twice.';
    case 'missingOrganization':
      return `"${error.title}" belongs to an organization that isn't in this file.`;
    case 'foreignParent':
      return `"${error.title}" reports to a position that isn't in its organization.`;
    case 'cycle':
      return `The reporting lines in this file form a loop: "${error.title}" ends up reporting to itself.`;
    case 'tooManyRows':
      return `This spreadsheet has more than ${formatNumber(MAX_IMPORT_ROWS)} rows. Split it into smaller files.`;
    case 'noDataRows':
      return 'This spreadsheet has nothing to import. It needs a row of column names, then one row for each position.';
    case 'invalidQuotes':
      return `Row ${error.rowNumber} has a quotation mark (") that isn't closed properly. Fix it and try again.`;
  }
}
