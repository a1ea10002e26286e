import { parsePreview } from '../../src/domain/import/spreadsheet/importPreview';
import { importSpreadsheet } from '../../src/domain/import/spreadsheet/importSpreadsheet';
import type { ImportOptions } from '../../src/domain/import/spreadsheet/planImport';
import { createDataset } from '../../src/domain/records/dataset';
import { formatPersonName } from '../../src/domain/records/personName';
import { listSubtree, traverseTree } from '../../src/domain/records/positionTree';
import { getHolder, getTree, resolveDataset } from '../../src/domain/records/resolveDataset';
import type { Person } from '../../src/domain/records/schemas';
import { runEdit } from './edits';

/** Returns the preview of the file that consists of `lines`. Throws if the file is rejected. */
export function previewLines(lines: readonly string[]) {
  const result = parsePreview(lines.join('\n'), new Map());
  if (!result.ok) throw new Error(`Spreadsheet was rejected with error ${result.error.code}`);
  return result.preview;
}

/** Imports `lines` into a dataset of `existingPeople`, with the proposed options unless overridden. */
export function importLines(
  lines: readonly string[],
  { existingPeople = [], ...changedOptions }: Partial<ImportOptions> & { existingPeople?: Person[] } = {},
) {
  const { spreadsheet, options } = previewLines(lines);
  const input = { name: 'Imported', spreadsheet, options: { ...options, ...changedOptions } };
  const { dataset, organizationId } = runEdit(createDataset({ people: existingPeople }), importSpreadsheet, input);
  const resolved = resolveDataset(dataset);
  const tree = getTree(resolved, organizationId);
  const outline = traverseTree(tree).map(({ position, depth }) => {
    const holder = getHolder(resolved.people, position);
    return `${'  '.repeat(depth)}${position.title}: ${holder ? formatPersonName(holder) : '(open)'}`;
  });
  return { dataset, tree, outline, positions: listSubtree(tree, null), people: [...resolved.people.values()] };
}
