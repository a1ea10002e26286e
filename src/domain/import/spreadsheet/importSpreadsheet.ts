import { MAX_LENGTH } from '../../../config/limits';
import { truncateText } from '../../../utils/text';
import { ChangeSetBuilder } from '../../editing/ChangeSetBuilder';
import type { EditContext, EditResult } from '../../editing/edit';
import { createOrganization } from '../../editing/organizationEdits';
import type { Dataset } from '../../records/dataset';
import { PERSON_DEFAULTS } from '../../records/defaults';
import { listSubtree } from '../../records/positionTree';
import { resolveDataset } from '../../records/resolveDataset';
import type { Spreadsheet } from './parseSpreadsheet';
import { planImport, type ImportOptions } from './planImport';

const FALLBACK_ORGANIZATION_NAME = 'Imported organization';

/** Derives a name from `fileName`: `staff-list.csv` becomes `Staff list`. The hyphens of a date are kept. */
export function proposeOrganizationName(fileName: string): string {
  const words = fileName.replace(/\.\w+$/, '').match(/\d+(-\d+)+|[^\s_-]+/g);
  const name = words?.join(' ') ?? FALLBACK_ORGANIZATION_NAME;
  return truncateText(name.charAt(0).toUpperCase() + name.slice(1), MAX_LENGTH.organizationName);
}

/** Creates an organization from `spreadsheet`. It plans again, because a sync can change people after the preview. */
export function importSpreadsheet(
  dataset: Dataset,
  { name, spreadsheet, options }: { name: string; spreadsheet: Spreadsheet; options: ImportOptions },
  context: EditContext,
): EditResult<{ organizationId: string }> {
  const result = createOrganization(dataset, { name, kind: 'standard' }, context);
  if (!result.ok) return result;
  const { tree, newPeople } = planImport(spreadsheet, options, resolveDataset(dataset).people);
  const builder = new ChangeSetBuilder(dataset, context.now);
  const finalIds = new Map<string | null, string>();

  for (const [provisionalId, fields] of newPeople) {
    const id = context.createId();
    finalIds.set(provisionalId, id);
    builder.people.insert({ ...PERSON_DEFAULTS, ...fields, id });
  }
  for (const position of listSubtree(tree, null)) {
    const id = context.createId();
    finalIds.set(position.id, id);
    builder.positions.insert({
      ...position,
      id,
      orgId: result.organizationId,
      parentId: finalIds.get(position.parentId) ?? null,
      personId: finalIds.get(position.personId) ?? position.personId,
    });
  }
  return { ...result, changeSet: { ...builder.build(), organizations: result.changeSet.organizations } };
}
