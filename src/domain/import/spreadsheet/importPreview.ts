import type { PeopleById } from '../../records/resolveDataset';
import type { ImportResult } from '../importErrors';
import { addManagerNameColumn } from './addManagerNameColumn';
import { parseSpreadsheet, type Spreadsheet } from './parseSpreadsheet';
import { planImport, type ImportOptions, type ImportPlan } from './planImport';
import { proposeMapping } from './proposeMapping';

export interface ImportPreview {
  spreadsheet: Spreadsheet;
  options: ImportOptions;
  plan: ImportPlan;
}

export function buildPreview(
  spreadsheet: Spreadsheet,
  options: ImportOptions,
  existingPeople: PeopleById,
): ImportPreview {
  return { spreadsheet, options, plan: planImport(spreadsheet, options, existingPeople) };
}

/** Parses `text` and plans its import with the proposed options. */
export function parsePreview(text: string, existingPeople: PeopleById): ImportResult<{ preview: ImportPreview }> {
  const result = parseSpreadsheet(text);
  if (!result.ok) return result;
  const spreadsheet = addManagerNameColumn(result.spreadsheet);
  const options = { mapping: proposeMapping(spreadsheet), mergeEqualNames: true, ignoreLeadingZeros: false };
  const preview = buildPreview(spreadsheet, options, existingPeople);
  if (preview.plan.zeroPaddedCount < spreadsheet.rows.length / 2) return { ok: true, preview };
  // Most references differ from an id only in leading zeros, so one of the two columns was saved as numbers.
  return { ok: true, preview: buildPreview(spreadsheet, { ...options, ignoreLeadingZeros: true }, existingPeople) };
}
